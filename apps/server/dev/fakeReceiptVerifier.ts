import { millisecondsInDay } from 'date-fns/constants';
import { ApiError } from '../src/http/ApiError';
import type { ReceiptVerifier } from '../src/services/receipts/ReceiptVerifier';

const SUBSCRIPTION_PERIOD_MS = 30 * millisecondsInDay;

/** Accepts the receipts of the phone app's fake store, whose tokens are `dev:<userId>`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async fetchSubscription(purchaseToken) {
    const accountToken = purchaseToken.match(/^dev:([\da-f-]{36})$/)?.[1];
    if (!accountToken) throw new ApiError('invalid_receipt', 'purchaseToken is not "dev:<userId>"');
    return {
      originalTransactionId: purchaseToken,
      accountToken,
      premiumUntil: Date.now() + SUBSCRIPTION_PERIOD_MS,
    };
  },
};
