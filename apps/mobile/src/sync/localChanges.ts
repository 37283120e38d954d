import { MAX_SYNC_BATCH_SIZE, type SyncChange } from '@platesift/domain/contracts/sync';
import {
  COLLECTION_NAMES,
  type CollectionName,
  fieldsSchemaByCollection,
  type SyncedRecord,
} from '@platesift/domain/records';
import { without } from 'es-toolkit';
import type { RecordState, RecordStore } from '../stores/recordStore';

/** Small enough to upload within the request timeout on a weak mobile connection. */
const TARGET_BATCH_CHARACTER_COUNT = 200_000;

export function createSyncChange<Name extends CollectionName>(
  collection: Name,
  record: SyncedRecord<Name>,
): SyncChange {
  const { id, updatedAt, mutationId } = record;
  // Parsing removes the version and the device-only fields.
  const fields = fieldsSchemaByCollection[collection].parse(record);
  return { collection, id, updatedAt, mutationId, deleted: false, fields };
}

/** Deletions come first, because they can free capacity under the saved-recipe limit. */
export function listDirtyChanges(state: RecordState): SyncChange[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const { records, tombstones } = state[collection];
    const dirtyRecords = [...records.values()].filter((record) => record.dirty);
    const dirtyTombstones = [...tombstones.values()].filter((tombstone) => tombstone.dirty);
    return [
      ...dirtyTombstones.map(({ dirty, ...version }) => ({
        ...version,
        collection,
        deleted: true,
      })),
      ...dirtyRecords.map((record) => createSyncChange(collection, record)),
    ];
  });
}

/** Makes the next sync push every record and tombstone. Only the server writes analyses. */
export async function markAllDirty(store: RecordStore): Promise<void> {
  for (const name of without(COLLECTION_NAMES, 'analyses')) {
    await store.runTransaction(name, ({ records, tombstones }) => [
      ...[...records].map(([id, record]) => ({ id, record: { ...record, dirty: true } })),
      ...[...tombstones].map(([id, version]) => ({ id, tombstone: { ...version, dirty: true } })),
    ]);
  }
}

export function splitIntoBatches(changes: SyncChange[]): SyncChange[][] {
  const batches: SyncChange[][] = [];
  let characterCount = 0;
  for (const change of changes) {
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_SYNC_BATCH_SIZE &&
      characterCount < TARGET_BATCH_CHARACTER_COUNT
    ) {
      batch.push(change);
    } else {
      batches.push([change]);
      characterCount = 0;
    }
    characterCount += JSON.stringify(change).length;
  }
  return batches;
}
