import { memoize } from 'es-toolkit';
import { parseMealIngredients } from '../meals';
import type { AnalysisFields, DiaryEntry } from '../records';
import { normalizeText } from '../text';
import { getStoredIngredients } from './resolveEntry';

type AnalysisMap = ReadonlyMap<string, AnalysisFields>;

export const SEARCH_PAGE_SIZE = 50;

const searchTextByEntry = new WeakMap<DiaryEntry, { analysis?: AnalysisFields; text: string }>();
/** Lets a repeated search read one array instead of making two map lookups for each entry. */
const searchTextsByList = new WeakMap<DiaryEntry[], { analyses: AnalysisMap; texts: string[] }>();

/** Returns the search texts computed so far, at the indexes of `entries`. */
function getCachedTexts(entries: DiaryEntry[], analyses: AnalysisMap): string[] {
  const cached = searchTextsByList.get(entries);
  const texts = cached?.analyses === analyses ? cached.texts : [];
  searchTextsByList.set(entries, { analyses, texts });
  return texts;
}

function getSearchText(
  entry: DiaryEntry,
  analysis: AnalysisFields | undefined,
  parseText: typeof parseMealIngredients,
): string {
  const cached = searchTextByEntry.get(entry);
  if (cached && cached.analysis === analysis) return cached.text;

  const symptoms = entry.reactions.map(({ symptom }) => symptom);
  const ingredients = getStoredIngredients(entry, analysis) ?? parseText(entry.text);
  const ingredientNames = ingredients.map(({ name }) => name);
  const text = toSearchKey([entry.text, ...symptoms, ...ingredientNames].join(' '));
  searchTextByEntry.set(entry, { analysis, text });
  return text;
}

/** Keyboards type an apostrophe in two ways, and users often omit it. */
function toSearchKey(text: string): string {
  return normalizeText(text.replace(/['’]/g, '').replace(/,/g, ' '));
}

/** Returns the first `maxCount` entries with every word of `query` in their text, symptoms or ingredients. */
export function searchEntries<Entry extends DiaryEntry>(
  entries: Entry[],
  analyses: AnalysisMap,
  query: string,
  maxCount: number,
): Entry[] {
  const queryKey = toSearchKey(query);
  if (queryKey === '') return [];
  const words = queryKey.split(' ');
  // Parsing dominates the first search, and a diary repeats many texts.
  const parseText = memoize(parseMealIngredients);
  const texts = getCachedTexts(entries, analyses);

  const matches: Entry[] = [];
  entries.forEach((entry, index) => {
    if (matches.length === maxCount) return;
    const text = (texts[index] ??= getSearchText(entry, analyses.get(entry.id), parseText));
    if (words.every((word) => text.includes(word))) matches.push(entry);
  });
  return matches;
}
