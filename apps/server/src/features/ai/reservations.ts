import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { withAccountLock } from '../../database/accountLock';
import type { Database, Executor } from '../../database/connection';
import { aiOperations } from '../../database/schema/ai';
import { ApiError } from '../../http/ApiError';
import type { OperationIdentity } from './operationIdentity';
import { chargeCall, refundCall } from './quota';

/** Longer than every recognition timeout, so a reservation expires only if its instance stopped. */
const RESERVATION_LIFETIME_MS = 5 * millisecondsInMinute;
const RESULT_LIFETIME_MS = 7 * millisecondsInDay;
const IN_PROGRESS_RETRY_AFTER_SECONDS = 2;

type StoredOperation = typeof aiOperations.$inferSelect;

function matchExpired(status: StoredOperation['status']): SQL | undefined {
  return and(eq(aiOperations.status, status), lte(aiOperations.expiresAt, Date.now()));
}

function matchKey(userId: string, idempotencyKey: string): SQL | undefined {
  return and(eq(aiOperations.userId, userId), eq(aiOperations.idempotencyKey, idempotencyKey));
}

function matchReservation({ reservationId }: StoredOperation): SQL | undefined {
  return and(eq(aiOperations.reservationId, reservationId), eq(aiOperations.status, 'reserved'));
}

/** Only the caller that deletes the row refunds it, so a reservation is refunded once. */
async function deleteReservation(transaction: Executor, operation: StoredOperation): Promise<void> {
  const [{ affectedRows }] = await transaction
    .delete(aiOperations)
    .where(matchReservation(operation));
  if (affectedRows === 1 && operation.chargedMonth !== null) {
    await refundCall(transaction, operation.userId, operation.chargedMonth);
  }
}

async function deleteExpiredReservations(transaction: Executor, userId: string): Promise<void> {
  const operations = await transaction
    .select()
    .from(aiOperations)
    .where(and(eq(aiOperations.userId, userId), matchExpired('reserved')));
  for (const operation of operations) await deleteReservation(transaction, operation);
}

function assertReplayable(operation: StoredOperation, inputHash: string): void {
  const subject = `Idempotency-Key ${operation.idempotencyKey}`;
  if (operation.inputHash !== inputHash) {
    throw new ApiError('idempotency_conflict', `${subject} was used for a different request`);
  }
  if (operation.status === 'reserved') {
    throw new ApiError('operation_in_progress', `${subject} belongs to a request in progress`, {
      retryAfterSeconds: IN_PROGRESS_RETRY_AFTER_SECONDS,
    });
  }
}

/** Resolves to a new reservation, or to the completed operation that has the same identity. */
export function reserveOperation(
  database: Database,
  { account, idempotencyKey, inputHash }: OperationIdentity,
): Promise<StoredOperation> {
  const userId = account.id;
  return withAccountLock(database, userId, async (transaction) => {
    await deleteExpiredReservations(transaction, userId);
    const [previousOperation] = await transaction
      .select()
      .from(aiOperations)
      .where(matchKey(userId, idempotencyKey));
    if (previousOperation) {
      assertReplayable(previousOperation, inputHash);
      return previousOperation;
    }

    const operation: StoredOperation = {
      userId,
      idempotencyKey,
      inputHash,
      reservationId: randomUUID(),
      status: 'reserved',
      chargedMonth: account.isPremium ? null : await chargeCall(transaction, userId),
      result: null,
      expiresAt: Date.now() + RESERVATION_LIFETIME_MS,
    };
    await transaction.insert(aiOperations).values(operation);
    return operation;
  });
}

export function cancelOperation(database: Database, operation: StoredOperation): Promise<void> {
  return withAccountLock(database, operation.userId, (transaction) =>
    deleteReservation(transaction, operation),
  );
}

export function completeOperation(
  database: Database,
  operation: StoredOperation,
  { result, isChargeable }: { result: unknown; isChargeable: boolean },
): Promise<void> {
  return withAccountLock(database, operation.userId, async (transaction) => {
    const [{ affectedRows }] = await transaction
      .update(aiOperations)
      .set({ status: 'completed', result, expiresAt: Date.now() + RESULT_LIFETIME_MS })
      .where(matchReservation(operation));
    if (affectedRows === 1 && !isChargeable && operation.chargedMonth !== null) {
      await refundCall(transaction, operation.userId, operation.chargedMonth);
    }
  });
}

/** Makes the next request with `idempotencyKey` run, and be charged, as a new operation. */
export async function deleteCompletedOperation(
  transaction: Executor,
  userId: string,
  idempotencyKey: string,
): Promise<void> {
  await transaction
    .delete(aiOperations)
    .where(and(matchKey(userId, idempotencyKey), eq(aiOperations.status, 'completed')));
}

export async function purgeExpiredOperations(database: Database): Promise<void> {
  await database.delete(aiOperations).where(matchExpired('completed'));
  const operations = await database.select().from(aiOperations).where(matchExpired('reserved'));
  for (const operation of operations) await cancelOperation(database, operation);
}
