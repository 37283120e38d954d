import type { PatternQuery, PatternSummary } from '@platesift/domain/contracts/patterns';
import { composeSummary, getSummaryStartTime } from '@platesift/domain/patterns';
import { DEFAULT_DIET_SETTINGS, indexById, PROFILE_ID } from '@platesift/domain/records';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { analyses as analysesTable, entries as entriesTable } from '../../database/schema/records';
import { readRecord, readRecords } from '../sync/recordStore';

export async function summarizeDiary(
  database: Database,
  userId: string,
  query: PatternQuery,
): Promise<PatternSummary> {
  const isRecent = gte(entriesTable.occurredAt, getSummaryStartTime(query));
  const recentEntryIds = database
    .select({ id: entriesTable.id })
    .from(entriesTable)
    .where(and(eq(entriesTable.userId, userId), isRecent));

  const [entries, analyses, profile] = await Promise.all([
    readRecords(database, userId, 'entries', isRecent),
    readRecords(database, userId, 'analyses', inArray(analysesTable.id, recentEntryIds)),
    readRecord(database, userId, 'profiles', PROFILE_ID),
  ]);
  const diary = { entries: indexById(entries), analyses: indexById(analyses) };
  return composeSummary(diary, query, profile ?? DEFAULT_DIET_SETTINGS);
}
