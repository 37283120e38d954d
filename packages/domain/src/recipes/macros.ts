import { type Food, type FoodCategory, getFood, getGrams, getMacros, sumMacros } from '../foods';
import { type Macros, macrosSchema, type RecipeIngredient } from '../records';
import { getFoodIngredients, type RecipeContent } from './content';
import { resolveIngredientFoods } from './ingredients';
import { getTotalQuantity } from './quantities/addQuantities';
import { parseQuantity, type Quantity } from './quantities/parseQuantity';

interface MacrosEstimate {
  macros: Macros;
  isPartial: boolean;
  /** The ingredients that are not counted, because their food or amount is unknown. */
  omittedNames: string[];
}

const NEGLIGIBLE_CATEGORIES: (FoodCategory | undefined)[] = ['herbs', 'spices'];
/** A 400 g tin of beans holds about 240 g after draining. */
const DRAINED_PULSES_SHARE = 0.6;

/** Returns the uncooked weight, or null for a unit of unknown size such as "1 jar". */
export function getQuantityGrams(food: Food, quantity: Quantity): number | null {
  const { amount, maxAmount, unit } = getTotalQuantity(quantity);
  const isDrained =
    quantity.itemSize && quantity.unit.foodUnit === 'can' && food.category === 'pulses';
  const meanAmount = ((amount + maxAmount) / 2) * (isDrained ? DRAINED_PULSES_SHARE : 1);
  if (unit.dimension === 'volume') return getGrams(food, meanAmount * unit.size, 'ml', 'uncooked');
  return unit.foodUnit ? getGrams(food, meanAmount, unit.foodUnit, 'uncooked') : null;
}

function getIngredientFoods(ingredient: RecipeIngredient): (Food | undefined)[] {
  return resolveIngredientFoods(ingredient).map(({ foodId }) => getFood(foodId));
}

function isNegligible(ingredient: RecipeIngredient): boolean {
  return getIngredientFoods(ingredient).every(
    (food) => food?.id === 'water' || NEGLIGIBLE_CATEGORIES.includes(food?.category),
  );
}

/** For alternatives such as "butter or oil", the first is counted. */
function estimateIngredientMacros(ingredient: RecipeIngredient): Macros | null {
  const [food] = getIngredientFoods(ingredient);
  const quantity = parseQuantity(ingredient.qty);
  const grams = food && quantity && getQuantityGrams(food, quantity);
  if (!food || !grams) return null;
  const isCooked = /\b(?:cooked|leftover|tin(?:s|ned)?|can(?:s|ned)?)\b/i.test(
    `${ingredient.qty} ${ingredient.name.split(',')[0]}`,
  );
  return getMacros(food, grams, isCooked ? 'cooked' : 'uncooked');
}

/** Returns null when no more than half of the ingredients can be counted. */
export function estimateServingMacros(recipe: RecipeContent): MacrosEstimate | null {
  const estimates = getFoodIngredients(recipe)
    .filter((ingredient) => !isNegligible(ingredient))
    .map((ingredient) => ({ name: ingredient.name, macros: estimateIngredientMacros(ingredient) }));
  const countedMacros = estimates.flatMap(({ macros }) => macros ?? []);
  const omittedNames = estimates.filter(({ macros }) => !macros).map(({ name }) => name);

  const macros = sumMacros(countedMacros, 1 / recipe.servings);
  const isUsable =
    countedMacros.length > omittedNames.length && macrosSchema.safeParse(macros).success;
  return isUsable ? { macros, isPartial: omittedNames.length > 0, omittedNames } : null;
}
