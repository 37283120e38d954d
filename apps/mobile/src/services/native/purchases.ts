import { PREMIUM_PRODUCT_ID } from '@platesift/domain/tiers';
import { asyncNoop, union } from 'es-toolkit';
import { Platform } from 'react-native';
import { loadStoreBillingModule, type StoreBillingModule } from '../../../modules/store-billing';
import type { PurchaseService, RecordReceipt } from '../purchases';

/** Google Play sells only through its Billing Library, which this app does not include. */
const androidPurchaseService: PurchaseService = {
  getOffer: async () => null,
  buy: () => Promise.reject(new Error('buy requires an offer, and Android has none')),
  restore: asyncNoop,
};

export function createPurchaseService(): PurchaseService {
  return Platform.OS === 'ios'
    ? createAppStorePurchaseService(loadStoreBillingModule())
    : androidPurchaseService;
}

function createAppStorePurchaseService(store: StoreBillingModule): PurchaseService {
  async function completeTransaction(
    transactionId: string,
    recordReceipt: RecordReceipt,
  ): Promise<void> {
    await recordReceipt({ store: 'app_store', purchaseToken: transactionId });
    await store.finishPurchase(transactionId);
  }

  return {
    getOffer: async () => (await store.getProduct(PREMIUM_PRODUCT_ID)) ?? null,

    async buy(userId, recordReceipt) {
      const result = await store.purchaseProduct(PREMIUM_PRODUCT_ID, userId);
      if (result.status === 'purchased')
        await completeTransaction(result.transactionId, recordReceipt);
      return result.status;
    },

    async restore(scope, recordReceipt) {
      const { entitledIds, unfinishedIds } = await store.getPurchases(
        PREMIUM_PRODUCT_ID,
        scope === 'all',
      );
      const transactionIds = scope === 'all' ? union(entitledIds, unfinishedIds) : unfinishedIds;
      // One rejected receipt must not keep the others from being recorded.
      const results = await Promise.allSettled(
        transactionIds.map((id) => completeTransaction(id, recordReceipt)),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}
