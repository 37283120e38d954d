import type { SyncResult } from '@platesift/domain/contracts/sync';
import { supersedesVersion } from '@platesift/domain/sync';
import { inArray } from 'drizzle-orm';
import { difference, intersection, uniq } from 'es-toolkit';
import { withAccountLock } from '../../database/accountLock';
import type { Database, Executor } from '../../database/connection';
import type { Account } from '../../http/authentication';
import { readChanges, type ValidChange, writeChanges } from './changeStore';
import { isValidChange, parseChange } from './parseChange';
import { findExcessRecipeSaves, RECIPE_LIMIT_REJECTION } from './recipeLimit';

interface PushOutcome {
  results: SyncResult[];
  previousRevision: number;
  revision: number;
}

function getRecordKey({ collection, id }: ValidChange): string {
  return `${collection}/${id}`;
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

function isSameVersion(first: ValidChange, second: ValidChange): boolean {
  return (
    first.mutationId === second.mutationId &&
    first.updatedAt === second.updatedAt &&
    first.deleted === second.deleted
  );
}

/** Stores the valid, winning `items` in one transaction, and gives one result for each item. */
export function pushChanges(
  database: Database,
  account: Account,
  items: unknown[],
): Promise<PushOutcome> {
  const parsedItems = items.map(parseChange);
  const changes = parsedItems.filter(isValidChange);

  return withAccountLock(database, account.id, async (transaction, user) => {
    const storedVersions = await readStoredVersions(transaction, account.id, changes);
    const winnerByKey = resolveConflicts([...storedVersions, ...changes]);
    const winningChanges = intersection(changes, [...winnerByKey.values()]);
    const excessSaves = await findExcessRecipeSaves(transaction, account, winningChanges);
    const revision = await writeChanges(transaction, user, difference(winningChanges, excessSaves));

    const results = parsedItems.map((item): SyncResult => {
      if (!isValidChange(item)) return item;
      const winner = winnerByKey.get(getRecordKey(item)) ?? item;
      if (excessSaves.includes(winner)) return RECIPE_LIMIT_REJECTION;
      return isSameVersion(item, winner)
        ? { status: 'accepted' }
        : { status: 'superseded', current: winner };
    });
    return { results, previousRevision: user.revision, revision };
  });
}
