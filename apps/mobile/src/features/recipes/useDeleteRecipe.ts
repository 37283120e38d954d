import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useServices } from '@/services/servicesContext';
import type { StoredRecipe } from './useRecipe';

/** Returns a function that deletes a recipe record after a confirmation. */
export function useDeleteRecipe(onConfirmed?: () => void): (recipe: StoredRecipe) => Promise<void> {
  const { records } = useSession();
  const { dialogs } = useServices();
  const showSnackbar = useSnackbar();

  const [deleteRecipe] = useAsyncAction(async ({ id, title }: StoredRecipe) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this recipe?',
      message: `“${title}” will be deleted from all your devices. Meals in your diary stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    await records.deleteRecords('recipes', [id]);
    showSnackbar({ message: 'Recipe deleted' });
  });
  return deleteRecipe;
}
