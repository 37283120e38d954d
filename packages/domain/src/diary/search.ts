import type { AnalysisFields, DiaryEntry } from '../records';
import { normalizeText } from '../text';
import { getEntryIngredients } from './resolveEntry';

const searchTextByEntry = new WeakMap<DiaryEntry, { analysis?: AnalysisFields; text: string }>();

function getSearchText(entry: DiaryEntry, analysis: AnalysisFields | undefined): string {
  const cached = searchTextByEntry.get(entry);
  if (cached && cached.analysis === analysis) return cached.text;

  const symptoms = entry.reactions.map(({ symptom }) => symptom);
  const ingredientNames = getEntryIngredients(entry, analysis).map(({ name }) => name);
  const text = toSearchKey([entry.text, ...symptoms, ...ingredientNames].join(' '));
  searchTextByEntry.set(entry, { analysis, text });
  return text;
}

/** Keyboards type an apostrophe in two ways, and users often omit it. */
function toSearchKey(text: string): string {
  return normalizeText(text.replace(/['’]/g, '').replace(/,/g, ' '));
}

/** Returns the entries whose text, symptoms and ingredients contain every word of `query`. */
export function searchEntries<Entry extends DiaryEntry>(
  entries: Entry[],
  analyses: ReadonlyMap<string, AnalysisFields>,
  query: string,
): Entry[] {
  const queryKey = toSearchKey(query);
  if (queryKey === '') return [];
  const words = queryKey.split(' ');
  return entries.filter((entry) => {
    const text = getSearchText(entry, analyses.get(entry.id));
    return words.every((word) => text.includes(word));
  });
}
