import type { CollectionName } from '@platesift/domain/records';
import { limitAsync } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalRecord, LocalVersion } from './localRecord';
import { buildShards, type Collection, parseCollection } from './recordShards';
import type { StorageNamespace } from './storageNamespace';

export type RecordState = { [Name in CollectionName]: Collection<Name> };

/** The new content for `id`. */
export type RecordWrite<Name extends CollectionName> =
  { id: string; record: LocalRecord<Name> } | { id: string; tombstone: LocalVersion };

type GetWrites<Name extends CollectionName> = (collection: Collection<Name>) => RecordWrite<Name>[];

export interface RecordStore {
  state: StoreApi<RecordState>;
  /**
   * Transactions run one at a time, so `getWrites` receives the result of all earlier ones. `state`
   * changes only after the writes are persisted, so no screen shows an unsaved record as saved.
   */
  runTransaction<Name extends CollectionName>(
    name: Name,
    getWrites: GetWrites<Name>,
  ): Promise<void>;
}

export async function loadRecordStore(namespace: StorageNamespace): Promise<RecordStore> {
  const state = await loadState(namespace);
  const runExclusively = limitAsync((operation: () => Promise<void>) => operation(), 1);

  async function commitWrites<Name extends CollectionName>(
    name: Name,
    getWrites: GetWrites<Name>,
  ): Promise<void> {
    const collection: Collection<Name> = state.getState()[name];
    const writes = getWrites(collection);
    if (writes.length === 0) return;

    const nextCollection = applyWrites(collection, writes);
    const changedIds = writes.map((write) => write.id);
    await namespace.writeItems(buildShards(name, nextCollection, changedIds));
    state.setState({ [name]: nextCollection });
  }

  return {
    state,
    runTransaction: (name, getWrites) => runExclusively(() => commitWrites(name, getWrites)),
  };
}

async function loadState(namespace: StorageNamespace): Promise<StoreApi<RecordState>> {
  const shards = await namespace.readItems();
  return createStore<RecordState>(() => ({
    entries: parseCollection('entries', shards),
    analyses: parseCollection('analyses', shards),
    profiles: parseCollection('profiles', shards),
    scans: parseCollection('scans', shards),
    recipes: parseCollection('recipes', shards),
    shoppingItems: parseCollection('shoppingItems', shards),
    savedVenues: parseCollection('savedVenues', shards),
  }));
}

function applyWrites<Name extends CollectionName>(
  collection: Collection<Name>,
  writes: RecordWrite<Name>[],
): Collection<Name> {
  const records = new Map(collection.records);
  const tombstones = new Map(collection.tombstones);
  for (const write of writes) {
    if ('record' in write) {
      records.set(write.id, write.record);
      tombstones.delete(write.id);
    } else {
      tombstones.set(write.id, write.tombstone);
      records.delete(write.id);
    }
  }
  return { records, tombstones };
}
