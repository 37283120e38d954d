import { type PantryResponse, pantryResponseSchema } from '@platesift/domain/contracts/meals';
import type { ApiClient } from './client';

/** `photoKey` is also the idempotency key, so a photo costs at most one AI call. */
export function recognizePantry(api: ApiClient, photoKey: string): Promise<PantryResponse> {
  return api.sendAiRequest(
    { url: '/ai/pantry', data: { photoKey }, idempotencyKey: photoKey },
    pantryResponseSchema,
  );
}
