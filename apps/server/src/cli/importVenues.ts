import { DrizzleQueryError } from 'drizzle-orm';
import { throttle } from 'es-toolkit';
import { parseDatabaseUrl } from '../config';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrations';
import { formatImportCounts } from '../features/venues/import/importCounts';
import type { ReadProgress } from '../features/venues/import/osmFile';
import { importVenues } from '../features/venues/import/venueImport';
import { parseImportArguments } from './importArguments';

const PROGRESS_INTERVAL_MS = 2000;

function printProgress({ passNumber, fraction }: ReadProgress): void {
  console.error(`Pass ${passNumber}: ${Math.floor(fraction * 100)}% read`);
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // This error's own message contains every parameter of the batch.
  if (error instanceof DrizzleQueryError) return `Database error: ${describeError(error.cause)}`;
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}

async function main(): Promise<void> {
  // npm runs a script in the package root, and passes the user's directory as INIT_CWD.
  const options = parseImportArguments(process.argv.slice(2), process.env.INIT_CWD ?? '.');
  const database = connectDatabase(parseDatabaseUrl(process.env));
  const onProgress = throttle(printProgress, PROGRESS_INTERVAL_MS);
  try {
    await migrateDatabase(database);
    console.error(`Importing ${options.filePath} into region "${options.region}"`);
    const counts = await importVenues(database, { ...options, onProgress });
    onProgress.flush();
    console.log(formatImportCounts(counts));
  } finally {
    onProgress.cancel();
    await database.$client.end();
  }
}

main().catch((error: unknown) => {
  console.error(`Import failed and changed no venue: ${describeError(error)}`);
  process.exitCode = 1;
});
