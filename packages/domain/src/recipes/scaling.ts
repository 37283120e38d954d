import pluralize from 'pluralize';
import { getFood, getPhraseKey } from '../foods';
import type { FoodReference, RecipeIngredient } from '../records';
import type { RecipeContent } from './content';
import { formatQuantity } from './quantities/formatQuantity';
import { parseQuantity, type Quantity } from './quantities/parseQuantity';
import { isInUnitSystem, scaleQuantity } from './quantities/scaleQuantity';
import { ITEM, type UnitSystem } from './quantities/units';
import { addTemperatureConversions } from './steps/temperatures';

const INDIVISIBLE_FOOD_IDS = new Set(['egg', 'egg-white', 'egg-yolk', 'bay-leaf', 'cloves']);

/** Makes a plain food name agree with its count: "1 egg", "2 eggs". Other names are unchanged. */
export function inflectName({ foodId, name }: FoodReference, quantity: Quantity): string {
  const food = getFood(foodId);
  const isPlainName = food !== undefined && getPhraseKey(food.name) === getPhraseKey(name);
  if (!isPlainName || quantity.unit !== ITEM || quantity.itemSize) return name;
  return inflectFoodName(name, quantity.maxAmount > 1);
}

/** `pluralize` would return "chillis" for "chilli" and "chilly" for "chillies". */
export function inflectFoodName(name: string, isPlural: boolean): string {
  if (/chilli(?:es)?$/i.test(name)) return name.replace(/(?:es)?$/, isPlural ? 'es' : '');
  return pluralize(name, isPlural ? 2 : 1);
}

function scaleIngredient(
  ingredient: RecipeIngredient,
  factor: number,
  unitSystem: UnitSystem,
): RecipeIngredient {
  const quantity = parseQuantity(ingredient.qty);
  if (!quantity || (factor === 1 && isInUnitSystem(quantity, unitSystem))) return ingredient;

  const isIndivisible = quantity.unit === ITEM && INDIVISIBLE_FOOD_IDS.has(ingredient.foodId ?? '');
  const scaled = scaleQuantity(quantity, { factor, unitSystem, isIndivisible });
  return { ...ingredient, qty: formatQuantity(scaled), name: inflectName(ingredient, scaled) };
}

/** Returns `recipe` for display. Amounts are rounded, so the result must not be stored. */
export function scaleRecipe<Recipe extends RecipeContent>(
  recipe: Recipe,
  { servings, unitSystem }: { servings: number; unitSystem: UnitSystem },
): Recipe {
  const factor = servings / recipe.servings;
  return {
    ...recipe,
    servings,
    ingredients: recipe.ingredients.map((item) => scaleIngredient(item, factor, unitSystem)),
    steps: recipe.steps.map((step) => addTemperatureConversions(step, unitSystem)),
  };
}
