import type { FodmapGroup, FoodReference } from '../records';
import { type Food, getFood } from './catalog';
import type { FoodFamily } from './schema';

export interface PatternTag {
  id: string;
  name: string;
}

export const FAMILY_NAMES: Record<FoodFamily, string> = {
  milk: 'dairy',
  egg: 'eggs',
  peanuts: 'peanuts',
  nuts: 'tree nuts',
  soy: 'soya',
  sesame: 'sesame',
  fish: 'fish',
  shellfish: 'shellfish',
  meat: 'meat',
  alliums: 'onion family',
  legumes: 'beans and pulses',
  corn: 'corn',
  chili: 'spicy food',
  caffeine: 'caffeine',
  alcohol: 'alcohol',
};

const NON_VEGETARIAN_FAMILIES: FoodFamily[] = ['meat', 'fish', 'shellfish'];

export function isVegetarianFood(food: Food): boolean {
  return !food.families.some((family) => NON_VEGETARIAN_FAMILIES.includes(family));
}

export function containsDairy(food: Food): boolean {
  return food.families.includes('milk');
}

/** A gluten-free variant loses the fructans of its grain, but keeps those of onion and garlic. */
export function getFodmapGroups({ foodId, isGlutenFree }: FoodReference): FodmapGroup[] {
  const food = getFood(foodId);
  if (!food) return [];
  return isGlutenFree && food.grain && !food.families.includes('alliums')
    ? food.fodmapGroups.filter((group) => group !== 'fructans')
    : food.fodmapGroups;
}

export function getPatternTags(reference: FoodReference): PatternTag[] {
  const food = getFood(reference.foodId);
  if (!food) return [];
  const hasGluten = food.glutenClass === 'contains' && !reference.isGlutenFree;
  return [
    ...(hasGluten ? [{ id: 'gluten', name: 'gluten' }] : []),
    ...food.families.map((family) => ({ id: `family:${family}`, name: FAMILY_NAMES[family] })),
    ...getFodmapGroups(reference).map((group) => ({
      id: `fodmap:${group}`,
      name: group === 'gos' ? 'GOS' : group,
    })),
  ];
}
