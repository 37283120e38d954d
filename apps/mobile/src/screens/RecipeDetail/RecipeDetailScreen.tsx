import type { ReactNode } from 'react';
import { DeletedRecordScreen } from '@/features/errors/DeletedRecordScreen';
import { useRecipe } from '@/features/recipes/useRecipe';
import type { StackScreenProps } from '@/navigation/routes';
import { RecipeDetail } from './RecipeDetail';
import { useToggleSaved } from './useToggleSaved';

export function RecipeDetailScreen({ route }: StackScreenProps<'RecipeDetail'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  const toggleSaved = useToggleSaved();

  if (!recipe) return <DeletedRecordScreen kind="recipe" />;
  return <RecipeDetail key={recipe.id} recipe={recipe} onToggleSaved={toggleSaved} />;
}
