import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { createJpeg } from '../../../test/images';
import { pauseNextRecognition } from '../../../test/pausedRecognition';
import { createChange, createTombstone, DEVICE_COLLECTIONS } from '../../../test/records';
import { getOutcome } from '../../../test/responses';
import { readAllTables } from '../../../test/testDatabase';
import { useTestServer } from '../../../test/testServer';
import { runMaintenance } from '../../maintenance';

const server = useTestServer();
const PRODUCT_URL = '/products/4006381333931';

async function createUserWithAllData() {
  const user = await server.signIn();
  const photoKey = await user.uploadPhoto(await createJpeg());
  const meal = createChange('entries', { photoKey, analysisRequestId: randomUUID() });
  const records = DEVICE_COLLECTIONS.map((collection) => createChange(collection));
  await user.syncChanges([meal, ...records, createTombstone(createChange('scans'))]);
  await user.callAi('/ai/analyze-meal', { entryId: meal.id }, meal.fields.analysisRequestId);
  await user.put(`${PRODUCT_URL}/submission`, { name: 'Bread', ingredientsText: 'Wheat, salt' });
  await user.post('/receipts', { store: 'app_store', purchaseToken: `dev:${user.id}` });
  return { ...user, photoKey };
}

async function listTablesMentioning({ id, email }) {
  const tables = Object.entries(await readAllTables(server.database));
  return tables
    .filter(([, rows]) => [id, email].some((value) => JSON.stringify(rows).includes(value)))
    .map(([name]) => name);
}

async function listMediaPaths({ id }) {
  const paths = await readdir(server.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.includes(id));
}

it('is tested with a row in every table that references users', async () => {
  const user = await createUserWithAllData();
  const [tables] = await server.database.$client.query(
    `SELECT table_name AS name FROM information_schema.key_column_usage
     WHERE table_schema = DATABASE() AND referenced_table_name = 'users'`,
  );

  const expectedNames = ['users', ...tables.map((table) => table.name)];
  expect(new Set(await listTablesMentioning(user))).toEqual(new Set(expectedNames));
});

it('leaves nothing of the user in any table or in the media directory', async () => {
  const user = await createUserWithAllData();

  expect(getOutcome(await user.delete('/me'))).toBe('204');

  expect(await listTablesMentioning(user)).toEqual([]);
  expect(await listMediaPaths(user)).toEqual([]);
});

it("keeps other users' data", async () => {
  const [user, otherUser] = [await createUserWithAllData(), await createUserWithAllData()];
  const { changes } = await otherUser.syncChanges();

  await user.delete('/me');

  expect((await otherUser.syncChanges()).changes).toEqual(changes);
  expect(getOutcome(await otherUser.get(`/media/${otherUser.photoKey}`))).toBe('200');
});

it("tells the account's other devices that it was deleted", async () => {
  const user = await server.signIn();
  const otherDevice = await server.signIn(user.email);

  await user.delete('/me');

  expect(getOutcome(await otherDevice.get('/me'))).toBe('401 account_deleted');
});

it('creates a new, empty account when the address registers again', async () => {
  const user = await createUserWithAllData();
  await user.delete('/me');

  const newUser = await server.signIn(user.email);

  expect(newUser.id).not.toBe(user.id);
  expect((await newUser.syncChanges()).changes).toEqual([]);
});

it('rejects the write of a request that was already running', async () => {
  const user = await createUserWithAllData();
  const { photoKey } = user;
  const pausedCall = await pauseNextRecognition(() => user.callAi('/ai/pantry', { photoKey }));

  await user.delete('/me');

  expect(getOutcome(await pausedCall.finish())).toBe('401 account_deleted');
  expect(await listTablesMentioning(user)).toEqual([]);
});

it('purges the photos later when the media directory is unavailable', async () => {
  const user = await createUserWithAllData();
  const { mediaStore } = server.dependencies;
  vi.spyOn(mediaStore, 'deleteAllPhotos').mockRejectedValueOnce(new Error('EIO'));
  expect(getOutcome(await user.delete('/me'))).toBe('204');

  await runMaintenance(server.dependencies, server.app.log);

  expect(await listTablesMentioning(user)).toEqual([]);
  expect(await listMediaPaths(user)).toEqual([]);
});
