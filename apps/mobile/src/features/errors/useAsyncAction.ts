import { useRef, useState } from 'react';
import { ApiError, hasErrorCode } from '@/api/ApiError';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useServices } from '@/services/servicesContext';
import { RecordNotFoundError } from '@/stores/recordEditor';
import { StorageWriteError } from '@/stores/storageNamespace';
import { getErrorMessage } from './getErrorMessage';

const EXPECTED_ERROR_TYPES = [ApiError, StorageWriteError, RecordNotFoundError];

interface AsyncActionOptions {
  /** Shows the failure in place of the snackbar. */
  onError?: (error: unknown) => void;
}

/**
 * Wraps a user's action. The returned function ignores calls while `action` is pending, and never
 * rejects: a failure is shown to the user, and an unexpected one is also reported.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { onError }: AsyncActionOptions = {},
): [runAction: (...actionArguments: Arguments) => Promise<void>, isPending: boolean] {
  const { reportError } = useServices();
  const showSnackbar = useSnackbar();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that publishes `isPending`.
  const isRunningRef = useRef(false);

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'canceled')) return;
    if (!EXPECTED_ERROR_TYPES.some((errorType) => error instanceof errorType)) reportError(error);
    if (onError) onError(error);
    else showSnackbar({ status: 'error', message: getErrorMessage(error) });
  }

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      handleError(error);
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return [runAction, isPending];
}
