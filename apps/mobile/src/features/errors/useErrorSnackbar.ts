import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { getErrorMessage } from './getErrorMessage';

/** Returns a rejection handler for toggles, where `useAsyncAction` would ignore rapid presses. */
export function useErrorSnackbar(): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  return (error) => showSnackbar({ status: 'error', message: getErrorMessage(error) });
}
