import { index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { epochMs, uuidColumn } from '../columns';
import { userIdColumn } from './accounts';

export const photos = mysqlTable(
  'photos',
  {
    userId: userIdColumn(),
    photoKey: uuidColumn().notNull(),
    byteCount: int().notNull(),
    /** When the photo was uploaded, or the purge last found a record that references it. */
    referencedAt: epochMs().notNull(),
    checkedAt: epochMs().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.photoKey] }),
    index('checkedAt').on(table.checkedAt),
  ],
);

/** Deleted accounts whose photo files still have to be removed. */
export const mediaPurges = mysqlTable('media_purges', { userId: uuidColumn().primaryKey() });
