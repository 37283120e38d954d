import { createAnalysisRequest } from '../../src/stores/analysisState';
import { setUsedCallCount } from '../server';
import { dropResponse, respondWithError } from './fakes/FakeNetwork';
import { createSignedInDevice, type TestDevice } from './TestDevice';

const ANALYSIS_URL = '/ai/analyze-meal';

async function runSyncs(device: TestDevice, runCount: number) {
  for (let index = 0; index < runCount; index += 1) await device.runSync();
}

it('stores the analysis of a meal', async () => {
  const device = await createSignedInDevice();

  const entryId = await device.createMeal('pasta with pesto');
  await device.runSync();

  expect(device.getAnalysis(entryId)?.glutenRisk).toBe('high');
});

it('does not change the version of the analyzed entry', async () => {
  const device = await createSignedInDevice();
  const entryId = await device.createMeal('pasta');
  const { updatedAt, mutationId } = device.getEntry(entryId)!;

  await runSyncs(device, 2);

  expect(device.getEntry(entryId)).toMatchObject({ updatedAt, mutationId, dirty: false });
});

it('fails after the first attempt and 3 retries', async () => {
  const device = await createSignedInDevice();
  device.network.handlerByUrl.set(ANALYSIS_URL, respondWithError(500, 'internal_error'));

  const entryId = await device.createMeal('pasta');
  await runSyncs(device, 6);

  expect(device.network.countRequests(ANALYSIS_URL)).toBe(4);
  expect(device.getAnalysisState(entryId)).toBe('failed');
});

it('uses no retry when the connection drops before the analysis request', async () => {
  const device = await createSignedInDevice();
  device.network.handleNextRequest('/sync', (forwardRequest) =>
    forwardRequest().finally(() => device.network.setConnected(false)),
  );

  const entryId = await device.createMeal('pasta');
  await runSyncs(device, 6);

  expect(device.getEntry(entryId)?.analysisJob).toMatchObject({
    state: 'pending',
    failureCount: 0,
  });
});

it('resumes a pending analysis after a restart', async () => {
  const device = await createSignedInDevice();
  device.network.setConnected(false);
  const entryId = await device.createMeal('pasta');

  await device.restartApp();
  device.network.setConnected(true);
  await device.runSync();

  expect(device.getAnalysisState(entryId)).toBe('done');
});

it('costs one call when a response is lost', async () => {
  const device = await createSignedInDevice();
  device.network.handleNextRequest(ANALYSIS_URL, dropResponse);

  await device.createMeal('pasta');
  await runSyncs(device, 2);
  await device.session.refreshAccount();

  expect(device.session.account.state.getState().remainingCallCount).toBe(9);
});

it('leaves the entry without analysis after a 402, and does not retry', async () => {
  const device = await createSignedInDevice();
  await setUsedCallCount(device.email, 10);

  const entryId = await device.createMeal('pasta');
  await runSyncs(device, 3);

  expect(device.network.countRequests(ANALYSIS_URL)).toBe(1);
  expect(device.getAnalysisState(entryId)).toBe('none');
});

it('does not apply a late result to a newer edit', async () => {
  const device = await createSignedInDevice();
  device.network.setConnected(false);
  const entryId = await device.createMeal('rice');
  device.network.handleNextRequest(ANALYSIS_URL, async (forwardRequest) => {
    const response = await forwardRequest();
    device.network.setConnected(false);
    await device.updateEntry(entryId, {
      text: 'pasta',
      ...createAnalysisRequest(device.session.createId()),
    });
    return response;
  });

  device.network.setConnected(true);
  await runSyncs(device, 2);

  expect(device.getEntry(entryId)?.text).toBe('pasta');
  expect(device.getAnalysisState(entryId)).toBe('pending');
});

it('removes the analysis of an entry that another device deleted', async () => {
  const first = await createSignedInDevice();
  const entryId = await first.createMeal('pasta');
  await first.runSync();
  const second = await createSignedInDevice(first.email);

  await second.deleteEntry(entryId);
  await second.runSync();
  await first.runSync();

  expect(first.getAnalysis(entryId)).toBeUndefined();
});
