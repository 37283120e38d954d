import { dropResponse, respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import { createPhotoUri } from '../../../test/runtime/fakes/FakePhotoFiles';
import { createSignedInDevice, type TestDevice } from '../../../test/runtime/TestDevice';
import { fetchLabelJpeg } from '../../../test/server';
import { createRequestRetrier } from '../../api/retry';
import { PANTRY_DRAFT, recognizeDraftPhoto, setDraftPhoto } from './pantryDraft';

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
});

async function recognizeNewPhoto() {
  const retryRequest = createRequestRetrier(1, new AbortController().signal);
  const session = { ...device.session, retryRequest };
  const photoKey = await session.photos.addPhoto(createPhotoUri(await fetchLabelJpeg('Rice')));
  await setDraftPhoto(session, photoKey);
  await recognizeDraftPhoto(session, photoKey);
}

it('retries after a timeout without using a second AI call', async () => {
  const { session, network } = device;
  network.handleNextRequest('/ai/pantry', dropResponse);

  await recognizeNewPhoto();
  await session.refreshAccount();

  expect(session.values.getValue(PANTRY_DRAFT).recognizedCount).toBe(3);
  expect(session.account.state.getState().remainingCallCount).toBe(9);
});

it.each([
  [503, 'recognition_unavailable', 4],
  [402, 'ai_quota_exceeded', 1],
])(
  'rejects with status %i and code "%s" after %i requests',
  async (status, code, expectedCount) => {
    device.network.handlerByUrl.set('/ai/pantry', respondWithError(status, code));

    await expect(recognizeNewPhoto()).rejects.toMatchObject({ code });

    expect(device.network.countRequests('/ai/pantry')).toBe(expectedCount);
  },
);
