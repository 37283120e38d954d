import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { type ConnectionOptions, createPool } from 'mysql2';
import type { Pool } from 'mysql2/promise';
import { isLoopbackUrl } from '../loopback';

const MAX_CONNECTION_COUNT = 10;
const CONNECT_TIMEOUT_MS = 5000;

/** The database or one of its transactions. */
export type Executor = MySql2Database;
export type Database = Executor & { $client: Pool };

export function createConnectionOptions(url: string): ConnectionOptions {
  return {
    uri: url,
    charset: 'utf8mb4_bin',
    connectTimeout: CONNECT_TIMEOUT_MS,
    // Drizzle's errors have their own stack trace, and capturing one for each query is slow.
    trace: false,
    // MySQL's password authentication needs TLS or the server's public key. Fetching that key
    // without TLS is safe only when the connection does not leave the machine.
    allowPublicKeyRetrieval: isLoopbackUrl(url),
  };
}

/** Connections open on demand. Close them with `database.$client.end()`. */
export function connectDatabase(url: string): Database {
  const pool = createPool({
    ...createConnectionOptions(url),
    connectionLimit: MAX_CONNECTION_COUNT,
  });
  pool.on('connection', (connection) => {
    // The gap locks of REPEATABLE READ would let the transactions of different users deadlock.
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => {
      if (error) connection.destroy();
    });
  });
  return drizzle(pool.promise());
}
