import { eq } from 'drizzle-orm';
import { ApiError } from '../http/ApiError';
import type { Database, Executor } from './connection';
import { users } from './schema/accounts';

export type LockedUser = Pick<typeof users.$inferSelect, 'id' | 'revision' | 'storedByteCount'>;

/**
 * Runs `operation` in a transaction that locks the user's row. This serializes one user's writes
 * across instances, and orders each of them before or after the account's deletion.
 */
export function withAccountLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Executor, user: LockedUser) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .select({ id: users.id, revision: users.revision, storedByteCount: users.storedByteCount })
      .from(users)
      .where(eq(users.id, userId))
      .for('update');
    if (!user) throw new ApiError('account_deleted', `Account ${userId} was deleted`);
    return operation(transaction, user);
  });
}
