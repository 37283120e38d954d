import type { Receipt } from '@platesift/domain/contracts/account';

export interface StoreSubscription {
  /** Constant across renewals, and itself valid as a `purchaseToken`. */
  originalTransactionId: string;
  /** The user id that the app passed to the store. Null for a purchase made outside the app. */
  accountToken: string | null;
  /** In the past once the subscription has expired or was refunded. */
  premiumUntil: number;
}

export interface ReceiptVerifier {
  /**
   * Asks the store for the current state of a Premium subscription. Rejects with `invalid_receipt`
   * for any other purchase, and with `store_unavailable` when the store gives no answer.
   */
  fetchSubscription(purchaseToken: string): Promise<StoreSubscription>;
}

/** A store is absent when the server has no credentials for it. */
export type ReceiptVerifiers = Partial<Record<Receipt['store'], ReceiptVerifier>>;
