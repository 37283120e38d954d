import { formatMinutes } from '@platesift/domain/recipes';
import { MAX_RECIPE_SERVINGS } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/components/buttons/Button';
import { InlineButton } from '@/components/buttons/InlineButton';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { Stepper } from '@/components/forms/Stepper';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { IconTile } from '@/components/media/IconTile';
import { Text } from '@/components/text/Text';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { getCategoryIcon } from '@/features/recipes/categoryIcons';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { formatCount } from '@/format/numbers';
import { spacing } from '@/theme/tokens';
import { CookedHistory } from './CookedHistory';

const MAX_HEADLINE_LENGTH = 30;

interface RecipeHeaderProps {
  recipe: StoredRecipe;
  overlineAction?: Action;
  description?: string;
  servings: number;
  onServingsChange: (servings: number) => void;
}

export function RecipeHeader({
  recipe,
  overlineAction,
  description,
  servings,
  onServingsChange,
}: RecipeHeaderProps): ReactNode {
  const { photoKey, title, minutes } = recipe;

  return (
    <>
      {photoKey !== null && (
        <StoredPhoto
          photoKey={photoKey}
          accessibilityLabel="Your photo of this dish"
          style={styles.photo}
        />
      )}
      <Row>
        {photoKey === null && <IconTile {...getCategoryIcon(recipe)} size={72} />}
        <Column gap="none" isFlexible>
          {overlineAction && (
            <Column style={styles.overline}>
              <InlineButton {...overlineAction} />
            </Column>
          )}
          <Text variant={title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'} role="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <ChipGroup>
        {minutes !== null && <Chip icon="clock-outline" label={formatMinutes(minutes)} />}
        <Stepper
          name="servings"
          value={servings}
          valueLabel={formatCount(servings, 'serving')}
          min={1}
          max={MAX_RECIPE_SERVINGS}
          onChange={onServingsChange}
        />
      </ChipGroup>
      {description ? (
        <Text variant="detail" color="mutedText">
          {description}
        </Text>
      ) : null}
      <CookedHistory recipeId={recipe.id} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
  // Only the button's text takes up height, and its touch target overlaps the title.
  overline: { marginVertical: -spacing.sm, zIndex: 1 },
});
