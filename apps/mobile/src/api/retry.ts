import { retry } from 'es-toolkit';
import { isTransientError } from './ApiError';

export const MAX_RETRY_COUNT = 3;

export type RetryRequest = <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;

/** The returned function retries transient errors, and doubles its delay after each retry. */
export function createRequestRetrier(initialDelayMs: number, signal: AbortSignal): RetryRequest {
  return (sendRequest) =>
    retry(sendRequest, {
      retries: MAX_RETRY_COUNT,
      delay: (attemptIndex) => initialDelayMs * 2 ** attemptIndex,
      shouldRetry: isTransientError,
      signal,
    });
}
