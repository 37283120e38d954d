import { z } from 'zod';
import { fetchLabelJpeg } from '../server';
import { respondWithError } from './fakes/FakeNetwork';
import { createPhotoUri } from './fakes/FakePhotoFiles';
import { createSignedInDevice, fetchServerEntryTexts, type TestDevice } from './TestDevice';

let photoUri: string;

beforeAll(async () => {
  photoUri = createPhotoUri(await fetchLabelJpeg('Rice'));
});

async function createDeviceWithPhoto(uri = photoUri) {
  const device = await createSignedInDevice();
  return { device, photoKey: await device.session.photos.addPhoto(uri) };
}

function isPhotoOnServer(device: TestDevice, photoKey: string) {
  return device.session.api.sendRequest({ url: `/media/${photoKey}` }, z.unknown()).then(
    () => true,
    () => false,
  );
}

function listPendingKeys(device: TestDevice) {
  return device.session.photos.state.getState().pendingKeys;
}

it('uploads a photo taken offline after a restart', async () => {
  const { device, photoKey } = await createDeviceWithPhoto();
  device.network.setConnected(false);
  await device.createEntry('lunch', { photoKey });

  await device.restartApp();
  device.network.setConnected(true);
  await device.runSync();

  expect(await isPhotoOnServer(device, photoKey)).toBe(true);
});

it('does not upload a photo that no record references', async () => {
  const { device, photoKey } = await createDeviceWithPhoto();

  await device.runSync();

  expect(await isPhotoOnServer(device, photoKey)).toBe(false);
});

it('keeps a photo pending while the server rejects its record', async () => {
  const { device, photoKey } = await createDeviceWithPhoto();
  device.network.handlerByUrl.set('/sync', async () => {
    const results = [{ status: 'rejected', code: 'storage_limit_reached', message: '' }];
    const data = { results, changes: [], cursor: 0, hasMore: false, serverTime: Date.now() };
    return { status: 200, data };
  });

  await device.createEntry('lunch', { photoKey });
  await device.runSync();

  expect(listPendingKeys(device)).toEqual([photoKey]);
});

it('syncs an entry whose photo fails to upload', async () => {
  const { device, photoKey } = await createDeviceWithPhoto();
  device.network.handlerByUrl.set('/media', respondWithError(503, 'media_unavailable'));

  await device.createEntry('lunch', { photoKey });
  await device.runSync();

  expect(await fetchServerEntryTexts(device.email)).toEqual(['lunch']);
});

it('keeps a photo pending after a failed upload', async () => {
  const { device, photoKey } = await createDeviceWithPhoto();
  device.network.handlerByUrl.set('/media', respondWithError(503, 'media_unavailable'));

  await device.createEntry('lunch', { photoKey });
  await device.runSync();

  expect(listPendingKeys(device)).toEqual([photoKey]);
});

it('stops uploading a file that the server cannot decode', async () => {
  const { device, photoKey } = await createDeviceWithPhoto(
    createPhotoUri(new Uint8Array([1, 2, 3])),
  );

  await device.createEntry('lunch', { photoKey });
  await device.runSync();

  expect(listPendingKeys(device)).toEqual([]);
});

it('analyzes a meal whose photo file is missing', async () => {
  const { device, photoKey } = await createDeviceWithPhoto();
  await device.services
    .openPhotoFiles(device.session.account.state.getState().id)
    .deleteAllPhotos();

  const entryId = await device.createMeal('pasta', { photoKey });
  await device.runSync();

  expect(device.getAnalysisState(entryId)).toBe('done');
});

it('releases an unreferenced photo at launch', async () => {
  const { device } = await createDeviceWithPhoto();

  await device.restartApp();

  expect(listPendingKeys(device)).toEqual([]);
});

it('keeps the photo of a draft at launch', async () => {
  const { device, photoKey } = await createDeviceWithPhoto();
  await device.session.values.setValue(
    { key: 'draft', schema: z.unknown(), defaultValue: null },
    { photoKey },
  );

  await device.restartApp();

  expect(listPendingKeys(device)).toEqual([photoKey]);
});
