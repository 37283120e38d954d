import { FREE_SAVED_RECIPE_LIMIT } from '@platesift/domain/tiers';
import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import { RecordNotFoundError } from '@/stores/recordEditor';
import { StorageWriteError } from '@/stores/storageNamespace';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_ERROR_MESSAGE = 'Platesift is having trouble right now. Please try again shortly.';
const INVALID_PHOTO_MESSAGE = 'That photo could not be opened. Please try another.';

const MESSAGE_BY_ERROR_CODE: Record<ApiErrorCode, string> = {
  offline: 'Platesift can’t be reached. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  canceled: 'That was cancelled.',
  invalid_response: SERVER_ERROR_MESSAGE,
  invalid_request: 'That wasn’t accepted. Check what you entered and try again.',
  invalid_code: 'That code isn’t right. Check the latest email and try again.',
  expired_code: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong codes. Ask for a new one, or try again tomorrow.',
  rate_limited: 'Too many tries. Please wait a little and try again.',
  unauthorized: 'Please sign in again. Your entries are safe on this phone.',
  account_deleted: 'This account has been deleted.',
  not_found: 'We couldn’t find that.',
  payload_too_large: 'That is too large to send.',
  unsupported_media_type: INVALID_PHOTO_MESSAGE,
  invalid_image: INVALID_PHOTO_MESSAGE,
  invalid_record: 'This is saved on your phone but could not be backed up. Try editing it.',
  unknown_cursor: SERVER_ERROR_MESSAGE,
  storage_limit_reached:
    'Your backup is full, so this is kept on this phone only. Delete older entries to make room.',
  idempotency_conflict: UNEXPECTED_ERROR_MESSAGE,
  operation_in_progress: 'We’re still working on that. Please try again in a moment.',
  ai_quota_exceeded: 'You have used this month’s free analyses.',
  recipe_limit_reached: `The free plan backs up ${FREE_SAVED_RECIPE_LIMIT} recipes. This one is kept on this phone only.`,
  premium_required: 'This is part of Premium.',
  invalid_receipt: 'The store could not confirm that purchase.',
  receipt_in_use: 'That subscription belongs to another Platesift account.',
  store_unavailable: 'The store can’t be reached right now. Please try again later.',
  mail_unavailable: 'We couldn’t send the email. Please try again in a few minutes.',
  media_unavailable: 'Photos can’t be uploaded right now. Yours is kept on this phone.',
  database_unavailable: SERVER_ERROR_MESSAGE,
  recognition_unavailable: 'Photo reading is busy right now. Please try again in a moment.',
  internal_error: SERVER_ERROR_MESSAGE,
};

export function getErrorCodeMessage(code: ApiErrorCode): string {
  return MESSAGE_BY_ERROR_CODE[code];
}

/** Returns the text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getErrorCodeMessage(error.code);
  if (error instanceof StorageWriteError) {
    return 'That couldn’t be saved. Your phone may be full: free some space and try again.';
  }
  if (error instanceof RecordNotFoundError) return 'This was deleted on another device.';
  return UNEXPECTED_ERROR_MESSAGE;
}
