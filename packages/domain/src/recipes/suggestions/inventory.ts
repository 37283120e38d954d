import { memoize, partition, uniq } from 'es-toolkit';
import { type Food, getFood, toFoodReference, toGlutenFreeReference } from '../../foods';
import type { DietSettings, FoodReference } from '../../records';
import { findExcludedIngredients } from '../../sensitivities';
import { assessIngredient, isGlutenWarning } from '../assessment/foodFindings';
import { getOptionFoods } from '../catalog/compileCatalog';
import type { SelectedOption } from '../catalog/renderRecipe';
import { matchesFoodFilters, type RecipeFilter } from '../filters';
import { resolveIngredientFoods } from '../ingredients';
import { DEFAULT_STAPLE_IDS } from './pantryItems';

export interface InventoryInput {
  pantryItems: FoodReference[];
  staples: FoodReference[];
  filters: RecipeFilter[];
  settings: DietSettings;
}

type Availability = Pick<SelectedOption, 'source' | 'isGlutenFree'>;

export interface Inventory {
  availabilityByFoodId: Map<string, Availability>;
  /** The pantry items that are left out because of gluten. */
  omittedNames: string[];
  /** False for a food that gluten, the excluded ingredients or a filter rules out. */
  isAllowed(food: Food): boolean;
}

/** The foods that a generic item stands for. */
const MEMBER_FOOD_IDS = new Map([
  ['vegetable-oil', ['rapeseed-oil', 'sunflower-oil']],
  ['mixed-herbs', ['oregano', 'dried-thyme', 'bay-leaf']],
  [
    'spices',
    [
      'cumin',
      'ground-coriander',
      'turmeric',
      'paprika',
      'smoked-paprika',
      'chilli-flakes',
      'cinnamon',
      'nutmeg',
      'mustard-seeds',
      'garam-masala',
    ],
  ],
]);

function expandFoodId(foodId: string): string[] {
  return [foodId, ...(MEMBER_FOOD_IDS.get(foodId) ?? [])];
}

const BASIC_FOOD_IDS = new Set(DEFAULT_STAPLE_IDS.flatMap(expandFoodId));

/** True when `staples` has every food of `ingredient`, as for "salt and pepper". */
export function isStaple(ingredient: FoodReference, staples: FoodReference[]): boolean {
  const stapleIds = staples.flatMap(({ foodId }) => (foodId ? expandFoodId(foodId) : []));
  return resolveIngredientFoods(ingredient).every(
    ({ foodId }) => foodId !== undefined && stapleIds.includes(foodId),
  );
}

function getAvailabilityEntries(
  item: FoodReference,
  source: Availability['source'],
): [string, Availability][] {
  const food = getFood(item.foodId);
  if (!food) return [];
  const { foodId = food.id, isGlutenFree = false } = item.isGlutenFree
    ? toGlutenFreeReference(food)
    : item;
  // Salt in a photo is still a staple: it must not count as an ingredient that a dish uses up.
  return expandFoodId(foodId).map((id) => [
    id,
    { source: BASIC_FOOD_IDS.has(id) ? 'staple' : source, isGlutenFree },
  ]);
}

function isRuledOutByGluten(item: FoodReference, settings: DietSettings): boolean {
  if (settings.dietType === 'none' || getFood(item.foodId)?.glutenClass === 'none') return false;
  return isGlutenWarning(assessIngredient(item, settings));
}

export function createInventory({
  pantryItems,
  staples,
  filters,
  settings,
}: InventoryInput): Inventory {
  const [omittedItems, usableItems] = partition(pantryItems, (item) =>
    isRuledOutByGluten(item, settings),
  );
  const availabilityByFoodId = new Map([
    ...staples.flatMap((item) => getAvailabilityEntries(item, 'staple')),
    ...usableItems.flatMap((item) => getAvailabilityEntries(item, 'pantry')),
  ]);

  const exclusions = findExcludedIngredients(getOptionFoods().map(toFoodReference), settings);
  const excludedNames = new Set(exclusions.flatMap(({ names }) => names));
  const isAllowed = memoize((food: Food): boolean => {
    const isGlutenFree = availabilityByFoodId.get(food.id)?.isGlutenFree;
    const reference = { ...toFoodReference(food), isGlutenFree };
    return (
      matchesFoodFilters(reference, filters, settings) &&
      !isRuledOutByGluten(reference, settings) &&
      !excludedNames.has(food.name)
    );
  });
  return {
    availabilityByFoodId,
    omittedNames: uniq(omittedItems.map(({ name }) => name)),
    isAllowed,
  };
}
