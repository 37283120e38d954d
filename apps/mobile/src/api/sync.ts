import {
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@platesift/domain/contracts/sync';
import type { ApiClient } from './client';

export function postSync(api: ApiClient, request: SyncRequest): Promise<SyncResponse> {
  return api.sendRequest({ method: 'POST', url: '/sync', data: request }, syncResponseSchema);
}
