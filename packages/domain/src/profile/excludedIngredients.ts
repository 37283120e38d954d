import { differenceBy, uniqBy, xorBy } from 'es-toolkit';
import { resolveFoodName } from '../foods';
import type { FoodReference } from '../records';
import { COMMON_EXCLUDED_INGREDIENTS, getExclusionKey, isKnownExclusion } from '../sensitivities';
import { splitNames } from './nameLists';

const CONJUNCTION_PATTERN = / (?:and|or|&|\+) | ?\/ ?/i;

/** Splits "onion and garlic", but not the name of one food, such as "fish and chips". */
function splitConjunction(name: string): string[] {
  const parts = name.split(CONJUNCTION_PATTERN);
  const namesSeveralFoods =
    !isKnownExclusion({ name }) && parts.every((part) => isKnownExclusion({ name: part }));
  return namesSeveralFoods ? parts : [name];
}

/** Keeps the user's word, because it can name a whole family, as "dairy" does. */
function toExcludedIngredient(name: string): FoodReference {
  const { foodId } = resolveFoodName(name);
  return { ...(foodId && { foodId }), name: name.toLowerCase() };
}

export function hasExcludedIngredient(
  excludedIngredients: FoodReference[],
  ingredient: FoodReference,
): boolean {
  return excludedIngredients.map(getExclusionKey).includes(getExclusionKey(ingredient));
}

/** Appends each food named in `text`, unless an entry with the same meaning is listed. */
export function addTypedIngredients(
  excludedIngredients: FoodReference[],
  text: string,
): FoodReference[] {
  const additions = splitNames(text).flatMap(splitConjunction).map(toExcludedIngredient);
  return uniqBy([...excludedIngredients, ...additions], getExclusionKey);
}

export function toggleExcludedIngredient(
  excludedIngredients: FoodReference[],
  ingredient: FoodReference,
): FoodReference[] {
  return xorBy(excludedIngredients, [ingredient], getExclusionKey);
}

/** Returns the entries that `COMMON_EXCLUDED_INGREDIENTS` does not offer. */
export function getCustomIngredients(excludedIngredients: FoodReference[]): FoodReference[] {
  return differenceBy(excludedIngredients, COMMON_EXCLUDED_INGREDIENTS, getExclusionKey);
}
