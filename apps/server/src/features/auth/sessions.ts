import { hash, randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, isNotNull, lte, or, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../database/connection';
import { sessions } from '../../database/schema/accounts';
import { selectPremiumUntil } from '../subscriptions/premium';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_MS = 30 * millisecondsInDay;
/** A rarely used device must still learn that its account was deleted, to wipe its local data. */
const DELETED_ACCOUNT_TOKEN_RETENTION_MS = 365 * millisecondsInDay;

interface Session {
  userId: string | null;
  expiresAt: number;
  premiumUntil: number | null;
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Resolves to the bearer token. Only its hash is stored. */
export async function createSession(executor: Executor, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executor
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: Date.now() + TOKEN_LIFETIME_MS });
  return token;
}

export async function deleteSession(executor: Executor, token: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

/** Builds the SQL once, because every authenticated request runs it. */
export function prepareSessionLookup(
  database: Database,
): (token: string) => Promise<Session | undefined> {
  const query = database
    .select({
      userId: sessions.userId,
      expiresAt: sessions.expiresAt,
      premiumUntil: selectPremiumUntil(sessions.userId),
    })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare();

  return async (token) => {
    const [session] = await query.execute({ tokenHash: hashToken(token) });
    return session;
  };
}

export async function purgeExpiredSessions(database: Database): Promise<void> {
  const nowMs = Date.now();
  await database
    .delete(sessions)
    .where(
      or(
        and(isNotNull(sessions.userId), lte(sessions.expiresAt, nowMs)),
        lte(sessions.expiresAt, nowMs - DELETED_ACCOUNT_TOKEN_RETENTION_MS),
      ),
    );
}
