import type { ErrorCode } from '@platesift/domain/contracts/errors';
import type { SyncChange } from '@platesift/domain/contracts/sync';
import { COLLECTION_NAMES, type CollectionName } from '@platesift/domain/records';
import { supersedesVersion } from '@platesift/domain/sync';
import { localRecordSchemaByCollection } from '../stores/localRecord';
import type { Collection } from '../stores/recordShards';
import type { RecordStore, RecordWrite } from '../stores/recordStore';

/** Merges versions that the server holds: pulled ones, and pushed ones that it accepted. */
export async function applyServerChanges(store: RecordStore, changes: SyncChange[]): Promise<void> {
  const allChanges = [...changes, ...createAnalysisTombstones(changes)];
  for (const name of COLLECTION_NAMES) {
    const latestChanges = selectLatestChanges(
      allChanges.filter((change) => change.collection === name),
    );
    await store.runTransaction(name, (collection) =>
      latestChanges.flatMap((change) => mergeChange(name, collection, change) ?? []),
    );
  }
}

/** The record stays dirty, so each later sync pushes it again. */
export function markRejected(
  store: RecordStore,
  change: SyncChange,
  syncErrorCode: ErrorCode,
): Promise<void> {
  return store.runTransaction(change.collection, ({ records }) => {
    const current = records.get(change.id);
    if (current?.mutationId !== change.mutationId) return [];
    if (current.syncErrorCode === syncErrorCode) return [];
    return [{ id: change.id, record: { ...current, syncErrorCode } }];
  });
}

/** The server deletes an analysis with its entry and sends no separate tombstone. */
function createAnalysisTombstones(changes: SyncChange[]): SyncChange[] {
  return changes
    .filter((change) => change.collection === 'entries' && change.deleted)
    .map((change) => ({ ...change, collection: 'analyses' }));
}

function selectLatestChanges(changes: SyncChange[]): SyncChange[] {
  const latestChangeById = new Map<string, SyncChange>();
  for (const change of changes) {
    const latestChange = latestChangeById.get(change.id);
    if (!latestChange || supersedesVersion(change, latestChange))
      latestChangeById.set(change.id, change);
  }
  return [...latestChangeById.values()];
}

/** Returns null when the device already has `change`, or has a later edit or a deletion. */
function mergeChange<Name extends CollectionName>(
  name: Name,
  { records, tombstones }: Collection<Name>,
  change: SyncChange,
): RecordWrite<Name> | null {
  const { id, updatedAt, mutationId, fields } = change;
  const version = { id, updatedAt, mutationId, dirty: false };
  if (change.deleted) {
    return records.has(id) || tombstones.get(id)?.dirty ? { id, tombstone: version } : null;
  }
  if (tombstones.has(id)) return null;

  const current = records.get(id);
  if (current && supersedesVersion({ ...current, deleted: false }, change)) return null;
  if (current?.mutationId === mutationId && !current.dirty) return null;

  const metadata = { ...version, analysisJob: current?.analysisJob };
  return {
    id,
    record: localRecordSchemaByCollection[name].parse(Object.assign({}, fields, metadata)),
  };
}
