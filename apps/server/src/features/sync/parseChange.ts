import { syncChangeSchema, type SyncResult } from '@platesift/domain/contracts/sync';
import { fieldsSchemaByCollection, PROFILE_ID } from '@platesift/domain/records';
import { validateInput } from '../../http/validation';
import { countFieldBytes, type ValidChange } from './changeStore';

/** Bounds the memory of a push, which reads and may return the stored version of each item. */
const MAX_RECORD_BYTES = 256 * 1024;

export type Rejection = Extract<SyncResult, { status: 'rejected' }>;

function createRejection(message: string): Rejection {
  return { status: 'rejected', code: 'invalid_record', message };
}

export function isValidChange(item: ValidChange | Rejection): item is ValidChange {
  return !('status' in item);
}

/** Validates one item of a sync request. */
export function parseChange(item: unknown): ValidChange | Rejection {
  const result = validateInput(syncChangeSchema, 'change', item);
  if (result.error) return createRejection(result.error.message);

  const change = result.value;
  if (change.collection === 'analyses') {
    return createRejection('Only the server writes collection "analyses"');
  }
  // A tombstone is permanent, so deleting the profile would prevent onboarding forever.
  if (change.collection === 'profiles' && (change.id !== PROFILE_ID || change.deleted)) {
    return createRejection(`A profile must have id ${PROFILE_ID} and cannot be deleted`);
  }
  if (change.deleted) return { ...change, fields: undefined };

  const fields = validateInput<Record<string, unknown>>(
    fieldsSchemaByCollection[change.collection],
    'fields',
    change.fields,
  );
  if (fields.error) return createRejection(fields.error.message);

  const validChange = { ...change, fields: fields.value };
  return countFieldBytes(validChange) <= MAX_RECORD_BYTES
    ? validChange
    : createRejection(`fields exceeds ${MAX_RECORD_BYTES} bytes as JSON`);
}
