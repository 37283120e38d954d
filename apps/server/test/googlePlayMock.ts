import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { PREMIUM_PRODUCT_ID } from '@platesift/domain/tiers';
import { millisecondsInDay } from 'date-fns/constants';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';
import {
  createGooglePlayVerifier,
  type GooglePlayOptions,
} from '../src/services/receipts/googlePlayVerifier';

const CREDENTIALS = { packageName: 'test.platesift', clientEmail: 'server@platesift.test' };
const PURCHASES_PATH = `/androidpublisher/v3/applications/${CREDENTIALS.packageName}/purchases`;

function createPurchase() {
  return {
    purchaseToken: `token.${randomUUID()}`,
    statusCode: 200,
    productId: PREMIUM_PRODUCT_ID,
    expiresAt: Date.now() + 30 * millisecondsInDay,
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createGooglePlayNotification(notification: object) {
  return { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } };
}

/** A loopback OAuth server and Play Developer API. Tests change a purchase by mutating it. */
export async function startGooglePlayMock() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchases = new Map<string, ReturnType<typeof createPurchase>>();
  const accessTokens: string[] = [];
  const server = fastify();

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body: string, done) => done(null, new URLSearchParams(body)),
  );
  server.post<{ Body: URLSearchParams }>('/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.get('assertion')!, publicKey, {
      issuer: CREDENTIALS.clientEmail,
      audience: `${server.listeningOrigin}/token`,
    });
    assert.equal(body.get('grant_type'), 'urn:ietf:params:oauth:grant-type:jwt-bearer');
    assert.equal(payload.scope, 'https://www.googleapis.com/auth/androidpublisher');
    accessTokens.push(randomUUID());
    return { access_token: accessTokens.at(-1), expires_in: 3599, token_type: 'Bearer' };
  });
  server.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ headers, params }, reply) => {
      assert(accessTokens.some((token) => headers.authorization === `Bearer ${token}`));
      const purchase = purchases.get(params.token);
      if (!purchase) return reply.code(404).send({ error: { code: 404 } });

      const { statusCode, purchaseToken, productId, expiresAt, ...resource } = purchase;
      const expiryTime = expiresAt ? new Date(expiresAt).toISOString() : undefined;
      return reply.code(statusCode).send({ ...resource, lineItems: [{ productId, expiryTime }] });
    },
  );
  server.post<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/:token(^[\\w.-]+)::acknowledge`,
    async ({ params }, reply) => {
      purchases.get(params.token)!.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.code(204).send();
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    accessTokens,
    createVerifier: (options: Partial<GooglePlayOptions> = {}) =>
      createGooglePlayVerifier({
        ...CREDENTIALS,
        privateKey,
        acceptsTestPurchases: false,
        apiUrl: url,
        tokenUrl: `${url}/token`,
        ...options,
      }),
    addPurchase(overrides: object = {}) {
      const purchase = { ...createPurchase(), ...overrides };
      purchases.set(purchase.purchaseToken, purchase);
      return purchase;
    },
    close: () => server.close(),
  };
}
