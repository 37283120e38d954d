import type { AnalysisFields, DiaryEntryFields } from '../records';

/** Both maps are keyed by entry id. */
export interface DiaryRecords {
  entries: ReadonlyMap<string, DiaryEntryFields>;
  analyses: ReadonlyMap<string, AnalysisFields>;
}
