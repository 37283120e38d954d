import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { User, VerifyCodeResponse } from '@platesift/domain/contracts/account';
import type { SyncResponse } from '@platesift/domain/contracts/sync';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { FakeMailer } from '../dev/fakeMailer';
import type { App } from '../src/http/App';

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

export function createEmail() {
  return `${randomUUID()}@platesift.test`;
}

function parseSuccess<Body>(response: LightMyRequestResponse) {
  assert.equal(response.statusCode, 200, response.body);
  return response.json<Body>();
}

/** Sends requests to `app` with a bearer token. */
export function createClient(app: App, token: string) {
  const sendRequest = (options: InjectOptions) =>
    app.inject({ ...options, headers: { authorization: `Bearer ${token}`, ...options.headers } });
  const sendPost = (url: string, payload: InjectOptions['payload'], headers = {}) =>
    sendRequest({ method: 'POST', url, payload, headers });

  return {
    sendRequest,
    get: (url: string) => sendRequest({ method: 'GET', url }),
    post: sendPost,
    put: (url: string, payload: object) => sendRequest({ method: 'PUT', url, payload }),
    delete: (url: string) => sendRequest({ method: 'DELETE', url }),
    callAi: (url: string, payload: object, idempotencyKey: string = randomUUID()) =>
      sendPost(url, payload, { 'idempotency-key': idempotencyKey }),
    readUser: async () => parseSuccess<User>(await sendRequest({ url: '/me' })),
    async uploadPhoto(jpeg: Buffer) {
      const response = await sendPost('/media', jpeg, { 'content-type': 'image/jpeg' });
      return parseSuccess<{ photoKey: string }>(response).photoKey;
    },
    async syncChanges(changes: unknown[] = [], cursor = 0) {
      return parseSuccess<SyncResponse>(await sendPost('/sync', { cursor, changes }));
    },
  };
}

export async function signInUser(app: App, mailer: FakeMailer, email = createEmail()) {
  await app.inject({ method: 'POST', url: '/auth/email', payload: { email } });
  const payload = { email, code: mailer.getLastCode(email) };
  const { token, user } = parseSuccess<VerifyCodeResponse>(
    await app.inject({ method: 'POST', url: '/auth/verify', payload }),
  );
  return { id: user.id, email, token, ...createClient(app, token) };
}
