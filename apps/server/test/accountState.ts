import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { Database } from '../src/database/connection';
import { sessions } from '../src/database/schema/accounts';
import { usageCounters } from '../src/database/schema/ai';
import { subscriptions } from '../src/database/schema/subscriptions';
import { upsertRows } from '../src/database/upsertRows';
import { getCurrentMonth } from '../src/features/ai/quota';

export function setUsedCallCount(database: Database, userId: string, aiCalls: number) {
  return upsertRows(database, usageCounters, [{ userId, month: getCurrentMonth(), aiCalls }]);
}

/** Writes the subscription that a purchase in the fake store would create. */
export function grantPremium(
  database: Database,
  userId: string,
  premiumUntil = Date.now() + 30 * millisecondsInDay,
) {
  const originalTransactionId = `dev:${userId}`;
  return upsertRows(database, subscriptions, [
    { store: 'app_store', originalTransactionId, userId, premiumUntil, checkedAt: Date.now() },
  ]);
}

export async function expireTokens(database: Database, userId: string) {
  await database.update(sessions).set({ expiresAt: Date.now() }).where(eq(sessions.userId, userId));
}
