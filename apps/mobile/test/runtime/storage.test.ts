import { noop, range } from 'es-toolkit';
import { StorageWriteError } from '../../src/stores/storageNamespace';
import { createSignedInDevice, fetchServerEntryTexts } from './TestDevice';

async function createOfflineDevice() {
  const device = await createSignedInDevice();
  device.network.setConnected(false);
  return device;
}

it('writes one storage key to save an entry', async () => {
  const device = await createOfflineDevice();
  device.storage.writtenKeys.length = 0;

  await device.createMeal('pasta');

  expect(device.storage.writtenKeys).toHaveLength(1);
});

it('loads 3,000 entries of 1,500 characters under the Android row limit', async () => {
  const device = await createOfflineDevice();
  await Promise.all(range(3000).map(() => device.createEntry('é'.repeat(1500))));

  await device.restartApp();

  expect(device.listEntryTexts()).toHaveLength(3000);
});

it('rejects a save on a full disk and does not show the entry', async () => {
  const device = await createOfflineDevice();
  device.storage.remainingWriteCount = 0;

  await expect(device.createEntry('tea')).rejects.toThrow(StorageWriteError);

  expect(device.listEntryTexts()).toEqual([]);
});

it('does not store a record that would fail the next load', async () => {
  const device = await createOfflineDevice();

  await expect(device.createEntry('a'.repeat(2001))).rejects.toThrow();
  await device.restartApp();

  expect(device.listEntryTexts()).toEqual([]);
});

it('reports a failed read instead of opening an empty diary', async () => {
  const device = await createOfflineDevice();
  device.storage.isReadable = false;

  await device.restartApp();

  expect(device.authState.status).toBe('load_failed');
});

it('loads the stored entries when a failed read is retried', async () => {
  const device = await createOfflineDevice();
  await device.createEntry('tea');
  device.storage.isReadable = false;
  await device.restartApp();

  device.storage.isReadable = true;
  await device.runtime.loadStoredData();

  expect(device.listEntryTexts()).toEqual(['tea']);
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"data":{"rec'],
  ['a later format version', '{"formatVersion":2,"data":{"records":[],"tombstones":[]}}'],
])('leaves a shard with %s unchanged', async (_description, text) => {
  const device = await createOfflineDevice();
  await device.createEntry('tea');
  const shardKey = device.storage.writtenKeys.at(-1)!;
  device.storage.items.set(shardKey, text);

  await device.restartApp();

  expect(device.authState.status).toBe('load_failed');
  expect(device.storage.items.get(shardKey)).toBe(text);
});

// The save, the sync of four entries, the cursor, the analysis and the account take 9 writes.
it.each(range(10))(
  'restarts with consistent data when stopped after %i storage writes',
  async (writeCount) => {
    const device = await createSignedInDevice();
    const deletedId = await device.createEntry('deleted');
    await device.runSync();
    const otherDevice = await createSignedInDevice(device.email);
    await otherDevice.deleteEntry(deletedId);
    await otherDevice.createEntry('apple');
    await otherDevice.createEntry('banana');
    await otherDevice.runSync();

    device.storage.remainingWriteCount = writeCount;
    const mealId = await device.createMeal('pasta').catch(noop);
    await device.runSync();
    await device.restartApp();
    device.storage.remainingWriteCount = Infinity;
    await device.runSync();

    const expectedTexts = mealId ? ['apple', 'banana', 'pasta'] : ['apple', 'banana'];
    expect(device.listEntryTexts()).toEqual(expectedTexts);
    expect(await fetchServerEntryTexts(device.email)).toEqual(expectedTexts);
    expect(device.recordState.analyses.records.size).toBe(mealId ? 1 : 0);
  },
);
