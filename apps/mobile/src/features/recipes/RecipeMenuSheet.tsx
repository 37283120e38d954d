import { formatRecipeText } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRecord } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import type { StoredRecipe } from './useRecipe';
import { useScaledRecipe } from './useScaledRecipe';

interface RecipeMenuSheetProps {
  recipe: StoredRecipe;
  /** The shared text is scaled to this number of servings. */
  servings: number;
  onDelete: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function RecipeMenuSheet({
  recipe,
  servings,
  onDelete,
  onClose,
}: RecipeMenuSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { exporter } = useServices();
  const scaledRecipe = useScaledRecipe(recipe, servings);
  const isRecord = useRecord('recipes', recipe.id) !== undefined;

  const [shareRecipe] = useAsyncAction(() => exporter.shareText(formatRecipeText(scaledRecipe)));

  function openEditor(): void {
    navigation.navigate('RecipeEditor', { recipeId: recipe.id });
  }

  function selectAction(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <Sheet isOpen title={recipe.title} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title="Edit recipe"
          onPress={() => selectAction(openEditor)}
        />
        <ListRow
          icon="export-variant"
          title="Share as text"
          hasChevron={false}
          onPress={() => selectAction(shareRecipe)}
        />
        {isRecord && (
          <ListRow
            icon="trash-can-outline"
            title="Delete recipe"
            isDestructive
            hasChevron={false}
            onPress={() => selectAction(onDelete)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
