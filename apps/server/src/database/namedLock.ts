import type { RowDataPacket } from 'mysql2';
import type { Database } from './connection';

// Lock names are global to the database server and have at most 64 characters.
const LOCK_NAME_SQL = "LEFT(CONCAT(?, ':', DATABASE()), 64)";

/**
 * Runs `task` while holding a lock that all instances share. Resolves to false, without running
 * `task`, if the lock is not acquired within `timeoutSeconds`.
 */
export async function runWithNamedLock(
  database: Database,
  { name, timeoutSeconds }: { name: string; timeoutSeconds: number },
  task: () => Promise<void>,
): Promise<boolean> {
  const connection = await database.$client.getConnection();
  try {
    const [[lock]] = await connection.query<RowDataPacket[]>(
      `SELECT GET_LOCK(${LOCK_NAME_SQL}, ?) AS isAcquired`,
      [name, timeoutSeconds],
    );
    if (!lock?.isAcquired) return false;
    await task().finally(() => connection.query(`DO RELEASE_LOCK(${LOCK_NAME_SQL})`, [name]));
    return true;
  } finally {
    connection.release();
  }
}
