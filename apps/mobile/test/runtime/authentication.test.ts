import { createEmail, expireTokens, testServerUrl } from '../server';
import { createSignedInDevice, fetchServerEntryTexts } from './TestDevice';

async function createDeviceWithUnsyncedEntry() {
  const device = await createSignedInDevice();
  device.network.setConnected(false);
  await device.createEntry('tea');
  await device.runSync();
  return device;
}

it('restores the sign-in without a connection', async () => {
  const device = await createDeviceWithUnsyncedEntry();

  await device.restartApp();

  expect(device.listEntryTexts()).toEqual(['tea']);
});

it('signs out and deletes the token after a 401', async () => {
  const device = await createSignedInDevice();
  await expireTokens(device.email);

  await device.runSync();
  await device.waitForSignOut();

  expect(device.authState).toEqual({ status: 'signed_out', reason: 'token_expired' });
  expect(device.services.tokenStore.secret).toBeNull();
});

it('pushes an entry that was unsynced at a 401 after the next sign-in', async () => {
  const device = await createDeviceWithUnsyncedEntry();
  await expireTokens(device.email);
  device.network.setConnected(true);
  await device.waitForSignOut();

  await device.signIn();

  expect(await fetchServerEntryTexts(device.email)).toEqual(['tea']);
});

it('does not give the entries kept at sign-out to another account', async () => {
  const device = await createDeviceWithUnsyncedEntry();
  await device.runtime.auth.signOut({ keepLocalData: true });
  device.network.setConnected(true);

  await device.signIn(createEmail());

  expect(device.listEntryTexts()).toEqual([]);
});

it('revokes the token at sign-out', async () => {
  const device = await createSignedInDevice();
  const headers = device.session.api.authorizationHeaders;
  const revocation = new Promise<void>((resolve) => {
    device.network.handleNextRequest('/me/session', (forwardRequest) =>
      forwardRequest().finally(resolve),
    );
  });

  await device.runtime.auth.signOut({ keepLocalData: false });
  await revocation;

  expect((await fetch(`${testServerUrl}/me`, { headers })).status).toBe(401);
});

it('discards a response that arrives after sign-out', async () => {
  const device = await createSignedInDevice();
  const { sync } = device.session;
  device.network.handleNextRequest('/sync', (forwardRequest) =>
    forwardRequest().finally(() => device.runtime.auth.signOut({ keepLocalData: false })),
  );

  await device.createEntry('tea');
  await sync.requestRun();

  expect(device.storage.items.size).toBe(0);
});

it('deletes a token that outlived the stored data', async () => {
  const device = await createSignedInDevice();
  device.storage.items.clear();

  await device.restartApp();

  expect(device.services.tokenStore.secret).toBeNull();
});

it('deletes local data with the account', async () => {
  const device = await createSignedInDevice();
  await device.createEntry('tea');
  await device.runSync();

  await device.runtime.auth.deleteAccount();

  expect(device.storage.items.size).toBe(0);
});

it('keeps local data when the deletion request fails', async () => {
  const device = await createDeviceWithUnsyncedEntry();

  await expect(device.runtime.auth.deleteAccount()).rejects.toMatchObject({ code: 'offline' });

  expect(device.listEntryTexts()).toEqual(['tea']);
});

it('deletes local data when another device has deleted the account', async () => {
  const first = await createSignedInDevice();
  const second = await createSignedInDevice(first.email);
  await first.runtime.auth.deleteAccount();

  await second.runSync();
  await second.waitForSignOut();

  expect(second.storage.items.size).toBe(0);
});
