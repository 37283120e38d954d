import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { StepText } from '@/features/recipes/StepText';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useScaledRecipe } from '@/features/recipes/useScaledRecipe';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

export function MethodSection({ recipe }: { recipe: StoredRecipe }): ReactNode {
  const { tints } = useTheme();
  const { steps } = useScaledRecipe(recipe, recipe.servings);

  return (
    <>
      <SectionHeading title="Method" />
      {steps.length === 0 && (
        <Text color="mutedText">No steps yet. Edit the recipe to add them.</Text>
      )}
      {steps.map((step, index) => (
        <Row key={index} align="flex-start" accessible>
          <View style={[styles.stepNumber, { backgroundColor: tints.primary }]}>
            <Text variant="labelStrong" color="primary" align="center">
              {index + 1}
            </Text>
          </View>
          <StepText step={step} />
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stepNumber: { minWidth: 28, padding: spacing.xs, borderRadius: radii.full },
});
