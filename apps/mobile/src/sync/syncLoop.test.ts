import { delay } from 'es-toolkit';
import { createSyncLoop } from './syncLoop';

function createTestLoop(runSteps: () => Promise<void>) {
  const abortController = new AbortController();
  const loop = createSyncLoop({
    runSteps,
    onError: jest.fn(),
    initialRetryDelayMs: 1000,
    signal: abortController.signal,
  });
  return { loop, abortController };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('combines the requests made during a run into one further run', async () => {
  const runSteps = jest.fn(() => delay(100));
  const { loop } = createTestLoop(runSteps);
  void loop.requestRun();
  await jest.advanceTimersByTimeAsync(50);

  void loop.requestRun();
  void loop.requestRun();
  await jest.runAllTimersAsync();

  expect(runSteps).toHaveBeenCalledTimes(2);
});

it('doubles the retry delay up to 32 times the initial delay', async () => {
  const startTimes: number[] = [];
  const { loop } = createTestLoop(async () => {
    startTimes.push(Date.now() / 1000);
    throw new Error('Failed run');
  });

  void loop.requestRun();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(startTimes).toEqual([0, 1, 3, 7, 15, 31, 63, 95]);
});

it('clears the error after a successful retry', async () => {
  const { loop } = createTestLoop(jest.fn().mockRejectedValueOnce(new Error('Failed run')));

  await loop.requestRun();
  await jest.runAllTimersAsync();

  expect(loop.state.getState()).toEqual({ isRunning: false, error: null });
});

it('does not retry after it is aborted', async () => {
  const runSteps = jest.fn().mockRejectedValue(new Error('Failed run'));
  const { loop, abortController } = createTestLoop(runSteps);
  await loop.requestRun();

  abortController.abort();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(runSteps).toHaveBeenCalledTimes(1);
});
