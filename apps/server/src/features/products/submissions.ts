import { randomUUID } from 'node:crypto';
import { assessLabelText } from '@platesift/domain/gluten';
import type { ProductSubmission } from '@platesift/domain/products';
import { uniq } from 'es-toolkit';
import { withAccountLock } from '../../database/accountLock';
import type { Database } from '../../database/connection';
import { productSubmissions } from '../../database/schema/products';

export interface NewSubmission extends Omit<ProductSubmission, 'submittedAt'> {
  barcode: string;
  submitterId: string;
}

function createFindingsKey(submission: NewSubmission): string {
  const { ingredientsText, incompleteCause, hasConfirmedClaim } = submission;
  const { outcome, flagged } = assessLabelText(ingredientsText, {
    source: 'product_record',
    incompleteCause,
    hasConfirmedClaim,
  });
  return [outcome, incompleteCause, ...uniq(flagged.map((flag) => flag.kind)).sort()].join();
}

/** Replaces the submitter's earlier submission for the barcode. An empty `name` keeps its name. */
export async function saveSubmission(database: Database, submission: NewSubmission): Promise<void> {
  const row = {
    ...submission,
    findingsKey: createFindingsKey(submission),
    submittedAt: Date.now(),
  };
  await withAccountLock(database, submission.submitterId, (transaction) =>
    transaction
      .insert(productSubmissions)
      .values({ ...row, id: randomUUID() })
      .onDuplicateKeyUpdate({ set: { ...row, name: row.name === '' ? undefined : row.name } }),
  );
}
