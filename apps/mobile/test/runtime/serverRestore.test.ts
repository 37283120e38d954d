import { backUpAccount, restoreAccount } from '../server';
import { createSignedInDevice, fetchServerEntryTexts } from './TestDevice';

const EXPECTED_TEXTS = ['created', 'edited'];

/** The server acknowledges a creation, an edit and a deletion, and then loses all three. */
async function createDeviceWithLostWrites() {
  const device = await createSignedInDevice();
  const editedId = await device.createEntry('original');
  const deletedId = await device.createEntry('deleted');
  await device.runSync();
  await backUpAccount(device.email);
  await device.createEntry('created');
  await device.updateEntry(editedId, { text: 'edited' });
  await device.deleteEntry(deletedId);
  await device.runSync();
  await restoreAccount(device.email);
  return device;
}

it('pushes the writes that the server lost', async () => {
  const device = await createDeviceWithLostWrites();

  await device.runSync();

  expect(await fetchServerEntryTexts(device.email)).toEqual(EXPECTED_TEXTS);
});

it('pushes them when another device has written since the restore', async () => {
  const device = await createDeviceWithLostWrites();
  const otherDevice = await createSignedInDevice(device.email);
  await otherDevice.createEntry('other');
  await otherDevice.runSync();

  await device.runSync();
  await otherDevice.runSync();

  expect(otherDevice.listEntryTexts()).toEqual([...EXPECTED_TEXTS, 'other']);
});

it.each([0, 1, 2, 3, 4])('pushes them when stopped after %i storage writes', async (writeCount) => {
  const device = await createDeviceWithLostWrites();
  device.storage.remainingWriteCount = writeCount;
  await device.runSync();

  await device.restartApp();
  device.storage.remainingWriteCount = Infinity;
  await device.runSync();

  expect(await fetchServerEntryTexts(device.email)).toEqual(EXPECTED_TEXTS);
});
