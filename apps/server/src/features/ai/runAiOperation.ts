import type { Database } from '../../database/connection';
import type { OperationIdentity } from './operationIdentity';
import { cancelOperation, completeOperation, reserveOperation } from './reservations';

interface AiOperation<Result> extends OperationIdentity {
  /** Resolves to a JSON value, which is stored to answer retries. */
  execute: () => Promise<Result>;
  /** Returns false for a result that is of no use to the user, which then costs nothing. */
  isChargeable?: (result: Result) => boolean;
}

/** Runs the work of an `/ai/*` route once per idempotency key, within the monthly quota. */
export async function runAiOperation<Result>(
  database: Database,
  { execute, isChargeable = () => true, ...identity }: AiOperation<Result>,
): Promise<Result> {
  const operation = await reserveOperation(database, identity);
  // `inputHash` covers the route, so the stored result came from the same `execute`.
  if (operation.status === 'completed') return operation.result as Result;

  try {
    const result = await execute();
    await completeOperation(database, operation, { result, isChargeable: isChargeable(result) });
    return result;
  } catch (error) {
    await cancelOperation(database, operation);
    throw error;
  }
}
