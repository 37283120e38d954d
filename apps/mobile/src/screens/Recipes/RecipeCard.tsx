import { assessRecipe, formatRecipeSummary } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '@/components/chips/Badge';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { getCategoryIcon } from '@/features/recipes/categoryIcons';
import { STYLE_BY_OUTCOME } from '@/features/recipes/outcomeStyles';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useProfile } from '@/features/session/useRecords';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing, typography } from '@/theme/tokens';

const TITLE_LINE_COUNT = 2;

interface RecipeCardProps {
  recipe: StoredRecipe;
  onPress: () => void;
}

export function RecipeCard({ recipe, onPress }: RecipeCardProps): ReactNode {
  const profile = useProfile();
  const { tints } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { icon, tone } = getCategoryIcon(recipe);
  const { outcome } = assessRecipe(recipe, profile);
  // Keeps the cards of a row equally tall.
  const titleHeight = TITLE_LINE_COUNT * typography.labelStrong.lineHeight * fontScale;

  return (
    <Card padding="none" gap="none" onPress={onPress} style={styles.card}>
      <Column gap="xs" style={styles.text}>
        <Text
          variant="labelStrong"
          numberOfLines={TITLE_LINE_COUNT}
          style={{ minHeight: titleHeight }}
        >
          {recipe.title}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {formatRecipeSummary(recipe)}
        </Text>
      </Column>
      <Column
        align="center"
        justify="center"
        style={[styles.image, { backgroundColor: tints[tone] }]}
      >
        {recipe.photoKey === null ? (
          <Icon name={icon} color={tone} size={48} />
        ) : (
          <StoredPhoto photoKey={recipe.photoKey} style={styles.image} />
        )}
        <Column gap="xs" style={styles.badges}>
          {recipe.syncErrorCode && <Badge icon="cloud-off-outline" label="This phone only" />}
          {outcome !== 'no_gluten_ingredients' && <Badge {...STYLE_BY_OUTCOME[outcome]} />}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader announces the title before the badges on the image.
  card: { flexDirection: 'column-reverse' },
  text: { padding: spacing.md },
  image: { aspectRatio: 3 / 2, borderRadius: 0 },
  badges: { position: 'absolute', left: spacing.sm, right: spacing.xs, bottom: spacing.sm },
});
