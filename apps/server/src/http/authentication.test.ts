import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { expireTokens, grantPremium } from '../../test/accountState';
import { createJpeg } from '../../test/images';
import { createChange, createTombstone } from '../../test/records';
import { getOutcome } from '../../test/responses';
import { useTestServer } from '../../test/testServer';
import { createApp } from '../app';

const server = useTestServer();
const PRIVATE_TEXT = 'private diary text';
const PRODUCT_URL = '/products/4006381333931';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/email',
  'POST /auth/verify',
  'POST /notifications/app-store',
  'POST /notifications/google-play',
];

/** For each route: the outcome for a user who sends the ids of `owner`, and that request. */
const AUTHENTICATED_ROUTES = {
  'GET /me': ['200', (user, owner) => user.get(`/me?userId=${owner.id}`)],
  'DELETE /me': ['204', (user, owner) => user.delete(`/me?userId=${owner.id}`)],
  'DELETE /me/session': ['204', (user, owner) => user.delete(`/me/session?userId=${owner.id}`)],
  'POST /sync': [
    '200',
    (user, { entry }) => user.post('/sync', { cursor: 0, changes: [createTombstone(entry)] }),
  ],
  'POST /media': [
    '200',
    async (user, { photoKey }) =>
      user.post(`/media?photoKey=${photoKey}`, await createJpeg(8), {
        'content-type': 'image/jpeg',
      }),
  ],
  'GET /media/:photoKey': ['404 not_found', (user, { photoKey }) => user.get(`/media/${photoKey}`)],
  'POST /ai/analyze-meal': [
    '404 not_found',
    (user, { entry }) =>
      user.callAi('/ai/analyze-meal', { entryId: entry.id }, entry.fields.analysisRequestId),
  ],
  'POST /ai/pantry': [
    '404 not_found',
    (user, { photoKey, idempotencyKey }) => user.callAi('/ai/pantry', { photoKey }, idempotencyKey),
  ],
  'POST /ai/pattern-summary': [
    '200',
    async (user, { id, idempotencyKey }) => {
      await grantPremium(server.database, user.id);
      const query = { userId: id, windowDays: 90, referenceTime: Date.now(), utcOffsetMinutes: 0 };
      return user.callAi('/ai/pattern-summary', query, idempotencyKey);
    },
  ],
  'POST /ai/read-label': [
    '404 not_found',
    (user, { photoKey }) => user.callAi('/ai/read-label', { photoKeys: [photoKey] }),
  ],
  'GET /products/:barcode': ['200', (user) => user.get(PRODUCT_URL)],
  'PUT /products/:barcode/submission': [
    '200',
    (user) => user.put(`${PRODUCT_URL}/submission`, { name: '', ingredientsText: 'Rye, salt' }),
  ],
  'GET /venues': ['200', (user) => user.get('/venues?lat=51.5&lon=-0.1')],
  // An empty city is refused before the city index loads, which takes seconds.
  'GET /venues/search': ['400 invalid_request', (user) => user.get('/venues/search?city=')],
  'POST /receipts': [
    '409 receipt_in_use',
    (user, { id }) => user.post('/receipts', { store: 'app_store', purchaseToken: `dev:${id}` }),
  ],
};

const tokens = { unknown: 'unknown' };
let owner;

beforeAll(async () => {
  const user = await server.signIn();
  const photoKey = await user.uploadPhoto(await createJpeg());
  const idempotencyKey = randomUUID();
  const entry = createChange('entries', { text: PRIVATE_TEXT, analysisRequestId: randomUUID() });
  await user.syncChanges([entry]);
  await user.callAi('/ai/pantry', { photoKey }, idempotencyKey);
  await user.put(`${PRODUCT_URL}/submission`, { name: 'Bread', ingredientsText: 'Wheat, salt' });
  await grantPremium(server.database, user.id);
  owner = { ...user, photoKey, idempotencyKey, entry };

  const [expiredUser, deletedUser] = [await server.signIn(), await server.signIn()];
  await expireTokens(server.database, expiredUser.id);
  await deletedUser.delete('/me');
  Object.assign(tokens, { expired: expiredUser.token, deleted: deletedUser.token });
});

async function readOwnerData() {
  return {
    user: await owner.readUser(),
    records: (await owner.syncChanges()).changes,
    photo: (await owner.get(`/media/${owner.photoKey}`)).body,
  };
}

it('lists every route of the app', async () => {
  const routes = [];
  const app = await createApp(server.dependencies, async (root) => {
    root.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') routes.push(`${method} ${url}`);
    });
  });
  await app.close();

  expect(routes.sort()).toEqual([...PUBLIC_ROUTES, ...Object.keys(AUTHENTICATED_ROUTES)].sort());
});

describe.each(Object.entries(AUTHENTICATED_ROUTES))('%s', (route, [expected, sendRequest]) => {
  const [method, url] = route.split(' ');

  it.each([
    ['missing', '401 unauthorized'],
    ['unknown', '401 unauthorized'],
    ['expired', '401 unauthorized'],
    ['deleted', '401 account_deleted'],
  ])('answers a token that is %s with %s', async (kind, expectedRejection) => {
    const headers = kind === 'missing' ? {} : { authorization: `Bearer ${tokens[kind]}` };

    expect(getOutcome(await server.app.inject({ method, url, headers }))).toBe(expectedRejection);
  });

  it("neither reveals nor changes another user's data", async () => {
    const originalData = await readOwnerData();

    const response = await sendRequest(await server.signIn(), owner);

    expect(getOutcome(response)).toBe(expected);
    expect(response.body).not.toMatch(new RegExp([PRIVATE_TEXT, owner.id, owner.email].join('|')));
    expect(await readOwnerData()).toEqual(originalData);
  });
});
