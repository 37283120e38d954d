import { millisecondsInDay } from 'date-fns/constants';
import { expect, it, vi } from 'vitest';
import { createJpeg } from '../test/images';
import { createChange, createTombstone } from '../test/records';
import { getOutcome } from '../test/responses';
import { readAllTables } from '../test/testDatabase';
import { advanceClock, useTestServer } from '../test/testServer';
import { runWithNamedLock } from './database/namedLock';
import { runMaintenance } from './maintenance';

const server = useTestServer();

async function runAfterDays(dayCount) {
  advanceClock(dayCount * millisecondsInDay);
  await runMaintenance(server.dependencies, server.app.log);
}

async function createUserWithPhoto() {
  const user = await server.signIn();
  const photoKey = await user.uploadPhoto(await createJpeg());
  const hasPhoto = async () => (await user.get(`/media/${photoKey}`)).statusCode === 200;
  return { user, photoKey, hasPhoto };
}

it.each([
  [6, true],
  [7, false],
])('after %i days, keeps a photo that was never referenced: %s', async (dayCount, expected) => {
  const { hasPhoto } = await createUserWithPhoto();

  await runAfterDays(dayCount);

  expect(await hasPhoto()).toBe(expected);
});

it.each([
  ['an entry', (photoKey) => createChange('entries', { photoKey })],
  ['a scan', (photoKey) => createChange('scans', { labelPhotoKeys: [photoKey] })],
  ['a recipe', (photoKey) => createChange('recipes', { photoKey })],
  ["a recipe's pantry", (photoKey) => createChange('recipes', { sourcePhotoKey: photoKey })],
])('keeps the photo of %s', async (_name, createReference) => {
  const { user, photoKey, hasPhoto } = await createUserWithPhoto();
  await user.syncChanges([createReference(photoKey)]);

  await runAfterDays(20);

  expect(await hasPhoto()).toBe(true);
});

it("counts a photo's 7 days from its last reference", async () => {
  const { user, photoKey, hasPhoto } = await createUserWithPhoto();
  const entry = createChange('entries', { photoKey });
  await user.syncChanges([entry]);
  await runAfterDays(10);
  await user.syncChanges([createTombstone(entry)]);

  await runAfterDays(6);
  expect(await hasPhoto()).toBe(true);
  await runAfterDays(1);
  expect(await hasPhoto()).toBe(false);
});

it('does nothing while another instance holds the lock', async () => {
  const { hasPhoto } = await createUserWithPhoto();
  const lock = { name: 'maintenance', timeoutSeconds: 0 };

  await runWithNamedLock(server.database, lock, () => runAfterDays(7));

  expect(await hasPhoto()).toBe(true);
});

it('deletes a photo at the next run after its deletion failed', async () => {
  const { hasPhoto } = await createUserWithPhoto();
  const { mediaStore } = server.dependencies;
  const deletePhoto = vi.spyOn(mediaStore, 'deletePhoto').mockRejectedValue(new Error('EIO'));
  await runAfterDays(7);
  deletePhoto.mockRestore();

  await runAfterDays(0);

  expect(await hasPhoto()).toBe(false);
});

it('purges expired codes, counters, tokens and AI results', async () => {
  const { user, photoKey } = await createUserWithPhoto();
  await user.callAi('/ai/pantry', { photoKey });
  await user.post('/auth/email', { email: user.email });

  await runAfterDays(30);

  expect(await readAllTables(server.database)).toMatchObject({
    sign_in_codes: [],
    sign_in_counters: [],
    sessions: [],
    ai_operations: [],
  });
});

it.each([
  [300, '401 account_deleted'],
  [400, '401 unauthorized'],
])("answers a deleted account's token after %i days with %s", async (dayCount, expected) => {
  const user = await server.signIn();
  await user.delete('/me');

  await runAfterDays(dayCount);

  expect(getOutcome(await user.get('/me'))).toBe(expected);
});
