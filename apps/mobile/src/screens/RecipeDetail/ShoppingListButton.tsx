import { countMissingIngredients, type RecipeContent } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useAppNavigation } from '@/navigation/routes';
import { addRecipeToShoppingList } from '@/stores/recipes/shoppingActions';

export function ShoppingListButton({ scaledRecipe }: { scaledRecipe: RecipeContent }): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const missingCount = countMissingIngredients(scaledRecipe);

  const [addIngredients, isAdding] = useAsyncAction(async () => {
    const changedCount = await addRecipeToShoppingList(session, scaledRecipe);
    showSnackbar({
      message: changedCount > 0 ? 'Added to your shopping list' : 'Already on your shopping list',
      action: { label: 'View', onPress: () => navigation.navigate('ShoppingList') },
    });
  });

  if (missingCount === 0) return null;
  return (
    <Button
      label={`Add ${missingCount} to shopping list`}
      icon="cart-plus"
      variant="secondary"
      isCompact
      isLoading={isAdding}
      onPress={addIngredients}
    />
  );
}
