import type { ErrorCode } from '@platesift/domain/contracts/errors';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { signInCounters } from '../../database/schema/accounts';
import { ApiError } from '../../http/ApiError';

/** A fixed-window limit that holds across instances. */
export interface SignInLimit {
  keyHash: string;
  maxCount: number;
  windowMs: number;
  errorCode: ErrorCode;
  /** What `maxCount` counts, for the error message. */
  unit: string;
}

const { count, expiresAt } = signInCounters;

/** Counts one event, or throws `limit.errorCode` if the window already has `maxCount` events. */
export async function incrementCounter(database: Database, limit: SignInLimit): Promise<void> {
  const nowMs = Date.now();
  const windowEnd = nowMs + limit.windowMs;
  await database
    .insert(signInCounters)
    .values({ keyHash: limit.keyHash, count: 0, expiresAt: windowEnd })
    .onDuplicateKeyUpdate({
      set: {
        count: sql`IF(${expiresAt} <= ${nowMs}, 0, ${count})`,
        expiresAt: sql`IF(${expiresAt} <= ${nowMs}, ${windowEnd}, ${expiresAt})`,
      },
    });

  const matchesKey = eq(signInCounters.keyHash, limit.keyHash);
  const [{ affectedRows }] = await database
    .update(signInCounters)
    .set({ count: sql`${count} + 1` })
    .where(and(matchesKey, lt(count, limit.maxCount)));
  if (affectedRows === 1) return;

  const [counter] = await database.select({ expiresAt }).from(signInCounters).where(matchesKey);
  throw new ApiError(limit.errorCode, `The limit is ${limit.maxCount} ${limit.unit}`, {
    retryAfterSeconds: Math.ceil(((counter?.expiresAt ?? nowMs) - nowMs) / 1000),
  });
}

export async function decrementCounter(database: Database, limit: SignInLimit): Promise<void> {
  await database
    .update(signInCounters)
    .set({ count: sql`${count} - 1` })
    .where(and(eq(signInCounters.keyHash, limit.keyHash), gt(count, 0)));
}

export async function purgeExpiredCounters(database: Database): Promise<void> {
  await database.delete(signInCounters).where(lte(expiresAt, Date.now()));
}
