import { type Column, eq, max, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/mysql-core';
import { subscriptions } from '../../database/schema/subscriptions';

/** Builds a subquery for the latest expiry among the subscriptions of the user in `userIdColumn`. */
export function selectPremiumUntil(userIdColumn: Column): SQL<number | null> {
  const subquery = new QueryBuilder()
    .select({ premiumUntil: max(subscriptions.premiumUntil) })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userIdColumn));
  return sql`${subquery}`;
}

export function isPremiumActive(premiumUntil: number | null): boolean {
  return premiumUntil !== null && premiumUntil > Date.now();
}
