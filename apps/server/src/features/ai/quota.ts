import { FREE_MONTHLY_AI_CALL_LIMIT } from '@platesift/domain/tiers';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { usageCounters } from '../../database/schema/ai';
import { ApiError } from '../../http/ApiError';

const { aiCalls } = usageCounters;

/** Returns YYYY-MM in UTC. */
export function getCurrentMonth(): string {
  return new Date().toISOString().slice(0, 'YYYY-MM'.length);
}

function matchCounter(userId: string, month: string): SQL | undefined {
  return and(eq(usageCounters.userId, userId), eq(usageCounters.month, month));
}

export async function readRemainingCallCount(executor: Executor, userId: string): Promise<number> {
  const [counter] = await executor
    .select({ aiCalls })
    .from(usageCounters)
    .where(matchCounter(userId, getCurrentMonth()));
  return Math.max(0, FREE_MONTHLY_AI_CALL_LIMIT - (counter?.aiCalls ?? 0));
}

/** Uses one call of the free quota, and resolves to the month that was charged. */
export async function chargeCall(executor: Executor, userId: string): Promise<string> {
  const month = getCurrentMonth();
  await executor
    .insert(usageCounters)
    .values({ userId, month, aiCalls: 0 })
    .onDuplicateKeyUpdate({ set: { month } });
  const [{ affectedRows }] = await executor
    .update(usageCounters)
    .set({ aiCalls: sql`${aiCalls} + 1` })
    .where(and(matchCounter(userId, month), lt(aiCalls, FREE_MONTHLY_AI_CALL_LIMIT)));
  if (affectedRows === 0) {
    throw new ApiError(
      'ai_quota_exceeded',
      `All ${FREE_MONTHLY_AI_CALL_LIMIT} AI calls of tier "free" are used for ${month}`,
    );
  }
  return month;
}

export async function refundCall(executor: Executor, userId: string, month: string): Promise<void> {
  await executor
    .update(usageCounters)
    .set({ aiCalls: sql`${aiCalls} - 1` })
    .where(and(matchCounter(userId, month), gt(aiCalls, 0)));
}
