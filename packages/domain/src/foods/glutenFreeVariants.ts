import { isSubset } from 'es-toolkit';
import type { FoodReference } from '../records';
import { type Food, getFood, toFoodReference } from './catalog';

const GLUTEN_SOURCE_IDS = new Set([
  'gluten',
  'seitan',
  'wheat',
  'wheat-bran',
  'bulgur',
  'spelt',
  'barley',
  'rye',
  'rye-flour',
]);

/** False for foods without gluten, and for the grains themselves. */
export function hasGlutenFreeVariant({ id, glutenClass }: Food): boolean {
  return glutenClass !== 'none' && glutenClass !== 'gluten_free_oats' && !GLUTEN_SOURCE_IDS.has(id);
}

export function isGlutenFreeVariant(food: Food): boolean {
  return food.id.startsWith('gluten-free-');
}

/**
 * Returns the reference for `food` described as gluten-free. The catalog's variant is used only if
 * it keeps the food's families: gluten-free chicken stock still contains meat.
 */
export function toGlutenFreeReference(food: Food): FoodReference {
  if (!hasGlutenFreeVariant(food)) return toFoodReference(food);
  const substitute = getFood(food.glutenFreeSubstituteId);
  return substitute &&
    isGlutenFreeVariant(substitute) &&
    isSubset(substitute.families, food.families)
    ? toFoodReference(substitute)
    : { ...toFoodReference(food), isGlutenFree: true };
}
