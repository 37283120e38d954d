import { limitAsync } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../runtime/services';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

/** The storage keys under one prefix. Items are JSON with a format version. */
export interface StorageNamespace {
  /** Rejects if any item is unreadable, so that a failed read is never taken for empty data. */
  readItems(): Promise<Record<string, unknown>>;
  writeItems(dataByKey: Record<string, unknown>): Promise<void>;
  /** Waits for the queued writes and rejects all later ones. */
  close(): Promise<void>;
  deleteItems(): Promise<void>;
}

export function createStorageNamespace(storage: KeyValueStorage, prefix: string): StorageNamespace {
  const runExclusively = limitAsync((operation: () => Promise<void>) => operation(), 1);
  let isClosed = false;

  async function listKeys(): Promise<string[]> {
    const allKeys = await storage.getAllKeys();
    return allKeys.filter((key) => key.startsWith(prefix));
  }

  async function readItems(): Promise<Record<string, unknown>> {
    const items = await storage.multiGet(await listKeys());
    return Object.fromEntries(
      items.map(([key, text]) => [key.slice(prefix.length), parseItem(text)]),
    );
  }

  async function writeItems(dataByKey: Record<string, unknown>): Promise<void> {
    if (isClosed) throw new StorageWriteError('The storage namespace is closed');
    const items = Object.entries(dataByKey);
    try {
      await storage.multiSet(items.map(([key, data]) => [prefix + key, serializeItem(data)]));
    } catch (cause) {
      throw new StorageWriteError(`multiSet failed for ${items.length} keys`, { cause });
    }
  }

  async function deleteItems(): Promise<void> {
    const keys = await listKeys();
    // AsyncStorage on Android rejects an empty array of keys.
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    readItems,
    writeItems: (dataByKey) => runExclusively(() => writeItems(dataByKey)),
    deleteItems: () => runExclusively(deleteItems),
    close: () =>
      runExclusively(async () => {
        isClosed = true;
      }),
  };
}

function serializeItem(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

function parseItem(text: string | null): unknown {
  if (text === null) throw new Error('multiGet returned null for a listed key');
  return envelopeSchema.parse(JSON.parse(text)).data;
}
