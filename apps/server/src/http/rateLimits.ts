import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import { ApiError } from './ApiError';
import type { App } from './App';

export const DEFAULT_RATE_LIMITS = {
  // Counted in the memory of each instance.
  requestsPerMinutePerIp: 6000,
  requestsPerMinutePerAccount: 1200,
  // Counted in the database. Mobile carriers put many users behind one IP address.
  codesPerHourPerIp: 300,
  codesPerHourPerEmail: 8,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** Limits the routes of `scope` to `max` requests a minute per key, by default the IP address. */
export function limitRequestRate(
  scope: App,
  options: Pick<CreateRateLimitOptions, 'max' | 'keyGenerator'>,
): void {
  const countRequest = scope.createRateLimit({ ...options, timeWindow: millisecondsInMinute });
  scope.addHook('onRequest', async (request) => {
    const limit = await countRequest(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new ApiError('rate_limited', `The limit is ${limit.max} requests a minute`, {
        retryAfterSeconds: limit.ttlInSeconds,
      });
    }
  });
}
