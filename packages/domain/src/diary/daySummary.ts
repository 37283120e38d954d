import { countBy, isNotNil } from 'es-toolkit';
import { sumMacros } from '../foods';
import type { AnalysisFields, DiaryEntry, DietSettings, EntryType, Macros } from '../records';
import { resolveEntry } from './resolveEntry';

export interface DaySummary {
  countByType: Partial<Record<EntryType, number>>;
  /** Null when no entry has an estimate. */
  macros: Macros | null;
  /** The number of meals and drinks. */
  foodEntryCount: number;
  /** The number of meals and drinks that `macros` includes. */
  estimatedEntryCount: number;
  /** True when an included entry has a food that its estimate omits. */
  hasPartialMacros: boolean;
}

export function summarizeDay(
  entries: DiaryEntry[],
  analyses: ReadonlyMap<string, AnalysisFields>,
  settings: DietSettings,
): DaySummary {
  const foodEntries = entries
    .map((entry) => resolveEntry(entry, analyses.get(entry.id), settings))
    .filter(isNotNil);
  const estimates = foodEntries.map(({ macros }) => macros).filter(isNotNil);
  return {
    countByType: countBy(entries, ({ type }) => type),
    macros: estimates.length > 0 ? sumMacros(estimates) : null,
    foodEntryCount: foodEntries.length,
    estimatedEntryCount: estimates.length,
    hasPartialMacros: foodEntries.some(({ hasPartialMacros }) => hasPartialMacros),
  };
}
