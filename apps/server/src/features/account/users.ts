import { randomUUID } from 'node:crypto';
import type { User } from '@platesift/domain/contracts/account';
import { PROFILE_ID } from '@platesift/domain/records';
import { getQuotaResetTime } from '@platesift/domain/tiers';
import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import { ApiError } from '../../http/ApiError';
import { readRemainingCallCount } from '../ai/quota';
import { isPremiumActive, selectPremiumUntil } from '../subscriptions/premium';
import { readRecord } from '../sync/recordStore';

async function readMatchingUser(database: Database, condition: SQL): Promise<User> {
  const [user] = await database
    .select({
      id: users.id,
      authSubject: users.authSubject,
      createdAt: users.createdAt,
      premiumUntil: selectPremiumUntil(users.id),
    })
    .from(users)
    .where(condition);
  if (!user) throw new ApiError('account_deleted', 'The account was deleted during the request');

  const isPremium = isPremiumActive(user.premiumUntil);
  return {
    ...user,
    tier: isPremium ? 'premium' : 'free',
    remainingCallCount: isPremium ? null : await readRemainingCallCount(database, user.id),
    quotaResetsAt: getQuotaResetTime(Date.now()),
    profile: await readRecord(database, user.id, 'profiles', PROFILE_ID),
  };
}

export function readUser(database: Database, userId: string): Promise<User> {
  return readMatchingUser(database, eq(users.id, userId));
}

export async function findOrCreateUser(database: Database, email: string): Promise<User> {
  await database
    .insert(users)
    .values({ id: randomUUID(), authSubject: email, createdAt: Date.now() })
    .onDuplicateKeyUpdate({ set: { authSubject: email } });
  return readMatchingUser(database, eq(users.authSubject, email));
}
