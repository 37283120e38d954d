import { getTableColumns, sql } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import type { Executor } from './connection';

/**
 * Inserts `rows` in one statement and overwrites those whose key exists. mysql2 expands the single
 * nested-array parameter several times faster than Drizzle builds one parameter for each value.
 */
export async function upsertRows<Table extends MySqlTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;

  const columns = Object.entries(getTableColumns<MySqlTable>(table));
  const names = columns.map(([, column]) => sql.identifier(column.name));
  const assignments = names.map((name) => sql`${name} = VALUES(${name})`);
  const values = rows.map((row) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  await executor.execute(
    sql`INSERT INTO ${table} ${names} VALUES ${sql.param(values)}
        ON DUPLICATE KEY UPDATE ${sql.join(assignments, sql`, `)}`,
  );
}
