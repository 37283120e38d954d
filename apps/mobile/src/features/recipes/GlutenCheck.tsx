import type { RecipeAssessment, RecipeFinding } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { spacing } from '@/theme/tokens';
import { STYLE_BY_OUTCOME } from './outcomeStyles';

interface GlutenCheckProps {
  assessment: RecipeAssessment;
  onSubstitute: (finding: RecipeFinding) => void;
}

export function GlutenCheck({ assessment, onSubstitute }: GlutenCheckProps): ReactNode {
  const { tone, icon } = STYLE_BY_OUTCOME[assessment.outcome];
  const substitutionChips = assessment.findings.flatMap((finding, index) =>
    finding.substitute ? (
      <Chip
        key={index}
        icon="swap-horizontal"
        label={`Use ${finding.substitute.name}`}
        onPress={() => onSubstitute(finding)}
      />
    ) : (
      []
    ),
  );

  return (
    <Card tone={tone} padding="none" gap="none">
      <Notice tone={tone} icon={icon} message={assessment.note.replaceAll('. ', '.\n')} />
      {substitutionChips.length > 0 && (
        <Column style={styles.substitutions}>
          <ChipGroup>{substitutionChips}</ChipGroup>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  substitutions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
