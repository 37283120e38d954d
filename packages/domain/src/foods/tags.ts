import { difference } from 'es-toolkit';
import type { FodmapGroup, FoodReference } from '../records';
import { type Food, getFood } from './catalog';
import { getReferenceQualifier } from './qualifiers';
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

export function getFamilies(reference: FoodReference): FoodFamily[] {
  const families = getFood(reference.foodId)?.families ?? [];
  return difference(families, getReferenceQualifier(reference)?.families ?? []);
}

export function isVegetarianFood({ families }: Pick<Food, 'families'>): boolean {
  return !families.some((family) => NON_VEGETARIAN_FAMILIES.includes(family));
}

export function containsDairy({ families }: Pick<Food, 'families'>): boolean {
  return families.includes('milk');
}

/** A gluten-free variant loses the fructans of its grain, but keeps those of onion and garlic. */
export function getFodmapGroups(reference: FoodReference): FodmapGroup[] {
  const food = getFood(reference.foodId);
  if (!food) return [];
  const groups = difference(
    food.fodmapGroups,
    getReferenceQualifier(reference)?.fodmapGroups ?? [],
  );
  return reference.isGlutenFree && food.grain && !food.families.includes('alliums')
    ? groups.filter((group) => group !== 'fructans')
    : groups;
}

export function getPatternTags(reference: FoodReference): PatternTag[] {
  const food = getFood(reference.foodId);
  if (!food) return [];
  const hasGluten = food.glutenClass === 'contains' && !reference.isGlutenFree;
  return [
    ...(hasGluten ? [{ id: 'gluten', name: 'gluten' }] : []),
    ...getFamilies(reference).map((family) => ({
      id: `family:${family}`,
      name: FAMILY_NAMES[family],
    })),
    ...getFodmapGroups(reference).map((group) => ({
      id: `fodmap:${group}`,
      name: group === 'gos' ? 'GOS' : group,
    })),
  ];
}
