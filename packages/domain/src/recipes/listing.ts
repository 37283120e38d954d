import { memoize, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { getFood, getStem, isKindOfFood, findFoodsInText } from '../foods';
import type { DietSettings, Recipe } from '../records';
import { normalizeText, tokenizeWords } from '../text';
import { matchesFilters, type RecipeFilter } from './filters';

export const recipeSortOrderSchema = z.enum(['newest', 'title', 'quickest', 'last_cooked']);
export type RecipeSortOrder = z.infer<typeof recipeSortOrderSchema>;

export const RECIPE_SORT_LABELS: Record<RecipeSortOrder, string> = {
  newest: 'Newest first',
  title: 'A to Z',
  quickest: 'Quickest first',
  last_cooked: 'Recently cooked',
};

interface RecipeQuery {
  query: string;
  filters: RecipeFilter[];
  sortOrder: RecipeSortOrder;
  cookedTimesByRecipeId: ReadonlyMap<string, number[]>;
  settings: DietSettings;
}

/** Matches when each query word starts a word of the title or ingredients, in either number. */
function matchesWords({ title, ingredients }: Recipe, queryWords: string[]): boolean {
  const names = ingredients.map(({ foodId, name }) => `${name} ${getFood(foodId)?.name ?? ''}`);
  const words = tokenizeWords([title, ...names].join(' ')).map((token) => token.text);
  return queryWords.every((queryWord) => {
    const stem = getStem(queryWord);
    return words.some((word) => word.startsWith(queryWord) || word.startsWith(stem));
  });
}

function createSearchMatcher(query: string): (recipe: Recipe) => boolean {
  const queryWords = tokenizeWords(query).map((token) => token.text);
  if (queryWords.length === 0) return () => true;

  // A single word also matches by meaning: "zucchini" finds courgette, and "cheese" finds feta.
  const [food] = queryWords.length === 1 ? findFoodsInText(query) : [];
  return (recipe) =>
    recipe.ingredients.some(({ foodId }) => food && foodId && isKindOfFood(foodId, food.id)) ||
    matchesWords(recipe, queryWords);
}

/** Searches, filters and sorts `recipes`. Ties are ordered newest first. */
export function queryRecipes<Item extends Recipe>(
  recipes: Item[],
  { query, filters, sortOrder, cookedTimesByRecipeId, settings }: RecipeQuery,
): Item[] {
  const getSortKeyByOrder: Record<RecipeSortOrder, (recipe: Recipe) => number | string> = {
    newest: ({ createdAt }) => -createdAt,
    // `sortBy` computes a key for every comparison.
    title: memoize(({ title }: Recipe) => normalizeText(title)),
    quickest: ({ minutes }) => minutes ?? Infinity,
    last_cooked: ({ id }) => -(cookedTimesByRecipeId.get(id)?.[0] ?? 0),
  };
  const matches = recipes
    .filter(createSearchMatcher(query))
    .filter((recipe) => matchesFilters(recipe, filters, settings));
  return sortBy(matches, [getSortKeyByOrder[sortOrder], getSortKeyByOrder.newest]);
}
