import {
  type ReadLabelRequest,
  type ReadLabelResponse,
  readLabelResponseSchema,
} from '@platesift/domain/contracts/labels';
import type { ApiClient } from './client';

export function requestLabelReading(
  api: ApiClient,
  data: ReadLabelRequest,
  idempotencyKey: string,
  signal: AbortSignal,
): Promise<ReadLabelResponse> {
  return api.sendAiRequest(
    { url: '/ai/read-label', data, idempotencyKey, signal },
    readLabelResponseSchema,
  );
}
