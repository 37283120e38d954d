import { afterAll, expect, it } from 'vitest';
import { startGooglePlayMock } from '../../../test/googlePlayMock';

const googlePlay = await startGooglePlayMock();
afterAll(() => googlePlay.close());

const verifier = googlePlay.createVerifier();

it('returns the purchase token, account token and expiry', async () => {
  const { purchaseToken, expiresAt } = googlePlay.addPurchase({
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'user-id' },
  });

  expect(await verifier.fetchSubscription(purchaseToken)).toEqual({
    originalTransactionId: purchaseToken,
    accountToken: 'user-id',
    premiumUntil: expiresAt,
  });
});

it('acknowledges a new purchase', async () => {
  const purchase = googlePlay.addPurchase();

  await verifier.fetchSubscription(purchase.purchaseToken);

  expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

it.each([
  ['CANCELED', {}, true],
  ['IN_GRACE_PERIOD', {}, true],
  ['ON_HOLD', {}, false],
  ['PAUSED', {}, false],
  ['EXPIRED', {}, false],
  ['PENDING', { expiresAt: undefined }, false],
])('decides whether state %s gives Premium', async (state, overrides, expectsPremium) => {
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  const { purchaseToken } = googlePlay.addPurchase({ subscriptionState, ...overrides });

  const { premiumUntil } = await verifier.fetchSubscription(purchaseToken);

  expect(premiumUntil > Date.now()).toBe(expectsPremium);
});

it.each([
  ["another app's token", { statusCode: 400 }, 'invalid_receipt'],
  ['a forged token', { statusCode: 404 }, 'invalid_receipt'],
  ['a token that expired long ago', { statusCode: 410 }, 'invalid_receipt'],
  ['a token that is a path', { purchaseToken: '..' }, 'invalid_receipt'],
  ['another product', { productId: 'other.product' }, 'invalid_receipt'],
  ['a test purchase', { testPurchase: {} }, 'invalid_receipt'],
  ['refused credentials', { statusCode: 401 }, 'store_unavailable'],
  ['an outage', { statusCode: 503 }, 'store_unavailable'],
])('rejects %s', async (_name, overrides, code) => {
  const { purchaseToken } = googlePlay.addPurchase(overrides);

  await expect(verifier.fetchSubscription(purchaseToken)).rejects.toMatchObject({ code });
});

it('accepts a test purchase when allowed', async () => {
  const { purchaseToken, expiresAt } = googlePlay.addPurchase({ testPurchase: {} });
  const testVerifier = googlePlay.createVerifier({ acceptsTestPurchases: true });

  expect((await testVerifier.fetchSubscription(purchaseToken)).premiumUntil).toBe(expiresAt);
});

it('reuses its access token', async () => {
  const { purchaseToken } = googlePlay.addPurchase();
  await verifier.fetchSubscription(purchaseToken);
  const tokenCount = googlePlay.accessTokens.length;

  await verifier.fetchSubscription(purchaseToken);

  expect(googlePlay.accessTokens).toHaveLength(tokenCount);
});
