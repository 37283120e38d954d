import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_code',
  'expired_code',
  'too_many_attempts',
  'rate_limited',
  'unauthorized',
  'account_deleted',
  'not_found',
  'payload_too_large',
  'unsupported_media_type',
  'invalid_image',
  'invalid_record',
  'unknown_cursor',
  'storage_limit_reached',
  'idempotency_conflict',
  'operation_in_progress',
  'ai_quota_exceeded',
  'recipe_limit_reached',
  'premium_required',
  'invalid_receipt',
  'receipt_in_use',
  'store_unavailable',
  'mail_unavailable',
  'media_unavailable',
  'database_unavailable',
  'recognition_unavailable',
  'internal_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
