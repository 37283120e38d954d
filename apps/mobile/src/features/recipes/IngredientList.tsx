import { isGroupHeading, type RecipeFinding } from '@platesift/domain/recipes';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckRow } from '@/components/lists/CheckRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Text } from '@/components/text/Text';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from '@/features/session/sessionContext';
import { toggleRecipeIngredient } from '@/stores/recipes/recipeActions';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import type { StoredRecipe } from './useRecipe';

const COLOR_BY_FINDING_KIND: Record<RecipeFinding['kind'], ColorName> = {
  contains: 'danger',
  may_contain: 'warning',
  unrecognized: 'mutedText',
  check_label: 'mutedText',
};

interface IngredientListProps {
  scaledRecipe: StoredRecipe;
  findings?: RecipeFinding[];
}

export function IngredientList({ scaledRecipe, findings }: IngredientListProps): ReactNode {
  const session = useSession();
  const showError = useErrorSnackbar();

  return (
    <ListGroup>
      {scaledRecipe.ingredients.map((ingredient, index) => {
        const name = upperFirst(ingredient.name);
        const finding = findings?.find(({ ingredientIndex }) => ingredientIndex === index);
        return isGroupHeading(ingredient) ? (
          <Text
            key={index}
            variant="labelStrong"
            color="mutedText"
            role="heading"
            style={styles.groupHeading}
          >
            {name}
          </Text>
        ) : (
          <CheckRow
            key={index}
            title={name}
            value={ingredient.qty}
            isChecked={ingredient.have}
            uncheckedIcon="cart-outline"
            onPress={() => toggleRecipeIngredient(session, scaledRecipe.id, index).catch(showError)}
          >
            {finding && (
              <Text variant="caption" color={COLOR_BY_FINDING_KIND[finding.kind]}>
                {finding.reason}
              </Text>
            )}
          </CheckRow>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  groupHeading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
