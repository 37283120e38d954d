import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import type { RowDataPacket } from 'mysql2';
import type { Database } from './connection';
import { runWithNamedLock } from './namedLock';

const MIGRATION_LOCK = { name: 'migration', timeoutSeconds: 300 };
const COLLATION = 'utf8mb4_bin';

// Resolved through the package, because this module's own location differs in the bundle.
const packagePath = createRequire(import.meta.url).resolve('@platesift/server/package.json');
const migrationsDirectory = join(dirname(packagePath), 'migrations');

/** Tables inherit the database's character set, which is latin1 on an unconfigured MariaDB. */
async function setDefaultCollation(database: Database): Promise<void> {
  const [[current]] = await database.$client.query<RowDataPacket[]>(
    'SELECT @@collation_database AS name',
  );
  if (current?.name === COLLATION) return;
  await database.$client.query(`ALTER DATABASE CHARACTER SET utf8mb4 COLLATE ${COLLATION}`);
}

/** Applies pending migrations. Instances that start together apply them once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const hasRun = await runWithNamedLock(database, MIGRATION_LOCK, async () => {
    await setDefaultCollation(database);
    await migrate(database, { migrationsFolder: migrationsDirectory });
  });
  if (!hasRun) {
    throw new Error(`The migration lock was not acquired in ${MIGRATION_LOCK.timeoutSeconds} s`);
  }
}
