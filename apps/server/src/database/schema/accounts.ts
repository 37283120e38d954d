import type { NotNull } from 'drizzle-orm';
import { bigint, index, int, mysqlTable, primaryKey, varchar } from 'drizzle-orm/mysql-core';
import { asciiString, epochMs, uuidColumn } from '../columns';

export const users = mysqlTable('users', {
  id: uuidColumn().primaryKey(),
  authSubject: varchar({ length: 254 }).notNull().unique(),
  createdAt: epochMs().notNull(),
  /** The revision of the user's latest change. Sync cursors are revisions. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  /** The estimated size of the user's records, tombstones and revision ranges. */
  storedByteCount: bigint({ mode: 'number' }).notNull().default(0),
});

/** The owner of a row that is deleted with the account. */
export function userIdColumn(): NotNull<ReturnType<typeof uuidColumn>> {
  return uuidColumn()
    .references(() => users.id, { onDelete: 'cascade' })
    .notNull();
}

/** The revisions that each write created. A cursor outside all ranges is from a lost write. */
export const revisionRanges = mysqlTable(
  'revision_ranges',
  {
    userId: userIdColumn(),
    firstRevision: bigint({ mode: 'number' }).notNull(),
    lastRevision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.lastRevision] })],
);

export const sessions = mysqlTable(
  'sessions',
  {
    tokenHash: asciiString({ length: 64 }).primaryKey(),
    /** Null after the account's deletion, which the token's device learns at its next request. */
    userId: uuidColumn().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: epochMs().notNull(),
  },
  (table) => [index('expiresAt').on(table.expiresAt)],
);

export const signInCodes = mysqlTable('sign_in_codes', {
  emailHash: asciiString({ length: 64 }).primaryKey(),
  codeHash: asciiString({ length: 64 }).notNull(),
  attemptCount: int().notNull(),
  expiresAt: epochMs().notNull(),
});

export const signInCounters = mysqlTable('sign_in_counters', {
  keyHash: asciiString({ length: 64 }).primaryKey(),
  count: int().notNull(),
  expiresAt: epochMs().notNull(),
});
