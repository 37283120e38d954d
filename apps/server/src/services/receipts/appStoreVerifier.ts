import type { KeyObject } from 'node:crypto';
import { PREMIUM_PRODUCT_ID } from '@platesift/domain/tiers';
import { maxBy } from 'es-toolkit';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { ReceiptVerifier, StoreSubscription } from './ReceiptVerifier';
import {
  createStoreVerifier,
  parseStoreResponse,
  sendStoreRequest,
  type StoreResponse,
} from './storeApi';

const API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
type Environment = keyof typeof API_URLS;

const GRACE_PERIOD_STATUS = 4;

export interface AppStoreOptions {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  acceptsTestPurchases: boolean;
  apiUrls?: typeof API_URLS;
}

/** The signature is not checked, because the value arrives from Apple's API over TLS. */
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const subscriptionStatusSchema = z.object({
  status: z.number(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      originalTransactionId: z.string(),
      bundleId: z.string(),
      productId: z.string(),
      environment: z.string(),
      appAccountToken: z.string().toLowerCase().optional(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});
type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});

// AccountNotFound, AppNotFound and OriginalTransactionIdNotFound, in their retryable variants.
const retryableErrorSchema = z.object({ errorCode: z.literal([4040002, 4040004, 4040006]) });

function createBearerToken(options: AppStoreOptions): Promise<string> {
  return new SignJWT({ bid: options.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
    .setIssuer(options.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
}

async function requestStatuses(
  options: AppStoreOptions,
  environment: Environment,
  transactionId: string,
): Promise<StoreResponse> {
  const apiUrl = (options.apiUrls ?? API_URLS)[environment];
  return sendStoreRequest(`${apiUrl}/inApps/v1/subscriptions/${transactionId}`, {
    headers: { authorization: `Bearer ${await createBearerToken(options)}` },
  });
}

function parseStatuses(response: StoreResponse, environment: Environment): SubscriptionStatus[] {
  const isUnknownTransaction =
    [400, 404].includes(response.status) &&
    !retryableErrorSchema.safeParse(JSON.parse(response.text)).success;
  if (isUnknownTransaction) return [];

  return statusResponseSchema
    .parse(parseStoreResponse(response))
    .data.flatMap((group) => group.lastTransactions)
    .filter((status) => status.signedTransactionInfo.environment === environment);
}

async function fetchStatuses(
  options: AppStoreOptions,
  transactionId: string,
): Promise<SubscriptionStatus[]> {
  if (!/^\d+$/.test(transactionId)) return [];

  const response = await requestStatuses(options, 'Production', transactionId);
  // App Review buys in the sandbox. Production then answers 404, or 401 before the first release.
  if (options.acceptsTestPurchases && [401, 404].includes(response.status)) {
    const sandboxResponse = await requestStatuses(options, 'Sandbox', transactionId);
    const sandboxStatuses = parseStatuses(sandboxResponse, 'Sandbox');
    if (sandboxStatuses.length > 0) return sandboxStatuses;
  }
  return parseStatuses(response, 'Production');
}

function convertToSubscription({
  status,
  signedTransactionInfo: transaction,
  signedRenewalInfo: renewal,
}: SubscriptionStatus): StoreSubscription {
  const gracePeriodEnd = status === GRACE_PERIOD_STATUS ? renewal.gracePeriodExpiresDate : null;
  return {
    originalTransactionId: transaction.originalTransactionId,
    accountToken: transaction.appAccountToken || null,
    premiumUntil: transaction.revocationDate ?? gracePeriodEnd ?? transaction.expiresDate,
  };
}

/** Uses "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  return createStoreVerifier(async (transactionId) => {
    const statuses = await fetchStatuses(options, transactionId);
    const subscriptions = statuses
      .filter(
        ({ signedTransactionInfo: { bundleId, productId } }) =>
          bundleId === options.bundleId && productId === PREMIUM_PRODUCT_ID,
      )
      .map(convertToSubscription);
    return maxBy(subscriptions, ({ premiumUntil }) => premiumUntil) ?? null;
  });
}
