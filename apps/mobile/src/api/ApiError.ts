import type { ErrorCode } from '@platesift/domain/contracts/errors';

/** The server's codes, and the failures for which no valid response arrived. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'canceled' | 'invalid_response';

/** The message omits the URL and the server's text, which can contain the user's input. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
  ) {
    super(`Request failed with code "${code}" and HTTP status ${status}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server was reached or timed out, and the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (hasErrorCode(error, 'timeout', 'rate_limited', 'operation_in_progress')) return true;
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}
