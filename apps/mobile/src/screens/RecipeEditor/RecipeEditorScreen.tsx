import { type ReactNode, useState } from 'react';
import { useSession } from '@/features/session/sessionContext';
import type { StackScreenProps } from '@/navigation/routes';
import { findRecipe } from '@/stores/recipes/recipeActions';
import { RecipeForm } from './RecipeForm';

export function RecipeEditorScreen({ route }: StackScreenProps<'RecipeEditor'>): ReactNode {
  const session = useSession();
  const recipeId = route.params?.recipeId;
  // Read once, so that a change or deletion on another device never resets the form.
  const [recipe] = useState(() =>
    recipeId === undefined ? undefined : findRecipe(session, recipeId),
  );

  return (
    <RecipeForm
      recipeId={recipeId}
      initialContent={recipe}
      initialPhotoKey={recipe?.photoKey}
      isNotesOnly={route.params?.isNotesOnly}
    />
  );
}
