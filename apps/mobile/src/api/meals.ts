import { analyzeMealResponseSchema } from '@platesift/domain/contracts/meals';
import type { Analysis } from '@platesift/domain/records';
import type { ApiClient } from './client';

export function analyzeMeal(
  api: ApiClient,
  entryId: string,
  analysisRequestId: string,
): Promise<Analysis> {
  return api.sendAiRequest(
    { url: '/ai/analyze-meal', data: { entryId }, idempotencyKey: analysisRequestId },
    analyzeMealResponseSchema,
  );
}
