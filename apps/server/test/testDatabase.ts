import type { RowDataPacket } from 'mysql2';
import { createRandomDatabaseName, openLocalDatabase } from '../dev/localDatabase';
import type { Database } from '../src/database/connection';

export function createTestDatabase() {
  return openLocalDatabase(createRandomDatabaseName());
}

/** Reads all rows by table name. The server lists the tables, so a new one cannot be missed. */
export async function readAllTables({ $client: pool }: Database) {
  const [tables] = await pool.query<RowDataPacket[]>('SHOW TABLES');
  const rowsByTable: Record<string, RowDataPacket[]> = {};
  for (const name of tables.flatMap(Object.values)) {
    [rowsByTable[name]] = await pool.query<RowDataPacket[]>('SELECT * FROM ??', [name]);
  }
  return rowsByTable;
}
