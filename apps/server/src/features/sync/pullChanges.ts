import { MAX_SYNC_BATCH_SIZE } from '@platesift/domain/contracts/sync';
import { COLLECTION_NAMES, type CollectionName } from '@platesift/domain/records';
import { between, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { sortBy, takeWhile, uniq } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { tombstones } from '../../database/schema/records';
import { readChanges, type StoredChange } from './changeStore';
import { type SyncTable, syncTables } from './recordStore';
import type { RevisionRange } from './revisions';

/** A page ends with the record that reaches this size. */
const PAGE_BYTE_COUNT = 1024 * 1024;

interface ChangeHeader {
  collection: CollectionName;
  revision: number;
  byteCount: number;
}

interface Page {
  changes: StoredChange[];
  /** The last revision of the page. Null when the page completes the range. */
  nextCursor: number | null;
}

/** Lists up to `limit` changes of all collections by revision, reading only indexes. */
function listChangeHeaders(
  database: Database,
  userId: string,
  { first, last }: RevisionRange,
  limit: number,
): Promise<ChangeHeader[]> {
  const selectHeaders = (table: SyncTable, collection: CollectionName | SQLWrapper): SQL =>
    sql`(SELECT ${collection} AS collection, revision, byteCount FROM ${table}
         WHERE userId = ${userId} AND revision BETWEEN ${first} AND ${last}
         ORDER BY revision LIMIT ${limit})`;
  const subqueries = [
    ...COLLECTION_NAMES.map((collection) => selectHeaders(syncTables[collection], collection)),
    selectHeaders(tombstones, tombstones.collection),
  ];
  return database
    .select({
      collection: sql<CollectionName>`collection`,
      revision: sql<number>`revision`,
      byteCount: sql<number>`byteCount`,
    })
    .from(sql`(${sql.join(subqueries, sql` UNION ALL `)}) AS headers`)
    .orderBy(sql`revision`)
    .limit(limit);
}

function takePage(headers: ChangeHeader[]): ChangeHeader[] {
  let totalByteCount = 0;
  return takeWhile(headers.slice(0, MAX_SYNC_BATCH_SIZE), ({ byteCount }) => {
    const hasCapacity = totalByteCount < PAGE_BYTE_COUNT;
    totalByteCount += byteCount;
    return hasCapacity;
  });
}

/**
 * Reads the first page of changes in `range`. It needs no lock: a record that is written meanwhile
 * moves past `range.last`, where a later pull finds it.
 */
export async function pullChanges(
  database: Database,
  userId: string,
  range: RevisionRange,
): Promise<Page> {
  if (range.first > range.last) return { changes: [], nextCursor: null };

  const headers = await listChangeHeaders(database, userId, range, MAX_SYNC_BATCH_SIZE + 1);
  const pageHeaders = takePage(headers);
  const lastRevision = pageHeaders.at(-1)?.revision ?? range.last;
  const changes = await Promise.all(
    uniq(pageHeaders.map((header) => header.collection)).map((collection) =>
      readChanges(database, userId, collection, (table) =>
        between(table.revision, range.first, lastRevision),
      ),
    ),
  );
  return {
    changes: sortBy(changes.flat(), ['revision']),
    nextCursor: pageHeaders.length < headers.length ? lastRevision : null,
  };
}
