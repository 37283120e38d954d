import type { Receipt, User } from '@platesift/domain/contracts/account';
import { fetchUser } from '../../api/account';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import { sendReceipt } from '../../api/receipts';
import type { Session } from '../../runtime/session';
import type { PurchaseService } from '../../services/purchases';
import { getEntitlement } from './entitlement';

/** `unverified`: the store completed the purchase, and the server has not recorded it yet. */
export type PurchaseResult = 'active' | 'inactive' | 'canceled' | 'pending' | 'unverified';

async function saveUser(session: Session, user: User): Promise<void> {
  await session.account.saveAccount(user);
  // A refresh that started before the purchase can still deliver the previous tier.
  void session.refreshAccount();
}

async function recordReceipt(session: Session, receipt: Receipt): Promise<void> {
  await saveUser(session, await sendReceipt(session.api, receipt));
}

function getSubscriptionResult(session: Session): PurchaseResult {
  return getEntitlement(session).tier === 'premium' ? 'active' : 'inactive';
}

/** Rejects when the store fails or the server rejects the receipt. */
export async function buyPremium(
  session: Session,
  purchases: PurchaseService,
): Promise<PurchaseResult> {
  const userId = session.account.state.getState().id;
  try {
    const outcome = await purchases.buy(userId, (receipt) => recordReceipt(session, receipt));
    return outcome === 'purchased' ? getSubscriptionResult(session) : outcome;
  } catch (error) {
    const isReceiptRejected = hasErrorCode(error, 'invalid_receipt', 'receipt_in_use');
    if (error instanceof ApiError && !isReceiptRejected) return 'unverified';
    throw error;
  }
}

/** Also finds Premium that this account bought on another device. */
export async function restorePremium(
  session: Session,
  purchases: PurchaseService,
): Promise<PurchaseResult> {
  await saveUser(session, await fetchUser(session.api));
  if (getEntitlement(session).tier === 'free') {
    await purchases.restore('all', (receipt) => recordReceipt(session, receipt));
  }
  return getSubscriptionResult(session);
}

/** A transaction whose request fails stays unfinished in the store, for the next call. */
export async function completeUnfinishedPurchases(
  session: Session,
  purchases: PurchaseService,
): Promise<void> {
  try {
    await purchases.restore('unfinished', (receipt) => recordReceipt(session, receipt));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}
