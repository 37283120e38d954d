import { and, eq, gte } from 'drizzle-orm';
import type { LockedUser } from '../../database/accountLock';
import type { Executor } from '../../database/connection';
import { revisionRanges, users } from '../../database/schema/accounts';
import { ApiError } from '../../http/ApiError';

/** Both ends are inclusive. */
export interface RevisionRange {
  first: number;
  last: number;
}

/** The account lock commits revisions in order, so a cursor never skips one. */
export async function allocateRevisions(
  transaction: Executor,
  user: LockedUser,
  revisionCount: number,
): Promise<RevisionRange> {
  // The clock is a lower bound, so a database that is restored from a backup reuses no revision.
  const first = Math.max(user.revision, Date.now()) + 1;
  const last = first + revisionCount - 1;
  await transaction
    .insert(revisionRanges)
    .values({ userId: user.id, firstRevision: first, lastRevision: last });
  await transaction.update(users).set({ revision: last }).where(eq(users.id, user.id));
  return { first, last };
}

/** Throws `unknown_cursor` if the device synced writes that a restored backup does not contain. */
export async function assertKnownCursor(
  transaction: Executor,
  user: LockedUser,
  cursor: number,
): Promise<void> {
  if (cursor === 0 || cursor === user.revision) return;

  const [range] = await transaction
    .select()
    .from(revisionRanges)
    .where(and(eq(revisionRanges.userId, user.id), gte(revisionRanges.lastRevision, cursor)))
    .orderBy(revisionRanges.lastRevision)
    .limit(1);
  if (!range || range.firstRevision > cursor) {
    throw new ApiError(
      'unknown_cursor',
      `cursor ${cursor} is not a revision of this account: push every record again with cursor 0`,
    );
  }
}
