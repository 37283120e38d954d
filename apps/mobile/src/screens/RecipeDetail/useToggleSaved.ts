import { hasUserContent } from '@platesift/domain/recipes';
import { useEffect, useRef } from 'react';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useSaveWithinLimit } from '@/features/recipes/useSaveWithinLimit';
import { useSession } from '@/features/session/sessionContext';
import { useAppNavigation } from '@/navigation/routes';
import { deleteUnsavedSuggestions, saveRecipe, unsaveRecipe } from '@/stores/recipes/recipeActions';

/**
 * Returns a function that saves or unsaves a recipe. When the screen closes, the suggestions that
 * it unsaved are deleted, unless they have user content.
 */
export function useToggleSaved(): (recipe: StoredRecipe) => Promise<void> {
  const session = useSession();
  const navigation = useAppNavigation();
  const saveWithinLimit = useSaveWithinLimit();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const unsavedIdsRef = useRef(new Set<string>());

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        deleteUnsavedSuggestions(session, [...unsavedIdsRef.current]).catch(showError);
      }),
    [navigation, session, showError],
  );

  const [toggleSaved] = useAsyncAction(async (recipe: StoredRecipe) => {
    if (!recipe.saved) return saveWithinLimit(recipe.id, () => saveRecipe(session, recipe.id));
    await unsaveRecipe(session, recipe.id);
    unsavedIdsRef.current.add(recipe.id);
    showSnackbar({
      status: 'info',
      message: hasUserContent(recipe)
        ? 'Moved to “Unsaved recipes”, at the end of your list'
        : 'Removed from your recipes',
    });
  });
  return toggleSaved;
}
