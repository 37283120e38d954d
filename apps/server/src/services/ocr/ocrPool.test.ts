import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { renderLabelPhoto } from '../../../test/labelImages';
import { OcrTimeoutError, OcrUnavailableError } from './errors';
import { createOcrPool, type OcrLimits } from './ocrPool';

const photo = await renderLabelPhoto('rice flour');

async function startPool(limits: Partial<OcrLimits> = {}) {
  const pool = createOcrPool({ concurrency: 1, ...limits });
  onTestFinished(() => pool.close());
  const [[thread]] = await Promise.all([once(process, 'worker'), pool.warmUp()]);

  async function readWords(image: Buffer) {
    const lines = await pool.runJob(({ recognizeLines }) =>
      recognizeLines(image, { language: 'en', layout: 'block' }),
    );
    return lines.flatMap(({ words }) => words.map(({ text }) => text));
  }
  return { pool, thread, readWords };
}

it('runs queued jobs and refuses those past maxQueueLength', async () => {
  const { readWords } = await startPool({ maxQueueLength: 1 });

  const results = await Promise.allSettled([photo, photo, photo].map(readWords));

  expect(results).toMatchObject([
    { value: ['rice', 'flour'] },
    { value: ['rice', 'flour'] },
    { reason: { code: 'recognition_unavailable' } },
  ]);
});

it('ends the thread of a recognition that exceeds the timeout', async () => {
  const { thread, readWords } = await startPool({ recognitionTimeoutMs: 20 });
  // The thread never receives the job, as if it were stalled.
  vi.spyOn(thread, 'postMessage').mockImplementation(() => undefined);
  const exit = once(thread, 'exit');

  await expect(readWords(photo)).rejects.toThrow(OcrTimeoutError);
  expect(await exit).toEqual([1]);
});

it('replaces a worker that is terminated during a job', async () => {
  const { thread, readWords } = await startPool();
  thread.once('message', () => thread.terminate());

  await expect(readWords(photo)).rejects.toThrow(OcrUnavailableError);
  expect(await readWords(photo)).toEqual(['rice', 'flour']);
});

it('reads the next image after one that cannot be decoded', async () => {
  const { readWords } = await startPool();

  await expect(readWords(Buffer.alloc(100))).rejects.toThrow(OcrUnavailableError);
  expect(await readWords(photo)).toEqual(['rice', 'flour']);
});

it('unloads the least recently used language past one per slot', async () => {
  const { pool } = await startPool();
  const readPhoto = (language) =>
    pool.runJob(({ recognizeLines }) => recognizeLines(photo, { language, layout: 'block' }));
  const [[frenchThread]] = await Promise.all([once(process, 'worker'), readPhoto('fr')]);
  const exit = once(frenchThread, 'exit');

  await readPhoto('de');

  expect(await exit).toEqual([1]);
});

it('starts no worker after it is closed', async () => {
  const { pool, readWords } = await startPool();
  await pool.close();

  await expect(readWords(photo)).rejects.toThrow('The OCR pool is closed');
});
