import { generateKeyPairSync, randomInt } from 'node:crypto';
import { PREMIUM_PRODUCT_ID } from '@platesift/domain/tiers';
import { millisecondsInDay } from 'date-fns/constants';
import { fastify } from 'fastify';
import { jwtVerify, UnsecuredJWT } from 'jose';
import {
  type AppStoreOptions,
  createAppStoreVerifier,
} from '../src/services/receipts/appStoreVerifier';

const CREDENTIALS = { bundleId: 'test.platesift', issuerId: 'issuer', keyId: 'key' };

function createSubscription() {
  return {
    originalTransactionId: String(randomInt(2 ** 40)),
    bundleId: CREDENTIALS.bundleId,
    productId: PREMIUM_PRODUCT_ID,
    environment: 'Production',
    status: 1,
    expiresDate: Date.now() + 30 * millisecondsInDay,
    gracePeriodExpiresDate: undefined,
  };
}

export function createAppStoreNotification(transaction: { originalTransactionId: string }) {
  const data = { signedTransactionInfo: new UnsecuredJWT(transaction).encode() };
  return { signedPayload: new UnsecuredJWT({ notificationType: 'DID_RENEW', data }).encode() };
}

/** A loopback App Store Server API. Tests change a subscription by mutating it. */
export async function startAppStoreMock() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map<string, ReturnType<typeof createSubscription>>();
  const productionFailures = new Map<string, { statusCode: number; body: unknown }>();
  const server = fastify();

  server.addHook('onRequest', async (request, reply) => {
    const token = await jwtVerify(
      request.headers.authorization!.slice('Bearer '.length),
      publicKey,
      {
        issuer: CREDENTIALS.issuerId,
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        maxTokenAge: '60m',
      },
    ).catch(() => null);
    const isAuthorized =
      token?.payload.bid === CREDENTIALS.bundleId &&
      token.protectedHeader.kid === CREDENTIALS.keyId;
    if (!isAuthorized) return reply.code(401).send('Unauthenticated');
  });
  server.get<{ Params: { environment: string; id: string } }>(
    '/:environment/inApps/v1/subscriptions/:id',
    async ({ params: { environment, id } }, reply) => {
      const failure = environment === 'Production' && productionFailures.get(id);
      if (failure) return reply.code(failure.statusCode).send(failure.body);
      const subscription = subscriptions.get(id);
      if (subscription?.environment !== environment) {
        return reply.code(404).send({ errorCode: 4040010 });
      }

      const { status, gracePeriodExpiresDate, ...transaction } = subscription;
      const signedTransactionInfo = new UnsecuredJWT(transaction).encode();
      const signedRenewalInfo = new UnsecuredJWT({ gracePeriodExpiresDate }).encode();
      return {
        data: [{ lastTransactions: [{ status, signedTransactionInfo, signedRenewalInfo }] }],
      };
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    createVerifier: (options: Partial<AppStoreOptions> = {}) =>
      createAppStoreVerifier({
        ...CREDENTIALS,
        privateKey,
        acceptsTestPurchases: false,
        apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
        ...options,
      }),
    addSubscription(overrides: object = {}) {
      const subscription = { ...createSubscription(), ...overrides };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return subscription;
    },
    failInProduction(transactionId: string, statusCode: number, body: unknown = '') {
      productionFailures.set(transactionId, { statusCode, body });
    },
    close: () => server.close(),
  };
}
