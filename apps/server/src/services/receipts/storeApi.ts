import { PREMIUM_PRODUCT_ID } from '@platesift/domain/tiers';
import { ApiError } from '../../http/ApiError';
import type { ReceiptVerifier, StoreSubscription } from './ReceiptVerifier';

const STORE_TIMEOUT_MS = 10_000;

export interface StoreResponse {
  status: number;
  text: string;
}

export async function sendStoreRequest(url: string, init: RequestInit): Promise<StoreResponse> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  return { status: response.status, text: await response.text() };
}

export function assertSuccess({ status }: StoreResponse): void {
  if (status < 300) return;
  throw Object.assign(new Error(`The store API returned status ${status}`), {
    code: `HTTP_${status}`,
  });
}

export function parseStoreResponse(response: StoreResponse): unknown {
  assertSuccess(response);
  return JSON.parse(response.text);
}

/**
 * Maps the outcomes of a store's lookup to API errors: null to `invalid_receipt`, and a network
 * error, an unexpected status or a malformed answer to `store_unavailable`.
 */
export function createStoreVerifier(
  findSubscription: (purchaseToken: string) => Promise<StoreSubscription | null>,
): ReceiptVerifier {
  return {
    async fetchSubscription(purchaseToken) {
      const subscription = await findSubscription(purchaseToken).catch((cause: unknown) => {
        throw new ApiError('store_unavailable', 'The store gave no usable answer', { cause });
      });
      if (subscription) return subscription;
      throw new ApiError(
        'invalid_receipt',
        `purchaseToken is not a purchase of "${PREMIUM_PRODUCT_ID}" in this app`,
      );
    },
  };
}
