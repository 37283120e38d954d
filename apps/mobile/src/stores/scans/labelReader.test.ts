import { ApiError } from '../../api/ApiError';
import type { Session } from '../../runtime/session';
import { readLabelPhotos } from './labelReader';

/** A session with one call left, whose uploads never finish. */
const STALLED_SESSION = {
  clock: { getNowMs: () => 0 },
  account: { state: { getState: () => ({ tier: 'free', remainingCallCount: 1 }) } },
  photos: {
    getLocalUri: (photoKey: string) => photoKey,
    uploadPhoto: (_: string, signal: AbortSignal) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new ApiError('canceled')));
      }),
  },
} as unknown as Session;

/** The fake recognizer returns each photo's key as its text. */
function readStalledPhotos(photoKeys: string[]) {
  return readLabelPhotos(
    STALLED_SESSION,
    { scanId: 'scan', photoKeys, barcode: null },
    {
      textRecognizer: { recognizeText: async (uri) => uri },
      signal: new AbortController().signal,
      onStageChange: jest.fn(),
    },
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads a photo on the device after its upload stalls for 20 seconds', async () => {
  const reading = readStalledPhotos(['Wheat, salt']);

  jest.advanceTimersByTime(20_000);

  expect(await reading).toMatchObject({
    ingredientsText: 'Wheat, salt',
    incompleteCause: 'device_ocr',
  });
});

it('ends the text of each photo as a sentence before the next photo', async () => {
  const reading = readStalledPhotos(['Rice. Free from', 'wheat flour.', 'Keep dry']);

  jest.runOnlyPendingTimers();

  expect((await reading).ingredientsText).toBe('Rice. Free from.\n\nwheat flour.\n\nKeep dry');
});
