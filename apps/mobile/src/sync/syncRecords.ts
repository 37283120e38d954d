import type { SyncChange, SyncResult } from '@platesift/domain/contracts/sync';
import { z } from 'zod';
import { hasErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { postSync } from '../api/sync';
import type { Clock } from '../runtime/services';
import type { RecordStore } from '../stores/recordStore';
import type { StoredValueDefinition, ValueStore } from '../stores/valueStore';
import { listDirtyChanges, markAllDirty, splitIntoBatches } from './localChanges';
import { applyServerChanges, markRejected } from './serverChanges';

const checkpointSchema = z.object({
  cursor: z.int(),
  /** Server time minus device time. */
  clockOffsetMs: z.int(),
});

export const SYNC_CHECKPOINT: StoredValueDefinition<z.infer<typeof checkpointSchema>> = {
  key: 'checkpoint',
  schema: checkpointSchema,
  defaultValue: { cursor: 0, clockOffsetMs: 0 },
};

interface SyncDependencies {
  api: ApiClient;
  records: RecordStore;
  syncValues: ValueStore;
  clock: Clock;
}

/** Pushes every dirty record and pulls every page of changes. */
export async function syncRecords(dependencies: SyncDependencies): Promise<void> {
  const { records, syncValues } = dependencies;
  try {
    await exchangeChanges(dependencies);
  } catch (error) {
    if (!hasErrorCode(error, 'unknown_cursor')) throw error;
    // The server was restored from a backup, so it may lack any version that it acknowledged.
    // The cursor is reset second, so an interruption repeats both steps.
    await markAllDirty(records);
    await syncValues.setValue(SYNC_CHECKPOINT, {
      ...syncValues.getValue(SYNC_CHECKPOINT),
      cursor: 0,
    });
    await exchangeChanges(dependencies);
  }
}

async function exchangeChanges({
  api,
  records,
  syncValues,
  clock,
}: SyncDependencies): Promise<void> {
  const batches = splitIntoBatches(listDirtyChanges(records.state.getState()));
  const storedCheckpoint = syncValues.getValue(SYNC_CHECKPOINT);
  const serverChanges: SyncChange[] = [];
  let checkpoint = storedCheckpoint;
  let hasMore = true;

  try {
    while (hasMore || batches.length > 0) {
      const batch = batches.shift() ?? [];
      const response = await postSync(api, { cursor: checkpoint.cursor, changes: batch });
      const clockOffsetMs = Math.round(response.serverTime - clock.getNowMs());
      serverChanges.push(
        ...(await handleResults(records, batch, response.results)),
        ...response.changes,
      );
      checkpoint = { cursor: response.cursor, clockOffsetMs };
      hasMore = response.hasMore;
    }
  } finally {
    // One page touches nearly every shard, so all pages are stored together, also after a failure.
    // The cursor is stored last, so an interruption repeats a pull and never skips one.
    await applyServerChanges(records, serverChanges);
    if (checkpoint !== storedCheckpoint) await syncValues.setValue(SYNC_CHECKPOINT, checkpoint);
  }
}

/** Marks rejected changes, and returns the server's version of each other change in `batch`. */
async function handleResults(
  records: RecordStore,
  batch: SyncChange[],
  results: SyncResult[],
): Promise<SyncChange[]> {
  const serverChanges: SyncChange[] = [];
  for (const [index, change] of batch.entries()) {
    const result = results[index];
    if (result?.status === 'accepted') serverChanges.push(change);
    if (result?.status === 'superseded') serverChanges.push(result.current);
    if (result?.status === 'rejected') await markRejected(records, change, result.code);
  }
  return serverChanges;
}
