import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { observeClassifierProcesses } from '../../../test/classifierProcesses';
import { createJpeg } from '../../../test/images';
import { createClassifierPool } from './classifierPool';

const UNAVAILABLE_ERROR = { code: 'recognition_unavailable', statusCode: 503 };
const request = { jpeg: await createJpeg(), scene: 'meal' };
const getClassifierProcess = observeClassifierProcesses();

function createPool(limits) {
  const pool = createClassifierPool(limits);
  onTestFinished(pool.close);
  return pool;
}

it('refuses a photo beyond maxQueueLength and completes the admitted ones', async () => {
  const pool = createPool({ maxQueueLength: 1 });
  const admittedResults = [
    pool.runTask('classifyPhoto', request),
    pool.runTask('classifyPhoto', request),
  ];

  await expect(pool.runTask('classifyPhoto', request)).rejects.toMatchObject(UNAVAILABLE_ERROR);
  expect(await Promise.all(admittedResults)).toEqual([[], []]);
});

it('kills a process that exceeds timeoutMs', async () => {
  const pool = createPool({ timeoutMs: 100 });

  await expect(pool.runTask('classifyPhoto', request)).rejects.toMatchObject(UNAVAILABLE_ERROR);
  expect(getClassifierProcess().signalCode).toBe('SIGKILL');
});

it('fails only the photo in progress when the process crashes', async () => {
  const pool = createPool();
  await pool.runTask('classifyPhoto', request);
  process.kill(getClassifierProcess().pid, 'SIGSTOP');
  const interruptedResult = pool.runTask('classifyPhoto', request);
  const queuedResult = pool.runTask('classifyPhoto', request);

  setTimeout(() => getClassifierProcess().kill('SIGKILL'));

  await expect(interruptedResult).rejects.toMatchObject(UNAVAILABLE_ERROR);
  expect(await queuedResult).toEqual([]);
});

it('replaces a process that crashed while idle', async () => {
  const pool = createPool();
  await pool.runTask('classifyPhoto', request);

  process.kill(getClassifierProcess().pid, 'SIGKILL');
  await once(getClassifierProcess(), 'exit');

  expect(await pool.runTask('classifyPhoto', request)).toEqual([]);
});

it.each(['SIGINT', 'SIGTERM'])('completes the photo in progress after %s', async (signal) => {
  const pool = createPool();
  await pool.runTask('classifyPhoto', request);
  const result = pool.runTask('classifyPhoto', request);

  process.kill(getClassifierProcess().pid, signal);

  expect(await result).toEqual([]);
});

it('lets the process exit when the channel to its parent closes', async () => {
  await createPool().runTask('classifyPhoto', request);

  getClassifierProcess().disconnect();

  expect(await once(getClassifierProcess(), 'exit')).toEqual([0, null]);
});
