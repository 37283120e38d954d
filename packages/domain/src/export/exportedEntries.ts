import { getDayIndex, isRiskVisible, resolveEntry } from '../diary';
import type { DiaryRecords } from '../patterns';
import type {
  DiaryEntryFields,
  DietSettings,
  FoodReference,
  Macros,
  RiskAssessment,
} from '../records';

export interface ExportedEntry {
  entry: DiaryEntryFields;
  dayIndex: number;
  ingredients: FoodReference[];
  /** Null unless the entry shows a risk in the diary. */
  risk: RiskAssessment | null;
  macros: Macros | null;
}

interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
}

const ALL_DAYS: DayRange = { firstDayIndex: -Infinity, lastDayIndex: Infinity };

/** Returns the entries of the given local days, ordered by day and then by time. */
export function listExportedEntries(
  { entries, analyses }: DiaryRecords,
  settings: DietSettings,
  { firstDayIndex, lastDayIndex }: DayRange = ALL_DAYS,
): ExportedEntry[] {
  return [...entries]
    .map(([id, entry]) => ({ id, entry, dayIndex: getDayIndex(entry) }))
    .filter(({ dayIndex }) => dayIndex >= firstDayIndex && dayIndex <= lastDayIndex)
    .sort(
      (first, second) =>
        first.dayIndex - second.dayIndex || first.entry.occurredAt - second.entry.occurredAt,
    )
    .map(({ id, entry, dayIndex }) => {
      const resolvedEntry = resolveEntry(entry, analyses.get(id), settings);
      return {
        entry,
        dayIndex,
        ingredients: resolvedEntry?.ingredients ?? [],
        risk: resolvedEntry && isRiskVisible(resolvedEntry) ? resolvedEntry : null,
        macros: resolvedEntry?.macros ?? null,
      };
    });
}
