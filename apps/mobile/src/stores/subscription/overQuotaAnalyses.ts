import type { LocalRecord } from '../localRecord';
import type { RecordStore } from '../recordStore';

type EntryById = ReadonlyMap<string, LocalRecord<'entries'>>;

/** True when the server answered 402 for an analysis that was pending in `previousEntries`. */
export function hasNewOverQuotaAnalysis(entries: EntryById, previousEntries: EntryById): boolean {
  if (entries === previousEntries) return false;
  return [...entries.values()].some(
    ({ id, analysisJob }) =>
      analysisJob?.state === 'quota_exceeded' &&
      previousEntries.get(id)?.analysisJob?.state === 'pending',
  );
}

/** Leaves `updatedAt` unchanged, so that it cannot supersede an edit made on another device. */
export function resumeOverQuotaAnalyses(store: RecordStore): Promise<void> {
  return store.runTransaction('entries', ({ records }) =>
    [...records.values()].flatMap((entry) => {
      if (entry.analysisJob?.state !== 'quota_exceeded') return [];
      const analysisJob = { ...entry.analysisJob, state: 'pending' as const };
      return [{ id: entry.id, record: { ...entry, analysisJob } }];
    }),
  );
}
