import { PROFILE_ID } from '@platesift/domain/records';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { createProfileFields } from '../profileFields';
import { dropResponse, respondWithError } from './fakes/FakeNetwork';
import { createSignedInDevice, fetchServerEntryTexts, TestDevice } from './TestDevice';

async function createDevicesWithEntry() {
  const first = await createSignedInDevice();
  const entryId = await first.createEntry('original');
  await first.runSync();
  return { first, second: await createSignedInDevice(first.email), entryId };
}

function createSavedRecipe(device: TestDevice, title: string) {
  return device.session.records.createRecord('recipes', {
    title,
    servings: 2,
    minutes: null,
    ingredients: [],
    steps: [],
    glutenNote: '',
    notes: '',
    templateId: null,
    sourcePhotoKey: null,
    photoKey: null,
    saved: true,
    createdAt: Date.now(),
  });
}

async function createDeviceWithRejectedRecipe() {
  const device = await createSignedInDevice();
  const savedIds = await Promise.all(
    range(5).map((index) => createSavedRecipe(device, `Recipe ${index}`)),
  );
  await device.runSync();
  const rejectedId = await createSavedRecipe(device, 'Sixth recipe');
  await device.runSync();
  return { device, savedIds, rejectedId };
}

it('pushes an offline entry after a restart', async () => {
  const device = await createSignedInDevice();
  device.network.setConnected(false);
  await device.createEntry('tea');

  await device.restartApp();
  device.network.setConnected(true);
  await device.runSync();

  expect(await fetchServerEntryTexts(device.email)).toEqual(['tea']);
});

it('creates no duplicate when a response is lost', async () => {
  const device = await createSignedInDevice();
  device.network.handleNextRequest('/sync', dropResponse);

  await device.createEntry('tea');
  await device.runSync();
  await device.runSync();

  expect(await fetchServerEntryTexts(device.email)).toEqual(['tea']);
});

it('keeps an entry dirty when the server fails', async () => {
  const device = await createSignedInDevice();
  device.network.handlerByUrl.set('/sync', respondWithError(503, 'database_unavailable'));

  const entryId = await device.createEntry('tea');
  await device.runSync();

  expect(device.getEntry(entryId)?.dirty).toBe(true);
});

it('keeps an entry dirty when a captive portal answers', async () => {
  const device = await createSignedInDevice();
  device.network.handlerByUrl.set('/sync', async () => ({ status: 200, data: '<html></html>' }));

  const entryId = await device.createEntry('tea');
  await device.runSync();

  expect(device.getEntry(entryId)?.dirty).toBe(true);
});

it('pushes an edit that was made while its earlier version was in flight', async () => {
  const { first, entryId } = await createDevicesWithEntry();
  first.network.handleNextRequest('/sync', async (forwardRequest) => {
    await first.updateEntry(entryId, { text: 'second edit' });
    return forwardRequest();
  });

  await first.updateEntry(entryId, { text: 'first edit' });
  await first.runSync();
  await first.runSync();

  expect(await fetchServerEntryTexts(first.email)).toEqual(['second edit']);
});

it('keeps a later edit from a device whose clock moved backwards', async () => {
  const { second, entryId } = await createDevicesWithEntry();
  second.services.clock.skewMs = -millisecondsInDay;

  await second.updateEntry(entryId, { text: 'later edit' });
  await second.runSync();

  expect(await fetchServerEntryTexts(second.email)).toEqual(['later edit']);
});

it('corrects updatedAt by the offset from the server clock', async () => {
  const device = await createSignedInDevice();
  device.services.clock.skewMs = 100 * millisecondsInDay;
  await device.runSync();

  const entryId = await device.createEntry('tea');

  expect(device.getEntry(entryId)?.updatedAt).toBeLessThan(Date.now() + millisecondsInDay);
});

it('lets a deletion supersede a later edit', async () => {
  const { first, second, entryId } = await createDevicesWithEntry();
  await first.deleteEntry(entryId);
  await first.runSync();

  await second.updateEntry(entryId, { text: 'later edit' });
  await second.runSync();

  expect(second.listEntryTexts()).toEqual([]);
});

it('syncs more entries than one request holds', async () => {
  const device = await createSignedInDevice();
  device.network.setConnected(false);
  for (const index of range(1100)) await device.createEntry(`entry ${index}`);

  device.network.setConnected(true);
  await device.runSync();

  expect(await fetchServerEntryTexts(device.email)).toHaveLength(1100);
});

it('keeps a rejected record on the device with its error code', async () => {
  const { device, rejectedId } = await createDeviceWithRejectedRecipe();

  expect(device.recordState.recipes.records.get(rejectedId)).toMatchObject({
    dirty: true,
    syncErrorCode: 'recipe_limit_reached',
  });
});

it('syncs other records in the batch of a rejected one', async () => {
  const { device } = await createDeviceWithRejectedRecipe();

  await device.createEntry('tea');
  await device.runSync();

  expect(await fetchServerEntryTexts(device.email)).toEqual(['tea']);
});

it('pushes a rejected record once the server accepts it', async () => {
  const { device, savedIds } = await createDeviceWithRejectedRecipe();

  await device.session.records.deleteRecords('recipes', savedIds.slice(0, 1));
  await device.runSync();

  expect(device.session.countUnsyncedItems()).toBe(0);
});

it('gives a new device the profile before its first sync', async () => {
  const first = await createSignedInDevice();
  await first.session.records.createRecord(
    'profiles',
    createProfileFields({ dietType: 'reducing' }),
    PROFILE_ID,
  );
  await first.runSync();
  const second = new TestDevice(first.email);
  second.network.handlerByUrl.set('/sync', respondWithError(503, 'database_unavailable'));

  await second.signIn();

  expect(second.recordState.profiles.records.get(PROFILE_ID)?.dietType).toBe('reducing');
});
