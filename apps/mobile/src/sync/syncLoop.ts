import { createStore, type StoreApi } from 'zustand/vanilla';

/** With an initial delay of 2 s, the longest delay is 64 s. */
const MAX_BACKOFF_EXPONENT = 5;

export interface SyncStatus {
  isRunning: boolean;
  /** The error that ended the last run, or null after a successful run. */
  error: unknown;
}

export interface SyncLoop {
  state: StoreApi<SyncStatus>;
  /** Resolves after a run that started after this call has ended. Never rejects. */
  requestRun(): Promise<void>;
}

interface SyncLoopOptions {
  runSteps: () => Promise<void>;
  onError: (error: unknown) => void;
  initialRetryDelayMs: number;
  signal: AbortSignal;
}

/** Runs `runSteps` one run at a time, and repeats a failed run with exponential backoff. */
export function createSyncLoop({
  runSteps,
  onError,
  initialRetryDelayMs,
  signal,
}: SyncLoopOptions): SyncLoop {
  const state = createStore<SyncStatus>(() => ({ isRunning: false, error: null }));
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted) return;

    state.setState({ isRunning: true });
    try {
      await runSteps();
      failureCount = 0;
      state.setState({ isRunning: false, error: null });
    } catch (error) {
      if (signal.aborted) return;
      state.setState({ isRunning: false, error });
      scheduleRetry();
      onError(error);
    }
  }

  function scheduleRetry(): void {
    const delayMs = initialRetryDelayMs * 2 ** Math.min(failureCount, MAX_BACKOFF_EXPONENT);
    retryTimer = setTimeout(requestRun, delayMs);
    failureCount += 1;
  }

  return { state, requestRun };
}
