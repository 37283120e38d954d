import { millisecondsInDay } from 'date-fns/constants';
import { isNotNil, orderBy, pick, uniq } from 'es-toolkit';
import {
  type AnalysisFields,
  DEFAULT_DIET_SETTINGS,
  type DiaryEntry,
  type DiaryEntryFields,
  type EntryType,
} from '../records';
import { normalizeText } from '../text';
import { createEntryFields } from './entryFields';
import type { EntryTime } from './localTime';
import { getEntryIngredients, isPhotoOnly, resolveEntry } from './resolveEntry';

export const FREQUENCY_WINDOW_DAYS = 30;
const MAX_SCANNED_ENTRY_COUNT = 500;
const MAX_FREQUENT_COUNT = 3;

export interface DuplicationCandidate {
  /** The newest entry with this text. */
  entry: DiaryEntry;
  /** The others with this text, newest first. */
  olderEntries: DiaryEntry[];
  /** The number of entries with this text in the last `FREQUENCY_WINDOW_DAYS`. */
  recentCount: number;
}

/** Returns the most frequent entries of `type`, then the most recent. `entries` are newest first. */
export function getDuplicationCandidates(
  entries: DiaryEntry[],
  type: EntryType,
  nowMs: number,
): DuplicationCandidate[] {
  const windowStartMs = nowMs - FREQUENCY_WINDOW_DAYS * millisecondsInDay;
  const describedEntries = entries
    .filter((entry) => entry.type === type)
    .slice(0, MAX_SCANNED_ENTRY_COUNT)
    .filter((entry) => entry.text !== '' && !isPhotoOnly(entry));

  const candidateByText = new Map<string, DuplicationCandidate>();
  for (const entry of describedEntries) {
    const text = normalizeText(entry.text);
    const candidate = candidateByText.get(text) ?? { entry, olderEntries: [], recentCount: 0 };
    if (candidate.entry !== entry) candidate.olderEntries.push(entry);
    if (entry.occurredAt >= windowStartMs) candidate.recentCount += 1;
    candidateByText.set(text, candidate);
  }

  const candidates = [...candidateByText.values()];
  const frequentCandidates = orderBy(candidates, ['recentCount'], ['desc'])
    .filter(({ recentCount }) => recentCount > 1)
    .slice(0, MAX_FREQUENT_COUNT);
  return uniq([...frequentCandidates, ...candidates]);
}

/** True when the text of `candidate` contains `typedText`, so that choosing it loses no input. */
export function completesText({ entry }: DuplicationCandidate, typedText: string): boolean {
  return normalizeText(entry.text).includes(normalizeText(typedText));
}

/**
 * Copies the ingredients and macros, so that the new entry needs no analysis. If `entry` has no
 * macros, the newest estimate for the same text applies.
 */
export function createDuplicateFields(
  { entry, olderEntries }: DuplicationCandidate,
  analyses: ReadonlyMap<string, AnalysisFields>,
  time: EntryTime,
): DiaryEntryFields {
  const estimates = [entry, ...olderEntries].map(
    (source) => resolveEntry(source, analyses.get(source.id), DEFAULT_DIET_SETTINGS)?.macros,
  );
  return createEntryFields({
    ...pick(entry, ['type', 'text', 'copiedRisk']),
    ...time,
    confirmedIngredients: getEntryIngredients(entry, analyses.get(entry.id)),
    copiedMacros: estimates.find(isNotNil) ?? null,
  });
}
