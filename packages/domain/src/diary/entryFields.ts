import type { DiaryEntryFields } from '../records';
import type { EntryTime } from './localTime';

export type NewEntry = Pick<DiaryEntryFields, 'type'> & EntryTime & Partial<DiaryEntryFields>;

/** Completes `newEntry` with the empty value of each omitted field. */
export function createEntryFields(newEntry: NewEntry): DiaryEntryFields {
  return {
    text: '',
    photoKey: null,
    voiceTranscript: null,
    reactions: [],
    stoolType: null,
    confirmedIngredients: null,
    copiedMacros: null,
    copiedRisk: null,
    recipeId: null,
    analysisRequestId: null,
    ...newEntry,
  };
}

/** True for meals and drinks, the types that have ingredients. */
export function isFoodEntry({ type }: Pick<DiaryEntryFields, 'type'>): boolean {
  return type === 'meal' || type === 'drink';
}
