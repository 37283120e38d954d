import type { SyncRequest, SyncResult } from '@platesift/domain/contracts/sync';
import { supersedesVersion } from '@platesift/domain/sync';
import { inArray } from 'drizzle-orm';
import { intersection, uniq } from 'es-toolkit';
import { type LockedUser, withAccountLock } from '../../database/accountLock';
import type { Database, Executor } from '../../database/connection';
import type { Account } from '../../http/authentication';
import { getRecordKey, readChanges, type ValidChange, writeChanges } from './changeStore';
import { isValidChange, parseChange, type Rejection } from './parseChange';
import { findExcessRecipeSaves, RECIPE_LIMIT_REJECTION } from './recipeLimit';
import { assertKnownCursor } from './revisions';
import { findExcessWrites, STORAGE_LIMIT_REJECTION, updateStoredByteCount } from './storageLimit';

interface PushOutcome {
  results: SyncResult[];
  previousRevision: number;
  revision: number;
}

async function readStoredVersions(
  transaction: Executor,
  userId: string,
  changes: ValidChange[],
): Promise<ValidChange[]> {
  const versions: ValidChange[] = [];
  for (const collection of uniq(changes.map((change) => change.collection))) {
    const ids = changes.filter((change) => change.collection === collection).map(({ id }) => id);
    versions.push(
      ...(await readChanges(transaction, userId, collection, (table) => inArray(table.id, ids))),
    );
  }
  return versions;
}

/** Maps each record key to its winning version. Of two equal versions, the first wins. */
function resolveConflicts(versions: ValidChange[]): Map<string, ValidChange> {
  const winnerByKey = new Map<string, ValidChange>();
  for (const version of versions) {
    const key = getRecordKey(version);
    const winner = winnerByKey.get(key);
    if (!winner || supersedesVersion(version, winner)) winnerByKey.set(key, version);
  }
  return winnerByKey;
}

function getConflictResult(change: ValidChange, winner: ValidChange): SyncResult {
  const isWinner =
    change.mutationId === winner.mutationId &&
    change.updatedAt === winner.updatedAt &&
    change.deleted === winner.deleted;
  return isWinner ? { status: 'accepted' } : { status: 'superseded', current: winner };
}

/** Maps each of `changes` that would exceed one of the account's limits to its rejection. */
async function checkLimits(
  transaction: Executor,
  account: Account & LockedUser,
  changes: ValidChange[],
  storedVersions: ValidChange[],
): Promise<Map<ValidChange, Rejection>> {
  const rejectionByChange = new Map<ValidChange, Rejection>();
  for (const change of await findExcessRecipeSaves(transaction, account, changes)) {
    rejectionByChange.set(change, RECIPE_LIMIT_REJECTION);
  }
  for (const change of findExcessWrites(account, changes, storedVersions)) {
    rejectionByChange.set(change, STORAGE_LIMIT_REJECTION);
  }
  return rejectionByChange;
}

/** Stores the valid, winning changes in one transaction, and gives one result for each change. */
export function pushChanges(
  database: Database,
  account: Account,
  request: SyncRequest,
): Promise<PushOutcome> {
  const parsedItems = request.changes.map(parseChange);
  const changes = parsedItems.filter(isValidChange);

  return withAccountLock(database, account.id, async (transaction, user) => {
    await assertKnownCursor(transaction, user, request.cursor);
    const storedVersions = await readStoredVersions(transaction, account.id, changes);
    const winnerByKey = resolveConflicts([...storedVersions, ...changes]);
    const winningChanges = intersection(changes, [...winnerByKey.values()]);
    const rejectionByChange = await checkLimits(
      transaction,
      { ...account, ...user },
      winningChanges,
      storedVersions,
    );

    const acceptedChanges = winningChanges.filter((change) => !rejectionByChange.has(change));
    const revision = await writeChanges(transaction, user, acceptedChanges);
    await updateStoredByteCount(transaction, user, acceptedChanges, storedVersions);

    const results = parsedItems.map((item): SyncResult => {
      if (!isValidChange(item)) return item;
      const winner = winnerByKey.get(getRecordKey(item)) ?? item;
      return rejectionByChange.get(winner) ?? getConflictResult(item, winner);
    });
    return { results, previousRevision: user.revision, revision };
  });
}
