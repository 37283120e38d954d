import type { ProductResponse } from '@platesift/domain/contracts/labels';
import { deriveProductRecord, RECENT_SUBMISSION_AGE_MS } from '@platesift/domain/products';
import { eq, getTableColumns, lte, or, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';
import { productSubmissions } from '../../database/schema/products';
import { ApiError } from '../../http/ApiError';

/** Resolves to the record that `viewerId` sees, or throws `not_found`. */
type LookUpProduct = (barcode: string, viewerId: string) => Promise<ProductResponse>;

const SUBMISSIONS_PER_GROUP = 3;
/** The total length of the cache's keys: about 10,000 products. */
const MAX_CACHED_CHARACTER_COUNT = 16_000_000;

/**
 * A lookup is one SELECT. It assesses the viewer's submission and the newest few of each group with
 * equal findings, so a popular product stays fast and no number of submissions displaces a warning.
 */
export function prepareProductLookup(database: Database): LookUpProduct {
  const { id, barcode, submitterId, name, findingsKey, submittedAt } = productSubmissions;
  const rankedSubmissions = database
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
    .select({ ...getTableColumns(productSubmissions), recentCount: rankedSubmissions.recentCount })
    .from(rankedSubmissions)
    .innerJoin(productSubmissions, eq(id, rankedSubmissions.id))
    .where(
      or(
        lte(rankedSubmissions.recencyRank, SUBMISSIONS_PER_GROUP),
        eq(submitterId, sql.placeholder('viewerId')),
      ),
    )
    .prepare();
  const recordCache = new LRUCache<string, ProductResponse>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (_record, key) => key.length,
  });

  return async (barcode, viewerId) => {
    const nowMs = Date.now();
    const recentSince = nowMs - RECENT_SUBMISSION_AGE_MS;
    const submissions = await query.execute({ barcode, viewerId, recentSince });

    // Assessing the texts costs more than the query. The key holds every input of the result, so an
    // entry is never stale: `recentCount` in each row changes when a submission becomes outdated.
    const isSubmitter = submissions.some((submission) => submission.submitterId === viewerId);
    const cacheKey = JSON.stringify([submissions, isSubmitter && viewerId]);
    const record =
      recordCache.get(cacheKey) ?? deriveProductRecord({ barcode, submissions, viewerId, nowMs });
    if (record === null) {
      throw new ApiError('not_found', `barcode ${barcode} has no product record`);
    }
    recordCache.set(cacheKey, record);

    const recentCount = submissions[0]?.recentCount ?? 0;
    return { ...record, sourceScanCount: Math.max(record.sourceScanCount, recentCount) };
  };
}
