import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/servicesContext';

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this entry?',
  message: 'It will be removed from your diary on all your devices.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns a function that deletes an entry after the user confirms. */
export function useDeleteEntry(onDeleted?: () => void): (entryId: string) => Promise<void> {
  const { records } = useSession();
  const { dialogs } = useServices();
  const showSnackbar = useSnackbar();

  const [deleteEntry] = useAsyncAction(async (entryId: string) => {
    if (!(await dialogs.requestConfirmation(DELETE_CONFIRMATION))) return;
    await records.deleteRecords('entries', [entryId]);
    showSnackbar({ message: 'Entry deleted' });
    onDeleted?.();
  });
  return deleteEntry;
}
