import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../database/errors';
import { ApiError } from './ApiError';

const MAX_MESSAGE_LENGTH = 1000;

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) {
    return new ApiError('database_unavailable', 'The database is unreachable or busy');
  }
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    const contentType = request.headers['content-type'] ?? '';
    return new ApiError('unsupported_media_type', `Content-Type "${contentType}" is not supported`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', `Request ${request.id} failed unexpectedly`);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, statusCode, retryAfterSeconds } = convertToApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  // Fastify closes the connection here, so a client that is still sending would get only EPIPE.
  // Node discards the rest of the body instead, until the request timeout.
  if (code === 'payload_too_large') reply.removeHeader('connection');
  reply.code(statusCode).send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH) });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
}
