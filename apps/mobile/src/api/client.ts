import { errorResponseSchema } from '@platesift/domain/contracts/errors';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;
const AI_REQUEST_TIMEOUT_MS = 60_000;

interface AiRequest extends Pick<AxiosRequestConfig, 'url' | 'data' | 'signal' | 'timeout'> {
  /** A UUID. The server charges one AI call for all requests with the same key. */
  idempotencyKey: string;
}

/** Requests reject with `ApiError` and are never retried here. */
export interface ApiClient {
  apiUrl: string;
  /** For requests that do not go through axios, such as image loads. */
  authorizationHeaders: Record<string, string>;
  sendRequest<Body>(request: AxiosRequestConfig, responseSchema: z.ZodType<Body>): Promise<Body>;
  sendAiRequest<Body>(request: AiRequest, responseSchema: z.ZodType<Body>): Promise<Body>;
}

interface ApiSession {
  token: string;
  /** Aborted at sign-out, after which all responses are discarded. */
  signal: AbortSignal;
  onUnauthorized(error: ApiError): void;
  onPaymentRequired(error: ApiError): void;
  onAiRequestSettled(): void;
}

export function createApiClient(
  apiUrl: string,
  httpAdapter: AxiosRequestConfig['adapter'],
  session?: ApiSession,
): ApiClient {
  const authorizationHeaders: Record<string, string> = session
    ? { Authorization: `Bearer ${session.token}` }
    : {};
  const httpClient = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    headers: authorizationHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    signal: session?.signal,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });

  async function sendRequest<Body>(
    request: AxiosRequestConfig,
    responseSchema: z.ZodType<Body>,
  ): Promise<Body> {
    const { status, data } = await httpClient.request<unknown>(request).catch(throwTransportError);
    if (session?.signal.aborted) throw new ApiError('canceled');

    if (status >= 400) {
      const code = errorResponseSchema.safeParse(data).data?.code ?? 'invalid_response';
      const error = new ApiError(code, status);
      if (status === 401 || code === 'account_deleted') session?.onUnauthorized(error);
      if (status === 402) session?.onPaymentRequired(error);
      throw error;
    }

    const result = responseSchema.safeParse(data);
    if (!result.success) throw new ApiError('invalid_response', status);
    return result.data;
  }

  function sendAiRequest<Body>(
    { idempotencyKey, timeout = AI_REQUEST_TIMEOUT_MS, ...request }: AiRequest,
    responseSchema: z.ZodType<Body>,
  ): Promise<Body> {
    const headers = { 'Idempotency-Key': idempotencyKey };
    return sendRequest({ ...request, method: 'POST', headers, timeout }, responseSchema).finally(
      () => session?.onAiRequestSettled(),
    );
  }

  return { apiUrl, authorizationHeaders, sendRequest, sendAiRequest };
}

function throwTransportError(error: unknown): never {
  if (axios.isCancel(error)) throw new ApiError('canceled');
  if (!axios.isAxiosError(error)) throw error;
  throw new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}
