import { once, uniq } from 'es-toolkit';
import { normalizeText } from '../text';
import { type Food, getAllFoods, getFood } from './catalog';
import { resolveFoodName } from './names';

const DEFAULT_RESULT_LIMIT = 8;

interface SearchOptions {
  limit?: number;
  ingredientsOnly?: boolean;
}

/** Each word is preceded by a space, so `includes` matches only at the start of a word. */
function toSearchKey(text: string): string {
  return ` ${normalizeText(text.replace(/['’]/g, '').replace(/-/g, ' '))}`;
}

/** Shorter names come first, so that "tomato" precedes "tomato purée". */
const getSearchEntries = once(() =>
  getAllFoods()
    .map((food) => ({
      food,
      nameKey: toSearchKey(food.name),
      aliasesKey: ` ${food.aliases.join(', ')}`,
    }))
    .sort((first, second) => first.nameKey.length - second.nameKey.length),
);

/** Autocomplete. Ranks the food that `query` names, then name prefixes, name words and aliases. */
export function searchFoods(
  query: string,
  { limit = DEFAULT_RESULT_LIMIT, ingredientsOnly = false }: SearchOptions = {},
): Food[] {
  const key = toSearchKey(query);
  if (key === ' ') return [];
  const entries = getSearchEntries();
  const matches = [
    ...entries.filter(({ nameKey }) => nameKey.startsWith(key)),
    ...entries.filter(({ nameKey }) => nameKey.includes(key)),
    ...entries.filter(({ aliasesKey }) => aliasesKey.includes(key)),
  ].map(({ food }) => food);
  const exactMatch = getFood(resolveFoodName(query).foodId);
  return uniq(exactMatch ? [exactMatch, ...matches] : matches)
    .filter((food) => food.isIngredient || !ingredientsOnly)
    .slice(0, limit);
}
