import { afterAll, expect, it } from 'vitest';
import { startAppStoreMock } from '../../../test/appStoreMock';

const appStore = await startAppStoreMock();
afterAll(() => appStore.close());

const verifier = appStore.createVerifier();
const sandboxVerifier = appStore.createVerifier({ acceptsTestPurchases: true });

it('returns the original transaction, lowercase account token and expiry', async () => {
  const { originalTransactionId, expiresDate } = appStore.addSubscription({
    appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
  });

  expect(await verifier.fetchSubscription(originalTransactionId)).toEqual({
    originalTransactionId,
    accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
    premiumUntil: expiresDate,
  });
});

it.each([
  ['expired', { status: 2 }, 2000],
  ['in billing retry', { status: 3, gracePeriodExpiresDate: 3000 }, 2000],
  ['in its grace period', { status: 4, gracePeriodExpiresDate: 3000 }, 3000],
  ['refunded', { status: 5, revocationDate: 1000 }, 1000],
])('computes the end of a subscription that is %s', async (_name, state, expectedEnd) => {
  const { originalTransactionId } = appStore.addSubscription({ expiresDate: 2000, ...state });

  const subscription = await verifier.fetchSubscription(originalTransactionId);

  expect(subscription.premiumUntil).toBe(expectedEnd);
});

it.each([
  ['another app', { bundleId: 'test.other' }],
  ['another product', { productId: 'other.product' }],
  ['the sandbox', { environment: 'Sandbox' }],
])('rejects a purchase from %s', async (_name, overrides) => {
  const { originalTransactionId } = appStore.addSubscription(overrides);

  await expect(verifier.fetchSubscription(originalTransactionId)).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

it.each(['1', '../../other?path'])('rejects the forged transaction id %s', async (id) => {
  await expect(sandboxVerifier.fetchSubscription(id)).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

it.each([401, 404])('asks the sandbox when allowed and production answers %i', async (status) => {
  const { originalTransactionId } = appStore.addSubscription({ environment: 'Sandbox' });
  appStore.failInProduction(originalTransactionId, status);

  const subscription = await sandboxVerifier.fetchSubscription(originalTransactionId);

  expect(subscription.originalTransactionId).toBe(originalTransactionId);
});

it.each([
  [401, 'Unauthenticated'],
  [404, { errorCode: 4040006 }],
  [429, { errorCode: 4290000 }],
  [500, { errorCode: 5000000 }],
  [200, '<html>'],
])('treats %i %j as an outage, not an invalid receipt', async (status, body) => {
  const { originalTransactionId } = appStore.addSubscription();
  appStore.failInProduction(originalTransactionId, status, body);

  await expect(sandboxVerifier.fetchSubscription(originalTransactionId)).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});
