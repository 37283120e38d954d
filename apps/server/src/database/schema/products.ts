import type { ProductSubmission } from '@platesift/domain/products';
import { type IncompleteCause, MAX_PRODUCT_NAME_LENGTH } from '@platesift/domain/records';
import { boolean, mysqlTable, text, unique, varchar } from 'drizzle-orm/mysql-core';
import { asciiString, epochMs, uuidColumn } from '../columns';
import { users } from './accounts';

export const productSubmissions = mysqlTable(
  'product_submissions',
  {
    id: uuidColumn().primaryKey(),
    barcode: asciiString({ length: 13 }).notNull(),
    /** Null after the account's deletion: its warning still protects other users. */
    submitterId: uuidColumn().references(() => users.id, { onDelete: 'set null' }),
    name: varchar({ length: MAX_PRODUCT_NAME_LENGTH }).notNull(),
    ingredientsText: text().notNull(),
    source: asciiString({ length: 8 }).$type<ProductSubmission['source']>().notNull(),
    incompleteCause: asciiString({ length: 32 }).$type<IncompleteCause>(),
    hasConfirmedClaim: boolean().notNull(),
    /** Equal for submissions that had the same outcome and kinds of finding when stored. */
    findingsKey: asciiString({ length: 255 }).notNull(),
    submittedAt: epochMs().notNull(),
  },
  (table) => [unique('barcodeSubmitter').on(table.barcode, table.submitterId)],
);
