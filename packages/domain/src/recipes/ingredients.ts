import { compact } from 'es-toolkit';
import { getFood, resolveFoodName, scanTerms } from '../foods';
import type { FoodReference, RecipeIngredient } from '../records';
import { getFoodIngredients, type RecipeContent } from './content';
import type { IngredientText } from './plainText/ingredientLine';

const PART_SEPARATOR_PATTERN = /[,;()&]| (?:and|or|plus) /i;
/** Matches "sliced into batons" and "stalks removed", but not "crushed amaretti". */
const PREPARATION_PATTERN =
  /^(?:(?:[a-z]+(?:ed|ly)|cut|torn|broken|extra|more) )*(?:into|to|for|at|if|about|overnight|length(?:ways|wise))\b|[^e]ed$/i;

/** Matches "ribs removed", "tails on" and "rinsed until the water runs clear", which add no food. */
const NON_FOOD_NOTE_PATTERN =
  /^[a-z]+ (?:removed|discarded)$|^(?:tail|shell|head)s? (?:left )?on$|^[a-z]+ed until the water /i;

/** Keeps the name as written and adds the food that it names, if any. */
export function createIngredient({ qty, name }: IngredientText): RecipeIngredient {
  return { ...resolveFoodName(name), name, qty, have: false };
}

/** True for "cut into thin wedges" or "stalks removed", which name no food. */
function isPreparationNote(text: string): boolean {
  if (NON_FOOD_NOTE_PATTERN.test(text)) return true;
  const kinds = scanTerms(text).map((term) => term.kind);
  if (kinds.includes('food')) return false;
  return !kinds.includes('unknown') || PREPARATION_PATTERN.test(text);
}

/**
 * Returns one reference for each food of an ingredient line, as for "salt and pepper". A part that
 * is neither a known food nor a preparation note is returned without a `foodId`.
 */
export function resolveIngredientFoods(ingredient: FoodReference): FoodReference[] {
  if (getFood(ingredient.foodId)) return [ingredient];
  const parts = compact(ingredient.name.split(PART_SEPARATOR_PATTERN).map((part) => part.trim()));
  if (parts.length === 0) return [ingredient];
  return parts
    .filter((part, index) => index === 0 || !isPreparationNote(part))
    .map((part) => ({ ...resolveFoodName(part), name: part }));
}

export function resolveRecipeFoods(recipe: RecipeContent): FoodReference[] {
  return getFoodIngredients(recipe).flatMap(resolveIngredientFoods);
}
