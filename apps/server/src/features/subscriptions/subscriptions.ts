import type { Receipt } from '@platesift/domain/contracts/account';
import { millisecondsInDay } from 'date-fns/constants';
import { and, between, eq, gt, lte, or, type SQL } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { withAccountLock } from '../../database/accountLock';
import type { Database, Executor } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import { subscriptions } from '../../database/schema/subscriptions';
import { ApiError } from '../../http/ApiError';
import type { ReceiptVerifiers, StoreSubscription } from '../../services/receipts/ReceiptVerifier';

const REFRESH_INTERVAL_MS = millisecondsInDay;
/** Both stores can recover a failed renewal for up to 60 days after the expiry. */
const BILLING_RETRY_PERIOD_MS = 60 * millisecondsInDay;

export interface SubscriptionDependencies {
  database: Database;
  receiptVerifiers: ReceiptVerifiers;
}

interface SubscriptionState extends StoreSubscription {
  store: Receipt['store'];
  checkedAt: number;
}

function matchSubscription(store: Receipt['store'], transactionId: string): SQL | undefined {
  return and(
    eq(subscriptions.store, store),
    eq(subscriptions.originalTransactionId, transactionId),
  );
}

async function fetchState(
  receiptVerifiers: ReceiptVerifiers,
  { store, purchaseToken }: Receipt,
): Promise<SubscriptionState> {
  const verifier = receiptVerifiers[store];
  if (!verifier) {
    throw new ApiError('store_unavailable', `The server has no credentials for store "${store}"`);
  }
  const checkedAt = Date.now();
  return { ...(await verifier.fetchSubscription(purchaseToken)), store, checkedAt };
}

/** Ignores `state` if the answer to a later request to the store is already saved. */
async function saveState(executor: Executor, state: SubscriptionState): Promise<void> {
  const { store, originalTransactionId, premiumUntil, checkedAt } = state;
  await executor
    .update(subscriptions)
    .set({ premiumUntil, checkedAt })
    .where(
      and(matchSubscription(store, originalTransactionId), lte(subscriptions.checkedAt, checkedAt)),
    );
}

/**
 * Resolves to whether `userId` now owns the subscription. It belongs to the account that bought it
 * or, if that account is deleted or unknown, to the first account that sends its receipt.
 */
async function claimSubscription(
  transaction: Executor,
  userId: string,
  { accountToken, ...row }: SubscriptionState,
): Promise<boolean> {
  const hasPurchaser =
    accountToken !== null && (await transaction.$count(users, eq(users.id, accountToken))) > 0;
  if (hasPurchaser && accountToken !== userId) return false;

  await transaction
    .insert(subscriptions)
    .values({ ...row, userId })
    .onDuplicateKeyUpdate({
      set: { userId: hasPurchaser ? userId : subscriptions.userId.getSQL() },
    });
  const isOwned = and(
    matchSubscription(row.store, row.originalTransactionId),
    eq(subscriptions.userId, userId),
  );
  return (await transaction.$count(subscriptions, isOwned)) > 0;
}

export async function recordReceipt(
  { database, receiptVerifiers }: SubscriptionDependencies,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const state = await fetchState(receiptVerifiers, receipt);
  await withAccountLock(database, userId, async (transaction) => {
    if (!(await claimSubscription(transaction, userId, state))) {
      throw new ApiError('receipt_in_use', 'purchaseToken belongs to another account');
    }
    await saveState(transaction, state);
  });
}

/** Copies the store's current state of a subscription, if an account owns it. */
export async function refreshSubscription(
  { database, receiptVerifiers }: SubscriptionDependencies,
  receipt: Receipt,
): Promise<void> {
  const matchesReceipt = matchSubscription(receipt.store, receipt.purchaseToken);
  if ((await database.$count(subscriptions, matchesReceipt)) === 0) return;
  await saveState(database, await fetchState(receiptVerifiers, receipt));
}

/** Covers lost notifications: refreshes each subscription daily, and as soon as it expires. */
export async function refreshDueSubscriptions(
  dependencies: SubscriptionDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  const nowMs = Date.now();
  const { store, originalTransactionId, premiumUntil, checkedAt } = subscriptions;
  const receipts = await dependencies.database
    .select({ store, purchaseToken: originalTransactionId })
    .from(subscriptions)
    .where(
      and(
        gt(premiumUntil, nowMs - BILLING_RETRY_PERIOD_MS),
        or(lte(checkedAt, nowMs - REFRESH_INTERVAL_MS), between(premiumUntil, checkedAt, nowMs)),
      ),
    );
  for (const receipt of receipts) {
    await refreshSubscription(dependencies, receipt).catch((error: unknown) =>
      logger.error({ err: error, store: receipt.store }, 'Refreshing a subscription failed'),
    );
  }
}
