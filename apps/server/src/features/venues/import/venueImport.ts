import type { Database, Executor } from '../../../database/connection';
import { runWithNamedLock } from '../../../database/namedLock';
import {
  deleteStaleVenues,
  findImportTimes,
  saveVenues,
  type StoredVenue,
} from '../venueRepository';
import { countSkip, formatSkipCounts, type ImportCounts } from './importCounts';
import { openOsmFile, type OsmFile, type ReadProgress } from './osmFile';
import { readVenues } from './venueReader';

const BATCH_SIZE = 1000;

/** Concurrent imports could prune each other's rows. */
const IMPORT_LOCK = { name: 'venue-import', timeoutSeconds: 0 };

export interface ImportOptions {
  filePath: string;
  region: string;
  shouldPrune: boolean;
  onProgress?: (progress: ReadProgress) => void;
}

async function saveBatch(
  transaction: Executor,
  region: string,
  batch: StoredVenue[],
  counts: ImportCounts,
): Promise<void> {
  const providerIds = batch.map(({ providerId }) => providerId);
  const importTimes = await findImportTimes(transaction, providerIds);
  const distinctVenues: StoredVenue[] = [];
  for (const venue of batch) {
    const previousImportTime = importTimes.get(venue.providerId);
    if (previousImportTime === venue.importedAt) {
      countSkip(counts, 'repeated in the file');
      continue;
    }
    counts[previousImportTime === undefined ? 'added' : 'updated'] += 1;
    importTimes.set(venue.providerId, venue.importedAt);
    distinctVenues.push(venue);
  }
  await saveVenues(transaction, region, distinctVenues);
}

async function loadFile(
  transaction: Executor,
  file: OsmFile,
  { region, shouldPrune }: ImportOptions,
  counts: ImportCounts,
): Promise<void> {
  const importedAt = Date.now();
  const batch: StoredVenue[] = [];
  for await (const result of readVenues(file, importedAt)) {
    if (typeof result === 'string') countSkip(counts, result);
    else batch.push(result);
    if (batch.length === BATCH_SIZE) await saveBatch(transaction, region, batch.splice(0), counts);
  }
  await saveBatch(transaction, region, batch, counts);

  if (counts.added + counts.updated === 0) {
    throw new Error(['The file contains no usable venue', ...formatSkipCounts(counts)].join('\n'));
  }
  if (!shouldPrune) return;
  const malformedCount = counts.skipped['malformed element'];
  if (malformedCount) {
    throw new Error(`--prune could delete the venues of ${malformedCount} malformed element(s)`);
  }
  counts.pruned = await deleteStaleVenues(transaction, region, importedAt);
}

/** Imports a file in one transaction, so any failure leaves the existing venues unchanged. */
export async function importVenues(
  database: Database,
  options: ImportOptions,
): Promise<ImportCounts> {
  const file = await openOsmFile(options.filePath, options.onProgress);
  const counts: ImportCounts = { added: 0, updated: 0, pruned: 0, skipped: {} };
  const hasRun = await runWithNamedLock(database, IMPORT_LOCK, () =>
    database.transaction((transaction) => loadFile(transaction, file, options, counts)),
  );
  if (!hasRun) throw new Error('Another venue import is running on this database');
  return counts;
}
