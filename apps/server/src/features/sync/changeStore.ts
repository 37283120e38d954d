import type { SyncChange } from '@platesift/domain/contracts/sync';
import { COLLECTION_NAMES, type CollectionName } from '@platesift/domain/records';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { partition } from 'es-toolkit';
import type { Executor } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import { tombstones } from '../../database/schema/records';
import { upsertRows } from '../../database/upsertRows';
import { type SyncTable, syncTables } from './recordStore';

/** A change whose `fields` match the schema of its collection. */
export interface ValidChange extends SyncChange {
  fields?: Record<string, unknown>;
}

export interface StoredChange extends ValidChange {
  revision: number;
}

export function countFieldBytes({ fields = {} }: ValidChange): number {
  return Buffer.byteLength(JSON.stringify(fields));
}

/** Reads the matching records and tombstones of one collection. */
export async function readChanges(
  executor: Executor,
  userId: string,
  collection: CollectionName,
  createCondition: (table: SyncTable) => SQL | undefined,
): Promise<StoredChange[]> {
  const table = syncTables[collection];
  const liveRows = await executor
    .select()
    .from(table)
    .where(and(eq(table.userId, userId), createCondition(table)));
  const tombstoneRows = await executor
    .select()
    .from(tombstones)
    .where(
      and(
        eq(tombstones.userId, userId),
        eq(tombstones.collection, collection),
        createCondition(tombstones),
      ),
    );

  return [
    ...liveRows.map(({ userId, byteCount, id, updatedAt, mutationId, revision, ...fields }) => ({
      collection,
      id,
      updatedAt,
      mutationId,
      revision,
      deleted: false,
      fields,
    })),
    ...tombstoneRows.map(({ userId, byteCount, ...version }) => ({ ...version, deleted: true })),
  ];
}

/**
 * Stores `changes`, at most one per record, and resolves to the user's new revision. The caller
 * holds the account lock, so revisions are committed in order and a cursor never skips one.
 */
export async function writeChanges(
  transaction: Executor,
  user: { id: string; revision: number },
  changes: ValidChange[],
): Promise<number> {
  if (changes.length === 0) return user.revision;

  // Using the clock as a floor keeps new revisions above all cursors after a backup is restored.
  const baseRevision = Math.max(user.revision, Date.now());
  const rows = changes.map((change, index) => ({
    userId: user.id,
    revision: baseRevision + index + 1,
    byteCount: countFieldBytes(change),
    ...change,
    ...change.fields,
  }));
  const [deletedRows, liveRows] = partition(rows, (row) => row.deleted);

  for (const collection of COLLECTION_NAMES) {
    const table = syncTables[collection];
    const isInCollection = (row: ValidChange): boolean => row.collection === collection;
    await upsertRows<MySqlTable>(transaction, table, liveRows.filter(isInCollection));

    const deletedIds = deletedRows.filter(isInCollection).map((row) => row.id);
    if (deletedIds.length > 0) {
      await transaction
        .delete(table)
        .where(and(eq(table.userId, user.id), inArray(table.id, deletedIds)));
    }
  }
  await upsertRows(transaction, tombstones, deletedRows);

  const revision = baseRevision + rows.length;
  await transaction.update(users).set({ revision }).where(eq(users.id, user.id));
  return revision;
}
