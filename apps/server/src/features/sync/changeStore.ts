import type { SyncChange } from '@platesift/domain/contracts/sync';
import { COLLECTION_NAMES, type CollectionName } from '@platesift/domain/records';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { partition } from 'es-toolkit';
import type { LockedUser } from '../../database/accountLock';
import type { Executor } from '../../database/connection';
import { tombstones } from '../../database/schema/records';
import { upsertRows } from '../../database/upsertRows';
import { type SyncTable, syncTables } from './recordStore';
import { allocateRevisions } from './revisions';

/** A change whose `fields` match the schema of its collection. */
export interface ValidChange extends SyncChange {
  fields?: Record<string, unknown>;
}

export interface StoredChange extends ValidChange {
  revision: number;
}

export function getRecordKey({ collection, id }: ValidChange): string {
  return `${collection}/${id}`;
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

/** Stores `changes`, at most one per record, and resolves to the user's new revision. */
export async function writeChanges(
  transaction: Executor,
  user: LockedUser,
  changes: ValidChange[],
): Promise<number> {
  if (changes.length === 0) return user.revision;

  const revisions = await allocateRevisions(transaction, user, changes.length);
  const rows = changes.map((change, index) => ({
    userId: user.id,
    revision: revisions.first + index,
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
  return revisions.last;
}
