import { analyzeMealText } from '../../meals';
import { type AnalysisFields, type DiaryEntry, UNKNOWN_MACROS } from '../../records';
import { createEntryFields } from '../entryFields';

export const NOW_MS = Date.parse('2027-01-08T12:00Z');

export function createMeal(text: string, overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  const fields = createEntryFields({ type: 'meal', text, occurredAt: NOW_MS, utcOffsetMinutes: 0 });
  return {
    ...fields,
    id: text,
    updatedAt: NOW_MS,
    mutationId: 'mutation',
    analysisRequestId: 'request',
    ...overrides,
  };
}

export function createAnalysis(
  text: string,
  overrides: Partial<AnalysisFields> = {},
): AnalysisFields {
  const { macros, ...assessment } = analyzeMealText(text);
  return {
    ...assessment,
    ...(macros ?? UNKNOWN_MACROS),
    analysisRequestId: 'request',
    suggestedIngredients: [],
    model: 'test',
    createdAt: NOW_MS,
    ...overrides,
  };
}
