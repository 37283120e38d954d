import type { User } from '../contracts/account';
import { FREE_MONTHLY_AI_CALL_LIMIT } from './limits';

export type Entitlement = Pick<
  User,
  'tier' | 'premiumUntil' | 'remainingCallCount' | 'quotaResetsAt'
>;

/** Returns the start of the UTC month after `nowMs`. */
export function getQuotaResetTime(nowMs: number): number {
  const now = new Date(nowMs);
  return Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1);
}

/**
 * Applies a `premiumUntil` or `quotaResetsAt` that has passed since the server sent `cached`.
 * The server reports no usage for Premium, so a lapse restores the whole free quota.
 */
export function resolveEntitlement(cached: Entitlement, nowMs: number): Entitlement {
  const { premiumUntil } = cached;
  const isNewMonth = nowMs >= cached.quotaResetsAt;
  const quotaResetsAt = isNewMonth ? getQuotaResetTime(nowMs) : cached.quotaResetsAt;
  if (cached.tier === 'premium' && premiumUntil !== null && nowMs < premiumUntil) {
    return { tier: 'premium', premiumUntil, remainingCallCount: null, quotaResetsAt };
  }

  const knownCallCount = isNewMonth ? null : cached.remainingCallCount;
  const remainingCallCount = knownCallCount ?? FREE_MONTHLY_AI_CALL_LIMIT;
  return { tier: 'free', premiumUntil, remainingCallCount, quotaResetsAt };
}

/** Returns the fields that a 402 response with `errorCode` implies, whatever is cached. */
export function inferEntitlementFields(errorCode: string): Partial<Entitlement> {
  return errorCode === 'ai_quota_exceeded'
    ? { tier: 'free', remainingCallCount: 0 }
    : { tier: 'free' };
}
