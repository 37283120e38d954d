import type { ErrorCode } from '@platesift/domain/contracts/errors';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  invalid_image: 400,
  invalid_record: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  account_deleted: 401,
  ai_quota_exceeded: 402,
  recipe_limit_reached: 402,
  premium_required: 402,
  storage_limit_reached: 403,
  not_found: 404,
  unknown_cursor: 409,
  idempotency_conflict: 409,
  operation_in_progress: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
  mail_unavailable: 503,
  media_unavailable: 503,
  database_unavailable: 503,
  recognition_unavailable: 503,
};

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An expected failure, which the error handler sends as `{code, message}`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.retryAfterSeconds =
      options.retryAfterSeconds ??
      (this.statusCode === 503 ? UNAVAILABLE_RETRY_AFTER_SECONDS : undefined);
  }
}
