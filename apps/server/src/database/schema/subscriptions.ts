import { receiptSchema } from '@platesift/domain/contracts/account';
import { index, mysqlEnum, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { asciiString, epochMs } from '../columns';
import { userIdColumn } from './accounts';

export const subscriptions = mysqlTable(
  'subscriptions',
  {
    store: mysqlEnum(receiptSchema.shape.store.enum).notNull(),
    /** On Google Play, the purchase token. */
    originalTransactionId: asciiString({ length: 2000 }).notNull(),
    userId: userIdColumn(),
    premiumUntil: epochMs().notNull(),
    checkedAt: epochMs().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.originalTransactionId] }),
    index('userId').on(table.userId, table.premiumUntil),
  ],
);
