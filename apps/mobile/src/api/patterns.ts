import {
  type PatternQuery,
  type PatternSummary,
  patternSummarySchema,
} from '@platesift/domain/contracts/patterns';
import type { ApiClient } from './client';

export function fetchPatternSummary(
  api: ApiClient,
  query: PatternQuery,
  idempotencyKey: string,
): Promise<PatternSummary> {
  return api.sendAiRequest(
    { url: '/ai/pattern-summary', data: query, idempotencyKey },
    patternSummarySchema,
  );
}
