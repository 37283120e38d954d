import { PREMIUM_PRODUCT_ID } from '@platesift/domain/tiers';
import { z } from 'zod';
import { createAccessTokenProvider, type ServiceAccountOptions } from './googleAccessToken';
import type { ReceiptVerifier } from './ReceiptVerifier';
import {
  assertSuccess,
  createStoreVerifier,
  parseStoreResponse,
  sendStoreRequest,
} from './storeApi';

const API_URL = 'https://androidpublisher.googleapis.com';
/** The token is malformed or another app's (400), unknown (404) or expired long ago (410). */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A canceled subscription only stops renewing: it is paid for until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

export interface GooglePlayOptions extends ServiceAccountOptions {
  packageName: string;
  acceptsTestPurchases: boolean;
  apiUrl?: string;
}

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      // A purchase whose payment is pending has no expiry.
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
    }),
  ),
});

/** Uses `purchases.subscriptionsv2.get` of the Google Play Developer API. */
export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { packageName, acceptsTestPurchases, apiUrl = API_URL } = options;
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getAccessToken = createAccessTokenProvider(options);

  async function fetchPurchase(token: string): Promise<z.infer<typeof purchaseSchema> | null> {
    if (!/^[\w-][\w.-]*$/.test(token)) return null;
    const response = await sendStoreRequest(`${purchasesUrl}/subscriptionsv2/tokens/${token}`, {
      headers: { authorization: `Bearer ${await getAccessToken()}` },
    });
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    return purchaseSchema.parse(parseStoreResponse(response));
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchase(token: string): Promise<void> {
    const url = `${purchasesUrl}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${token}:acknowledge`;
    const headers = {
      authorization: `Bearer ${await getAccessToken()}`,
      'content-type': 'application/json',
    };
    assertSuccess(await sendStoreRequest(url, { method: 'POST', headers, body: '{}' }));
  }

  return createStoreVerifier(async (token) => {
    const purchase = await fetchPurchase(token);
    const item = purchase?.lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    if (!purchase || !item || (purchase.testPurchase && !acceptsTestPurchases)) return null;

    const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
    if (isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await acknowledgePurchase(token);
    }
    return {
      originalTransactionId: token,
      accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      premiumUntil: isEntitled ? item.expiryTime : Math.min(item.expiryTime, Date.now()),
    };
  });
}
