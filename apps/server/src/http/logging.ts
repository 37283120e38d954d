import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

type SerializedError = { type: string; message: string; stack: string; [key: string]: unknown };

/**
 * Keeps an error's type, code and stack frames. Its message is dropped, because libraries put SQL
 * parameters, email addresses and other request data there.
 */
function serializeError(error: Error & { code?: unknown }): SerializedError {
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: String(error.code ?? error.name),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Gives the route pattern, because a URL can contain a barcode, a city or coordinates. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return { ...options, serializers: { err: serializeError, req: serializeRequest } };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
    'Request completed',
  );
}
