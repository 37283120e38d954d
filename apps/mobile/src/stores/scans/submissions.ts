import { isSubmittable, summarizeProductRecord } from '@platesift/domain/scans';
import { z } from 'zod';
import { hasErrorCode } from '../../api/ApiError';
import { putProductSubmission } from '../../api/products';
import type { Session } from '../../runtime/session';
import { RecordNotFoundError } from '../recordEditor';
import type { StoredValueDefinition } from '../valueStore';
import { getScan, listScans } from './scanRecords';

type SubmissionContext = Pick<Session, 'api' | 'records' | 'values' | 'clock'>;

/** The latest edit of each scan with a barcode that this device has not submitted yet. */
const PENDING_SUBMISSIONS: StoredValueDefinition<{ scanId: string; mutationId: string }[]> = {
  key: 'pendingSubmissions',
  schema: z.array(z.object({ scanId: z.string(), mutationId: z.string() })),
  defaultValue: [],
};

export async function scheduleSubmission(session: Session, scanId: string): Promise<void> {
  const { values, sync } = session;
  const scan = getScan(session, scanId);
  if (!scan?.barcode) return;
  const others = values.getValue(PENDING_SUBMISSIONS).filter((edit) => edit.scanId !== scanId);
  await values.setValue(PENDING_SUBMISSIONS, [...others, { scanId, mutationId: scan.mutationId }]);
  void sync.requestRun();
}

async function submitScan(context: SubmissionContext, scanId: string): Promise<void> {
  const scan = getScan(context, scanId);
  if (!scan || !isSubmittable(scan, listScans(context), context.clock.getNowMs())) return;

  const { barcode, productName, ingredientsText, hasConfirmedClaim } = scan;
  const submission = { name: productName ?? '', ingredientsText, hasConfirmedClaim };
  try {
    const product = await putProductSubmission(context.api, barcode, submission);
    const productRecord = summarizeProductRecord(product, scan);
    await context.records.updateRecord('scans', scanId, () => ({ productRecord }));
  } catch (error) {
    const isPermanent =
      hasErrorCode(error, 'invalid_request', 'not_found', 'storage_limit_reached') ||
      error instanceof RecordNotFoundError;
    if (!isPermanent) throw error;
  }
}

/** A step of the sync loop: submits each complete label and stores the resulting shared record. */
export async function submitPendingScans(context: SubmissionContext): Promise<void> {
  const { values } = context;
  for (const { scanId, mutationId } of values.getValue(PENDING_SUBMISSIONS)) {
    await submitScan(context, scanId);
    // An edit made during the request has another `mutationId`, so it stays pending.
    await values.setValue(
      PENDING_SUBMISSIONS,
      values.getValue(PENDING_SUBMISSIONS).filter((edit) => edit.mutationId !== mutationId),
    );
  }
}
