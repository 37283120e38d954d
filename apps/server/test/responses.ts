import { countBy, range } from 'es-toolkit';
import type { LightMyRequestResponse } from 'fastify';

/** Returns the status and, for an error, its code, as in "402 ai_quota_exceeded". */
export function getOutcome(response: LightMyRequestResponse) {
  const { statusCode } = response;
  return statusCode < 400 ? String(statusCode) : `${statusCode} ${response.json().code}`;
}

/** Sends `requestCount` requests at once, and counts the responses by outcome. */
export async function countParallelOutcomes(
  requestCount: number,
  sendRequest: (index: number) => Promise<LightMyRequestResponse>,
) {
  return countBy(await Promise.all(range(requestCount).map(sendRequest)), getOutcome);
}
