import { intersection, once } from 'es-toolkit';
import {
  FAMILY_NAMES,
  type Food,
  type FoodFamily,
  getComponents,
  getFood,
  getPhraseKey,
  resolveFoodName,
} from '../foods';
import { type FodmapGroup, fodmapGroupSchema, type FoodReference } from '../records';
import { normalizeText } from '../text';
import type { IngredientTraits } from './traits';
import { getStems } from './words';

/** The meaning of one entry of `excludedIngredients`. */
export interface ExclusionRule {
  family?: FoodFamily;
  fodmapGroup?: FodmapGroup;
  food?: Food;
  /** Each is the stems of one phrase that matches by whole words. */
  phrases: string[][];
}

/** Besides a family's identifier and its entry in `FAMILY_NAMES`. */
const FAMILY_SYNONYMS: Partial<Record<FoodFamily, string[]>> = {
  milk: ['dairy products', "cow's milk", 'milk protein'],
  soy: ['soybeans', 'soya beans'],
  sesame: ['sesame seeds'],
  shellfish: ['seafood'],
  legumes: ['pulses'],
  corn: ['sweetcorn', 'maize'],
  chili: ['chilli'],
};

const getFamiliesByKey = once(
  () =>
    new Map(
      (Object.keys(FAMILY_NAMES) as FoodFamily[]).flatMap((family) =>
        [family, FAMILY_NAMES[family], ...(FAMILY_SYNONYMS[family] ?? [])].map(
          (name) => [getPhraseKey(name), family] as const,
        ),
      ),
    ),
);

export function createExclusionRule({ foodId, name }: FoodReference): ExclusionRule {
  const family = getFamiliesByKey().get(getPhraseKey(name));
  const fodmapGroup = fodmapGroupSchema.options.find((group) => group === normalizeText(name));
  if (family ?? fodmapGroup) return { family, fodmapGroup, phrases: [getStems(name)] };

  const food = getFood(foodId ?? resolveFoodName(name).foodId);
  return { food, phrases: [name, ...(food ? [food.name, ...food.aliases] : [])].map(getStems) };
}

function getRuleSubject({ family, fodmapGroup, food }: ExclusionRule): string | undefined {
  if (family) return `family:${family}`;
  if (fodmapGroup) return `fodmap:${fodmapGroup}`;
  return food && `food:${food.id}`;
}

/** False for an entry that matches only by its own words. */
export function isKnownExclusion(ingredient: FoodReference): boolean {
  return getRuleSubject(createExclusionRule(ingredient)) !== undefined;
}

/** Returns one key for all entries with the same meaning, such as "dairy" and "Milk". */
export function getExclusionKey(ingredient: FoodReference): string {
  return (
    getRuleSubject(createExclusionRule(ingredient)) ?? `name:${normalizeText(ingredient.name)}`
  );
}

/** Follows parents, sources and components: a BLT contains bacon, which is made from pork. */
function containsFood(food: Food | undefined, foodId: string, isGlutenFree: boolean): boolean {
  if (!food) return false;
  if (food.id === foodId || (food.gluten === 'oats' && foodId === 'oats')) return true;
  if (food.grain && !isGlutenFree && (foodId === food.grain || foodId === 'gluten')) return true;
  return [getFood(food.parentId), getFood(food.sourceId), ...getComponents(food)].some(
    (relatedFood) => containsFood(relatedFood, foodId, isGlutenFree),
  );
}

export function matchesTraits(
  { family, fodmapGroup, food }: ExclusionRule,
  traits: IngredientTraits,
): boolean {
  if (family) return traits.families.includes(family);
  if (fodmapGroup) return traits.fodmapGroups.includes(fodmapGroup);
  return food !== undefined && containsFood(traits.food, food.id, traits.isGlutenFree);
}

/** True when a shared word is misleading: coconut milk is outside the family of milk. */
export function isOutsideFamily(
  { family, food }: ExclusionRule,
  traits: IngredientTraits,
): boolean {
  const families = family ? [family] : (food?.families ?? []);
  return families.length > 0 && intersection(families, traits.families).length === 0;
}
