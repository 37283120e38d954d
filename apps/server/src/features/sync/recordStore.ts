import type { CollectionName, RecordVersion, SyncedRecord } from '@platesift/domain/records';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Executor } from '../../database/connection';
import * as recordTables from '../../database/schema/records';

/** The type check fails if a collection has no table, or a field has no column of its type. */
export const syncTables = recordTables satisfies {
  [Name in CollectionName]: { $inferSelect: SyncedRecord<Name> };
};

/** The table of a collection, or the tombstones. */
export type SyncTable = (typeof syncTables)[keyof typeof syncTables];

export async function readRecords<Name extends CollectionName>(
  executor: Executor,
  userId: string,
  collection: Name,
  condition?: SQL,
): Promise<SyncedRecord<Name>[]> {
  const table: SyncTable = syncTables[collection];
  const records: RecordVersion[] = await executor
    .select(omit(getTableColumns(table), ['userId', 'revision', 'byteCount']))
    .from(table)
    .where(and(eq(table.userId, userId), condition));
  return records as SyncedRecord<Name>[];
}

export async function readRecord<Name extends CollectionName>(
  executor: Executor,
  userId: string,
  collection: Name,
  id: string,
): Promise<SyncedRecord<Name> | null> {
  const matchesId = eq(syncTables[collection].id, id);
  const [record] = await readRecords(executor, userId, collection, matchesId);
  return record ?? null;
}
