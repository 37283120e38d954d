import type { Receipt } from '@platesift/domain/contracts/account';

export interface PremiumOffer {
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

/** `pending` awaits approval by a parent or a bank. A later `restore` finds the transaction. */
export type PurchaseOutcome = 'purchased' | 'canceled' | 'pending';

/** Sends a receipt to the server. The transaction is finished only after this resolves. */
export type RecordReceipt = (receipt: Receipt) => Promise<void>;

/**
 * `all` may ask the user to sign in to the store, so it requires a user action. `unfinished` is
 * silent and covers interrupted, approved and renewed purchases.
 */
export type RestoreScope = 'all' | 'unfinished';

/** Methods reject when the store fails, and with any error of `recordReceipt`. */
export interface PurchaseService {
  /** Resolves to null when Premium cannot be bought on this device. */
  getOffer(): Promise<PremiumOffer | null>;
  buy(userId: string, recordReceipt: RecordReceipt): Promise<PurchaseOutcome>;
  /** The account's tier afterwards tells whether an active subscription was found. */
  restore(scope: RestoreScope, recordReceipt: RecordReceipt): Promise<void>;
}
