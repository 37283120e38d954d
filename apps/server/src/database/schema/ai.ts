import { index, int, mysqlEnum, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { asciiString, epochMs, jsonValue, uuidColumn } from '../columns';
import { userIdColumn } from './accounts';

export const usageCounters = mysqlTable(
  'usage_counters',
  {
    userId: userIdColumn(),
    /** YYYY-MM in UTC. */
    month: asciiString({ length: 7 }).notNull(),
    aiCalls: int().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month] })],
);

export const aiOperations = mysqlTable(
  'ai_operations',
  {
    userId: userIdColumn(),
    idempotencyKey: uuidColumn().notNull(),
    inputHash: asciiString({ length: 64 }).notNull(),
    /** Distinguishes an attempt from an earlier, expired one with the same `idempotencyKey`. */
    reservationId: uuidColumn().notNull().unique(),
    status: mysqlEnum(['reserved', 'completed']).notNull(),
    /** The month that a refund goes to. Null when the user had Premium. */
    chargedMonth: asciiString({ length: 7 }),
    result: jsonValue<unknown>(),
    expiresAt: epochMs().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.idempotencyKey] }),
    index('expiresAt').on(table.expiresAt),
  ],
);
