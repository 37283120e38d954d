import type { ProductResponse } from '@platesift/domain/contracts/labels';
import { deriveProductRecord, RECENT_SUBMISSION_AGE_MS } from '@platesift/domain/products';
import { eq, getTableColumns, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { productSubmissions } from '../../database/schema/products';
import { ApiError } from '../../http/ApiError';

/** Resolves to the record that `viewerId` sees, or throws `not_found`. */
type LookUpProduct = (barcode: string, viewerId: string) => Promise<ProductResponse>;

const SUBMISSIONS_PER_GROUP = 3;

/**
 * A lookup is one SELECT. It assesses the viewer's submission and the newest few of each group with
 * equal findings, so a popular product stays fast and no number of submissions displaces a warning.
 */
export function prepareProductLookup(database: Database): LookUpProduct {
  const { id, barcode, submitterId, name, findingsKey, submittedAt } = productSubmissions;
  const ranked = database
    .select({
      id,
      recencyRank: sql<number>`ROW_NUMBER() OVER (
        PARTITION BY ${findingsKey}, ${submitterId} IS NULL, ${name} = ''
        ORDER BY ${submittedAt} DESC
      )`.as('recencyRank'),
      recentCount: sql`SUM(${submittedAt} >= ${sql.placeholder('recentSince')}) OVER ()`
        .mapWith(Number)
        .as('recentCount'),
    })
    .from(productSubmissions)
    .where(eq(barcode, sql.placeholder('barcode')))
    .as('ranked');
  const query = database
    .select({ ...getTableColumns(productSubmissions), recentCount: ranked.recentCount })
    .from(ranked)
    .innerJoin(productSubmissions, eq(id, ranked.id))
    .where(
      or(
        lte(ranked.recencyRank, SUBMISSIONS_PER_GROUP),
        eq(submitterId, sql.placeholder('viewerId')),
      ),
    )
    .prepare();

  return async (barcode, viewerId) => {
    const nowMs = Date.now();
    const recentSince = nowMs - RECENT_SUBMISSION_AGE_MS;
    const submissions = await query.execute({ barcode, viewerId, recentSince });
    const record = deriveProductRecord({ barcode, submissions, viewerId, nowMs });
    if (record === null)
      throw new ApiError('not_found', `barcode ${barcode} has no product record`);

    const recentCount = submissions[0]?.recentCount ?? 0;
    return { ...record, sourceScanCount: Math.max(record.sourceScanCount, recentCount) };
  };
}
