import { eq } from 'drizzle-orm';
import { intersectionBy, sumBy } from 'es-toolkit';
import type { LockedUser } from '../../database/accountLock';
import type { Executor } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import { countFieldBytes, getRecordKey, type ValidChange } from './changeStore';
import type { Rejection } from './parseChange';

/** About 250,000 diary entries. The push that reaches the limit is stored whole. */
export const MAX_STORED_BYTES = 200 * 1024 * 1024;
const ROW_OVERHEAD_BYTES = 200;

export const STORAGE_LIMIT_REJECTION: Rejection = {
  status: 'rejected',
  code: 'storage_limit_reached',
  message: `The limit is ${MAX_STORED_BYTES} bytes of records per account`,
};

/** Returns the `changes` that an account at its limit cannot make: all but deleting a record. */
export function findExcessWrites(
  user: LockedUser,
  changes: ValidChange[],
  storedVersions: ValidChange[],
): ValidChange[] {
  if (user.storedByteCount < MAX_STORED_BYTES) return [];
  const storedKeys = new Set(storedVersions.map(getRecordKey));
  return changes.filter((change) => !change.deleted || !storedKeys.has(getRecordKey(change)));
}

function countRowBytes(changes: ValidChange[]): number {
  return sumBy(changes, (change) => ROW_OVERHEAD_BYTES + countFieldBytes(change));
}

/** Adds `writtenChanges` and their revision range, and subtracts the versions that they replace. */
export async function updateStoredByteCount(
  transaction: Executor,
  user: LockedUser,
  writtenChanges: ValidChange[],
  storedVersions: ValidChange[],
): Promise<void> {
  if (writtenChanges.length === 0) return;
  const addedByteCount = countRowBytes(writtenChanges) + ROW_OVERHEAD_BYTES;
  const freedByteCount = countRowBytes(
    intersectionBy(storedVersions, writtenChanges, getRecordKey),
  );
  await transaction
    .update(users)
    .set({ storedByteCount: user.storedByteCount + addedByteCount - freedByteCount })
    .where(eq(users.id, user.id));
}
