import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';
import {
  connectDatabase,
  createConnectionOptions,
  type Database,
} from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrations';

export const DATABASE_SERVER_URL = process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306';

interface LocalDatabase {
  database: Database;
  url: string;
  /** Closes the connections and deletes the database. */
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function executeOnServer(statement: string, databaseName: string): Promise<void> {
  const connection = await createConnection(createConnectionOptions(getDatabaseUrl(''))).catch(
    (cause: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to MySQL at ${new URL(DATABASE_SERVER_URL).host} (${cause.code}). ` +
          'Start MySQL or MariaDB, or set DATABASE_URL to mysql://user:password@host:port.',
        { cause },
      );
    },
  );
  await connection.query(statement, [databaseName]).finally(() => connection.end());
}

export function createRandomDatabaseName(): string {
  return `platesift_test_${randomBytes(6).toString('hex')}`;
}

/** Creates the database `name` if it is absent, without migrating it. */
export async function createLocalDatabase(name: string): Promise<LocalDatabase> {
  await executeOnServer('CREATE DATABASE IF NOT EXISTS ??', name);
  const url = getDatabaseUrl(name);
  const database = connectDatabase(url);
  return {
    database,
    url,
    async drop() {
      await database.$client.end();
      await executeOnServer('DROP DATABASE ??', name);
    },
  };
}

export async function openLocalDatabase(name: string): Promise<LocalDatabase> {
  const localDatabase = await createLocalDatabase(name);
  await migrateDatabase(localDatabase.database);
  return localDatabase;
}
