import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { expect, it, onTestFinished } from 'vitest';
import { renderLabelPhoto } from '../../../test/labelImages';
import { createTestApp } from '../../../test/testApp';
import { createOcrPool } from '../../services/ocr/ocrPool';

/** Starts a server whose only OCR slot is occupied until `releaseSlot`, with room for one request. */
async function startBusyServer() {
  const ocrPool = createOcrPool({ concurrency: 1, maxQueueLength: 1 });
  const server = await createTestApp({ ocrPool });
  onTestFinished(() => server.close());
  const [[thread]] = await Promise.all([once(process, 'worker'), ocrPool.warmUp()]);

  const slotController = new AbortController();
  void ocrPool.runJob(() => once(slotController.signal, 'abort'));

  const user = await server.signIn();
  const photoKeys = [await user.uploadPhoto(await renderLabelPhoto('Ingredients: wheat, salt.'))];
  return {
    user,
    thread: thread as Worker,
    releaseSlot: () => slotController.abort(),
    requestReading: () => user.callAi('/ai/read-label', { photoKeys }),
  };
}

it('refuses a request past the queue limit with 503 and Retry-After', async () => {
  const { requestReading, releaseSlot } = await startBusyServer();
  const requests = [requestReading(), requestReading()];

  const refusal = await Promise.race(requests);
  releaseSlot();
  await Promise.all(requests);

  expect(refusal).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
  expect(refusal.json().code).toBe('recognition_unavailable');
});

it('answers other routes and the queued request when the queue is full and the worker ends', async () => {
  const { user, thread, requestReading, releaseSlot } = await startBusyServer();
  const requests = [requestReading(), requestReading()];
  await Promise.race(requests);
  await thread.terminate();

  const otherResponses = [await user.get('/health'), await user.get('/me')];
  releaseSlot();
  const readings = await Promise.all(requests);

  expect(otherResponses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  expect(readings.map((response) => response.json().outcome)).toContain('contains');
});
