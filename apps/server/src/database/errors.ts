import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';

const TRANSIENT_ERROR_NUMBERS = new Set([
  1040, // Too many connections
  1053, // Server shutdown in progress
  1205, // Lock wait timeout
  1213, // Deadlock
  1317, // Query interrupted
  1927, // Connection killed (MariaDB)
]);

const driverErrorSchema = z
  .object({ fatal: z.boolean(), errno: z.number(), sqlState: z.string() })
  .partial();

/** Returns whether `error` means that the database is unreachable or busy, so a retry can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  const isQueryError = error instanceof DrizzleQueryError;
  const { fatal, errno, sqlState } =
    driverErrorSchema.safeParse(isQueryError ? error.cause : error).data ?? {};
  // Only an error that the database server sent has a SQLSTATE.
  const isConnectionError = fatal === true || (isQueryError && !sqlState);
  return isConnectionError || (errno !== undefined && TRANSIENT_ERROR_NUMBERS.has(errno));
}
