import { randomUUID } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it, vi } from 'vitest';
import { grantPremium, setUsedCallCount } from '../../../test/accountState';
import { fakeFoodPhotoRecognizer, RECOGNIZED_FOODS } from '../../../test/fakeFoodPhotoRecognizer';
import { createJpeg } from '../../../test/images';
import { pauseNextRecognition } from '../../../test/pausedRecognition';
import { countParallelOutcomes, getOutcome } from '../../../test/responses';
import { advanceClock, createSecondInstance, useTestServer } from '../../../test/testServer';
import { createClient } from '../../../test/testUser';
import { ApiError } from '../../http/ApiError';
import { runMaintenance } from '../../maintenance';

const server = useTestServer();
const LAST_MINUTE_OF_MONTH = Date.UTC(2030, 11, 31, 23, 59);
const unavailableError = new ApiError('recognition_unavailable', 'The queue is full');

const spyOnRecognizer = () => vi.spyOn(fakeFoodPhotoRecognizer, 'recognizeFoods');

async function createCaller(usedCallCount = 0) {
  const user = await server.signIn();
  const photoKey = await user.uploadPhoto(await createJpeg());
  await setUsedCallCount(server.database, user.id, usedCallCount);
  return {
    user,
    callPantry: (key = randomUUID(), client = user) =>
      client.callAi('/ai/pantry', { photoKey }, key),
    readRemainingCount: async () => (await user.readUser()).remainingCallCount,
  };
}

describe('quota', () => {
  it('admits 10 calls of a free user', async () => {
    const { callPantry } = await createCaller();

    const outcomes = await countParallelOutcomes(11, () => callPantry());

    expect(outcomes).toEqual({ '200': 10, '402 ai_quota_exceeded': 1 });
  });

  it('admits one of 20 parallel requests across two instances when one call is left', async () => {
    const { user, callPantry } = await createCaller(9);
    const clients = [user, createClient(await createSecondInstance(server), user.token)];

    const outcomes = await countParallelOutcomes(20, (index) =>
      callPantry(randomUUID(), clients[index % 2]),
    );

    expect(outcomes).toEqual({ '200': 1, '402 ai_quota_exceeded': 19 });
  });

  it('admits a refused request after a purchase', async () => {
    const { user, callPantry } = await createCaller(10);
    const key = randomUUID();
    await callPantry(key);

    await grantPremium(server.database, user.id);

    expect((await callPantry(key)).json()).toEqual({ ingredients: RECOGNIZED_FOODS });
  });

  it('resets at the start of the next UTC month', async () => {
    vi.setSystemTime(LAST_MINUTE_OF_MONTH);
    const { user, readRemainingCount } = await createCaller(10);
    expect((await user.readUser()).quotaResetsAt).toBe(Date.UTC(2031, 0));

    advanceClock(millisecondsInMinute);

    expect(await readRemainingCount()).toBe(10);
  });

  it('charges nothing for a photo without ingredients', async () => {
    const { callPantry, readRemainingCount } = await createCaller();
    spyOnRecognizer().mockResolvedValue([]);

    expect((await callPantry()).json()).toEqual({ ingredients: [] });
    expect(await readRemainingCount()).toBe(10);
  });

  it.each([
    ['503 recognition_unavailable', unavailableError],
    ['500 internal_error', new TypeError('Unexpected')],
  ])('charges nothing for %s', async (expected, error) => {
    const { callPantry, readRemainingCount } = await createCaller(4);
    spyOnRecognizer().mockRejectedValue(error);

    expect(getOutcome(await callPantry())).toBe(expected);
    expect(await readRemainingCount()).toBe(6);
  });

  it('refunds to the month of the reservation', async () => {
    vi.setSystemTime(LAST_MINUTE_OF_MONTH);
    const { callPantry, readRemainingCount } = await createCaller();
    const pausedCall = await pauseNextRecognition(callPantry);
    advanceClock(millisecondsInMinute);
    await callPantry();

    await pausedCall.fail(unavailableError);

    expect(await readRemainingCount()).toBe(9);
  });

  it('refunds an expired reservation once', async () => {
    const { callPantry, readRemainingCount } = await createCaller(4);
    const pausedCall = await pauseNextRecognition(callPantry);

    advanceClock(5 * millisecondsInMinute);
    await runMaintenance(server.dependencies, server.app.log);
    expect(await readRemainingCount()).toBe(6);
    await pausedCall.fail(unavailableError);
    expect(await readRemainingCount()).toBe(6);
  });
});

describe('idempotency', () => {
  const key = randomUUID();

  it('answers a retry of the last free call from the stored result', async () => {
    const { callPantry } = await createCaller(9);
    const recognizeFoods = spyOnRecognizer();
    await callPantry(key);

    expect((await callPantry(key)).json()).toEqual({ ingredients: RECOGNIZED_FOODS });
    expect(recognizeFoods).toHaveBeenCalledOnce();
  });

  it('runs a failed request again', async () => {
    const { callPantry } = await createCaller(9);
    spyOnRecognizer().mockRejectedValueOnce(unavailableError);
    await callPantry(key);

    expect(getOutcome(await callPantry(key))).toBe('200');
  });

  it('asks a retry to wait while the first request runs', async () => {
    const { callPantry } = await createCaller();
    const pausedCall = await pauseNextRecognition(() => callPantry(key));

    const response = await callPantry(key);
    await pausedCall.finish();

    expect(getOutcome(response)).toBe('409 operation_in_progress');
    expect(response.headers['retry-after']).toBe('2');
  });

  it('lets a retry replace an expired reservation, for one charge in total', async () => {
    const { callPantry, readRemainingCount } = await createCaller(9);
    const pausedCall = await pauseNextRecognition(() => callPantry(key));

    advanceClock(5 * millisecondsInMinute);
    const response = await callPantry(key);
    await pausedCall.fail(unavailableError);

    expect(getOutcome(response)).toBe('200');
    expect(await readRemainingCount()).toBe(0);
  });

  it('refuses a key that was used for another input', async () => {
    const { user, callPantry } = await createCaller();
    await callPantry(key);

    const response = await user.callAi('/ai/pantry', { photoKey: randomUUID() }, key);

    expect(getOutcome(response)).toBe('409 idempotency_conflict');
  });

  it('names a missing key', async () => {
    const user = await server.signIn();

    const response = await user.post('/ai/pantry', { photoKey: randomUUID() });

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('idempotency-key'),
    });
  });
});
