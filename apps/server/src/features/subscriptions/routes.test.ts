import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { createAppStoreNotification, startAppStoreMock } from '../../../test/appStoreMock';
import { createGooglePlayNotification, startGooglePlayMock } from '../../../test/googlePlayMock';
import { countParallelOutcomes, getOutcome } from '../../../test/responses';
import { advanceClock, createSecondInstance, useTestServer } from '../../../test/testServer';
import { createClient } from '../../../test/testUser';
import { runMaintenance } from '../../maintenance';

const appStore = await startAppStoreMock();
const googlePlay = await startGooglePlayMock();
afterAll(() => Promise.all([appStore.close(), googlePlay.close()]));

const server = useTestServer({
  receiptVerifiers: {
    app_store: appStore.createVerifier(),
    google_play: googlePlay.createVerifier(),
  },
});

const sendReceipt = (user, { originalTransactionId }) =>
  user.post('/receipts', { store: 'app_store', purchaseToken: originalTransactionId });
const sendNotification = (storePath, payload) =>
  server.app.inject({ method: 'POST', url: `/notifications/${storePath}`, payload });

async function createSubscriber(overrides = {}) {
  const user = await server.signIn();
  const subscription = appStore.addSubscription({ appAccountToken: user.id, ...overrides });
  await sendReceipt(user, subscription);
  return { user, subscription };
}

describe('POST /receipts', () => {
  it("grants Premium until the store's expiry, however often it is sent", async () => {
    const { user, subscription } = await createSubscriber();

    expect((await sendReceipt(user, subscription)).json()).toMatchObject({
      tier: 'premium',
      premiumUntil: subscription.expiresDate,
      remainingCallCount: null,
    });
  });

  it('grants nothing to other accounts', async () => {
    await createSubscriber();
    const otherUser = await server.signIn();

    expect(await otherUser.readUser()).toMatchObject({ tier: 'free', premiumUntil: null });
  });

  it('returns to the free tier at the expiry', async () => {
    const { user } = await createSubscriber({ expiresDate: Date.now() + millisecondsInHour });

    advanceClock(millisecondsInHour);

    expect(await user.readUser()).toMatchObject({ tier: 'free', remainingCallCount: 10 });
  });

  it('refuses a forged receipt', async () => {
    const response = await sendReceipt(await server.signIn(), { originalTransactionId: '1' });

    expect(getOutcome(response)).toBe('400 invalid_receipt');
  });

  it("refuses another account's purchase, even before that account sends it", async () => {
    const subscription = appStore.addSubscription({ appAccountToken: (await server.signIn()).id });

    const response = await sendReceipt(await server.signIn(), subscription);

    expect(getOutcome(response)).toBe('409 receipt_in_use');
  });

  it('grants a purchase without an account token to one of ten parallel senders', async () => {
    const subscription = appStore.addSubscription();
    const users = await Promise.all(range(10).map(() => server.signIn()));

    const outcomes = await countParallelOutcomes(10, (index) =>
      sendReceipt(users[index], subscription),
    );

    expect(outcomes).toEqual({ '200': 1, '409 receipt_in_use': 9 });
  });

  it("restores a deleted account's purchase to a new account", async () => {
    const { user, subscription } = await createSubscriber();
    await user.delete('/me');

    const response = await sendReceipt(await server.signIn(), subscription);

    expect(response.json().tier).toBe('premium');
  });

  it('moves a subscription to the account that bought it again', async () => {
    const { user, subscription } = await createSubscriber();
    const newUser = await server.signIn();

    await sendReceipt(newUser, Object.assign(subscription, { appAccountToken: newUser.id }));

    expect((await newUser.readUser()).tier).toBe('premium');
    expect((await user.readUser()).tier).toBe('free');
  });

  it('refuses receipts of a store without credentials', async () => {
    const instance = await createSecondInstance(server, { receiptVerifiers: {} });
    const client = createClient(instance, (await server.signIn()).token);

    const response = await sendReceipt(client, appStore.addSubscription());

    expect(getOutcome(response)).toBe('503 store_unavailable');
  });
});

describe('store notifications', () => {
  it('extends Premium after an App Store renewal', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.expiresDate += 30 * millisecondsInDay;

    await sendNotification('app-store', createAppStoreNotification(subscription));

    expect((await user.readUser()).premiumUntil).toBe(subscription.expiresDate);
  });

  it('ends Premium after a refund, even if the notification claims a renewal', async () => {
    const { user, subscription } = await createSubscriber();
    const staleNotification = createAppStoreNotification(subscription);
    Object.assign(subscription, { status: 5, revocationDate: Date.now() });

    await sendNotification('app-store', staleNotification);

    expect((await user.readUser()).tier).toBe('free');
  });

  it.each([
    ['subscriptionNotification', Date.now() + 60 * millisecondsInDay],
    ['voidedPurchaseNotification', Date.now()],
  ])("copies Google Play's expiry after a %s", async (type, expiresAt) => {
    const user = await server.signIn();
    const purchase = googlePlay.addPurchase();
    const { purchaseToken } = purchase;
    await user.post('/receipts', { store: 'google_play', purchaseToken });
    purchase.expiresAt = expiresAt;

    const notification = createGooglePlayNotification({ [type]: { purchaseToken } });
    await sendNotification('google-play', notification);

    expect((await user.readUser()).premiumUntil).toBe(expiresAt);
  });

  it('asks the store to deliver again when its API is down', async () => {
    const { subscription } = await createSubscriber();
    appStore.failInProduction(subscription.originalTransactionId, 500);

    const response = await sendNotification('app-store', createAppStoreNotification(subscription));

    expect(getOutcome(response)).toBe('503 store_unavailable');
  });

  it.each([
    ['app-store', createAppStoreNotification({ originalTransactionId: '1' })],
    ['google-play', createGooglePlayNotification({ testNotification: { version: '1.0' } })],
  ])('acknowledges a %s notification that concerns no account', async (storePath, payload) => {
    expect(getOutcome(await sendNotification(storePath, payload))).toBe('204');
  });

  it.each([
    ['app-store', { signedPayload: 'not a JWS' }],
    ['google-play', { message: { data: 'not base64 JSON' } }],
  ])('refuses a malformed %s notification', async (storePath, payload) => {
    expect(getOutcome(await sendNotification(storePath, payload))).toBe('400 invalid_request');
  });
});

describe('maintenance without notifications', () => {
  it('finds a renewal as soon as the period ends', async () => {
    const { user, subscription } = await createSubscriber({
      expiresDate: Date.now() + millisecondsInHour,
    });
    subscription.expiresDate += 30 * millisecondsInDay;

    advanceClock(millisecondsInHour);
    await runMaintenance(server.dependencies, server.app.log);

    expect((await user.readUser()).tier).toBe('premium');
  });

  it('finds a refund within a day', async () => {
    const { user, subscription } = await createSubscriber();
    Object.assign(subscription, { status: 5, revocationDate: Date.now() });

    advanceClock(millisecondsInDay);
    await runMaintenance(server.dependencies, server.app.log);

    expect((await user.readUser()).tier).toBe('free');
  });
});
