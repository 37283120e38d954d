import { COLLECTION_NAMES } from '@platesift/domain/records';
import { eq } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { delay } from 'es-toolkit';
import { withAccountLock } from '../src/database/accountLock';
import type { Database } from '../src/database/connection';
import { revisionRanges, users } from '../src/database/schema/accounts';
import { tombstones } from '../src/database/schema/records';
import { upsertRows } from '../src/database/upsertRows';
import { syncTables } from '../src/features/sync/recordStore';

const TABLES = [...COLLECTION_NAMES.map((name) => syncTables[name]), tombstones, revisionRanges];

/** Copies one account's sync state. The returned function restores it, as loading a dump would. */
export async function backUpAccount(database: Database, userId: string) {
  const userRows = await database.select().from(users).where(eq(users.id, userId));
  const copies = await Promise.all(
    TABLES.map(async (table) => ({
      table,
      rows: await database.select().from(table).where(eq(table.userId, userId)),
    })),
  );

  return () =>
    withAccountLock(database, userId, async (transaction, { revision }) => {
      // A push of n changes puts `revision` n ms ahead of the clock. A real restore takes longer.
      await delay(Math.max(0, revision - Date.now()));
      await upsertRows(transaction, users, userRows);
      for (const { table, rows } of copies) {
        await transaction.delete(table).where(eq(table.userId, userId));
        await upsertRows<MySqlTable>(transaction, table, rows);
      }
    });
}
