import { randomUUID } from 'node:crypto';
import { assessLabelText } from '@platesift/domain/gluten';
import type { ProductSubmission } from '@platesift/domain/products';
import { and, eq, ne } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { withAccountLock } from '../../database/accountLock';
import type { Database } from '../../database/connection';
import { productSubmissions } from '../../database/schema/products';

export const MAX_SUBMISSIONS_PER_ACCOUNT = 20_000;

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

/**
 * Replaces the submitter's earlier submission for the barcode. An empty `name` keeps its name.
 * Resolves to false, and stores nothing, past `MAX_SUBMISSIONS_PER_ACCOUNT` barcodes.
 */
export function saveSubmission(database: Database, submission: NewSubmission): Promise<boolean> {
  const row = {
    ...submission,
    findingsKey: createFindingsKey(submission),
    submittedAt: Date.now(),
  };
  return withAccountLock(database, row.submitterId, async (transaction) => {
    const otherSubmissionCount = await transaction.$count(
      productSubmissions,
      and(
        eq(productSubmissions.submitterId, row.submitterId),
        ne(productSubmissions.barcode, row.barcode),
      ),
    );
    if (otherSubmissionCount >= MAX_SUBMISSIONS_PER_ACCOUNT) return false;

    await transaction
      .insert(productSubmissions)
      .values({ ...row, id: randomUUID() })
      .onDuplicateKeyUpdate({ set: { ...row, name: row.name === '' ? undefined : row.name } });
    return true;
  });
}
