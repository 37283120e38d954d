import { hasErrorCode, isTransientError } from '../../api/ApiError';

/** Includes `invalid_response`, which is how a captive portal on a shop's Wi-Fi answers. */
export function isServerUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'invalid_response') || isTransientError(error);
}
