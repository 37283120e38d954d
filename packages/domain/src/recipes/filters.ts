import { z } from 'zod';
import { containsDairy, getFamilies, getFodmapGroups, getFood, isVegetarianFood } from '../foods';
import type { DietSettings, FoodReference } from '../records';
import type { RecipeContent } from './content';
import { resolveRecipeFoods } from './ingredients';

export const recipeFilterSchema = z.enum(['quick', 'vegetarian', 'dairy_free', 'lower_fodmap']);
export type RecipeFilter = z.infer<typeof recipeFilterSchema>;

export const RECIPE_FILTER_LABELS: Record<RecipeFilter, string> = {
  quick: 'Quick',
  vegetarian: 'Vegetarian',
  dairy_free: 'Dairy-free',
  lower_fodmap: 'Lower FODMAP',
};

const MAX_QUICK_MINUTES = 30;

/** Counts the groups that a user with IBS chose. For everyone else, all groups count. */
export function isHighFodmap(
  reference: FoodReference,
  { hasIbs, fodmapGroups }: DietSettings,
): boolean {
  const hasSelectedGroups = hasIbs && fodmapGroups.length > 0;
  return getFodmapGroups(reference).some(
    (group) => !hasSelectedGroups || fodmapGroups.includes(group),
  );
}

/** An unrecognized food could be anything, so it fails every filter on ingredients. */
export function matchesFoodFilters(
  reference: FoodReference,
  filters: RecipeFilter[],
  settings: DietSettings,
): boolean {
  const isKnown = getFood(reference.foodId) !== undefined;
  const families = getFamilies(reference);
  const isMatchByFilter: Record<RecipeFilter, boolean> = {
    quick: true,
    vegetarian: isKnown && isVegetarianFood({ families }),
    dairy_free: isKnown && !containsDairy({ families }),
    lower_fodmap: isKnown && !isHighFodmap(reference, settings),
  };
  return filters.every((filter) => isMatchByFilter[filter]);
}

export function matchesTimeFilter(minutes: number | null, filters: RecipeFilter[]): boolean {
  return !filters.includes('quick') || (minutes !== null && minutes <= MAX_QUICK_MINUTES);
}

export function matchesFilters(
  recipe: RecipeContent,
  filters: RecipeFilter[],
  settings: DietSettings,
): boolean {
  if (filters.length === 0) return true;
  return (
    matchesTimeFilter(recipe.minutes, filters) &&
    resolveRecipeFoods(recipe).every((food) => matchesFoodFilters(food, filters, settings))
  );
}
