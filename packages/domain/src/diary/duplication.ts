import { millisecondsInDay } from 'date-fns/constants';
import { orderBy, uniq } from 'es-toolkit';
import type { DiaryEntryFields, EntryType } from '../records';
import { normalizeText } from '../text';
import { createEntryFields } from './entryFields';
import type { EntryTime } from './localTime';
import { isPhotoOnly, type ResolvedEntry } from './resolveEntry';

export const FREQUENCY_WINDOW_DAYS = 30;
const MAX_SCANNED_ENTRY_COUNT = 500;
const MAX_FREQUENT_COUNT = 3;
const MAX_CANDIDATE_COUNT = 6;

export interface DuplicationCandidate<Entry> {
  /** The newest entry with this text. */
  entry: Entry;
  /** The number of entries with this text in the last `FREQUENCY_WINDOW_DAYS`. */
  recentCount: number;
}

/** Returns the most frequent entries of `type`, then the most recent. `entries` are newest first. */
export function getDuplicationCandidates<Entry extends DiaryEntryFields>(
  entries: Entry[],
  type: EntryType,
  nowMs: number,
): DuplicationCandidate<Entry>[] {
  const windowStartMs = nowMs - FREQUENCY_WINDOW_DAYS * millisecondsInDay;
  const describedEntries = entries
    .filter((entry) => entry.type === type)
    .slice(0, MAX_SCANNED_ENTRY_COUNT)
    .filter((entry) => entry.text !== '' && !isPhotoOnly(entry));

  const candidateByText = new Map<string, DuplicationCandidate<Entry>>();
  for (const entry of describedEntries) {
    const text = normalizeText(entry.text);
    const candidate = candidateByText.get(text) ?? { entry, recentCount: 0 };
    if (entry.occurredAt >= windowStartMs) candidate.recentCount += 1;
    candidateByText.set(text, candidate);
  }

  const candidates = [...candidateByText.values()];
  const frequentCandidates = orderBy(candidates, ['recentCount'], ['desc'])
    .filter(({ recentCount }) => recentCount > 1)
    .slice(0, MAX_FREQUENT_COUNT);
  return uniq([...frequentCandidates, ...candidates]).slice(0, MAX_CANDIDATE_COUNT);
}

/** Copies the ingredients and macros, so that the new entry needs no analysis. */
export function createDuplicateFields(
  { type, text, copiedRisk }: DiaryEntryFields,
  { ingredients, macros }: ResolvedEntry,
  time: EntryTime,
): DiaryEntryFields {
  return createEntryFields({
    type,
    text,
    ...time,
    confirmedIngredients: ingredients,
    copiedMacros: macros,
    copiedRisk,
  });
}
