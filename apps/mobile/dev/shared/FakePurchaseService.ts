import type {
  PremiumOffer,
  PurchaseOutcome,
  PurchaseService,
  RecordReceipt,
  RestoreScope,
} from '../../src/services/purchases';

/** A store that charges nothing. Only the dev and test servers accept its receipts. */
export class FakePurchaseService implements PurchaseService {
  offer: PremiumOffer | null = { displayPrice: '£3.99', periodUnit: 'month', periodCount: 1 };
  /** The result of the next `buy`. */
  outcome: PurchaseOutcome | 'failed' = 'purchased';
  transaction: { userId: string; isFinished: boolean } | null = null;

  async getOffer(): Promise<PremiumOffer | null> {
    return this.offer;
  }

  async buy(userId: string, recordReceipt: RecordReceipt): Promise<PurchaseOutcome> {
    if (this.outcome === 'failed') throw new Error('FakePurchaseService.outcome is "failed"');
    if (this.outcome === 'purchased') {
      this.transaction = { userId, isFinished: false };
      await this.restore('unfinished', recordReceipt);
    }
    return this.outcome;
  }

  async restore(scope: RestoreScope, recordReceipt: RecordReceipt): Promise<void> {
    const { transaction } = this;
    if (!transaction || (transaction.isFinished && scope === 'unfinished')) return;
    await recordReceipt({ store: 'app_store', purchaseToken: `dev:${transaction.userId}` });
    transaction.isFinished = true;
  }
}
