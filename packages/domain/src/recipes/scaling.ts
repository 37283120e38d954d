import pluralize from 'pluralize';
import { type FoodCategory, getFood, getGrams, getPhraseKey, isKindOfFood } from '../foods';
import type { FoodReference, RecipeIngredient } from '../records';
import type { RecipeContent } from './content';
import { formatQuantity } from './quantities/formatQuantity';
import { parseQuantity, type Quantity } from './quantities/parseQuantity';
import { isInUnitSystem, scaleQuantity } from './quantities/scaleQuantity';
import { CUP, GRAM, ITEM, type UnitSystem } from './quantities/units';
import { addTemperatureConversions } from './steps/temperatures';

// Grains are not weighed: a cup of rice may be cooked or dry.
const WEIGHED_CATEGORIES: FoodCategory[] = [
  'baking',
  'cheese',
  'nutsAndSeeds',
  'driedFruit',
  'fruit',
  'vegetables',
  'rootVegetables',
  'leafyVegetables',
];
const WEIGHED_FOOD_IDS = ['butter', 'sugar'];
const INDIVISIBLE_FOOD_IDS = new Set(['egg', 'egg-white', 'egg-yolk', 'bay-leaf', 'cloves']);

/** Makes a plain food name agree with its count: "1 egg", "2 eggs". Other names are unchanged. */
export function inflectName({ foodId, name }: FoodReference, quantity: Quantity): string {
  const food = getFood(foodId);
  const [foodName = name] = name.split(/,| \(/);
  const isPlainName = food !== undefined && getPhraseKey(food.name) === getPhraseKey(foodName);
  if (!isPlainName || quantity.unit !== ITEM || quantity.itemSize) return name;
  return inflectFoodName(foodName, quantity.maxAmount > 1) + name.slice(foodName.length);
}

/** `pluralize` would return "chillis" for "chilli" and "chilly" for "chillies". */
export function inflectFoodName(name: string, isPlural: boolean): string {
  if (/chilli(?:es)?$/i.test(name)) return name.replace(/(?:es)?$/, isPlural ? 'es' : '');
  return pluralize(name, isPlural ? 2 : 1);
}

/** A metric kitchen weighs what a US recipe measures in cups, unless it is a liquid. */
function convertCupsToGrams(quantity: Quantity, foodId: string | undefined): Quantity {
  const food = getFood(foodId);
  if (!food || quantity.unit !== CUP) return quantity;
  const isWeighed =
    WEIGHED_CATEGORIES.includes(food.category) ||
    WEIGHED_FOOD_IDS.some((id) => isKindOfFood(food.id, id));
  if (!isWeighed) return quantity;
  const cupGrams = getGrams(food, 1, 'cup');
  return {
    amount: quantity.amount * cupGrams,
    maxAmount: quantity.maxAmount * cupGrams,
    unit: GRAM,
  };
}

function scaleIngredient(
  ingredient: RecipeIngredient,
  factor: number,
  unitSystem: UnitSystem,
): RecipeIngredient {
  const quantity = parseQuantity(ingredient.qty);
  if (!quantity || (factor === 1 && isInUnitSystem(quantity, unitSystem))) return ingredient;

  const isIndivisible = quantity.unit === ITEM && INDIVISIBLE_FOOD_IDS.has(ingredient.foodId ?? '');
  const sourceQuantity =
    unitSystem === 'metric' ? convertCupsToGrams(quantity, ingredient.foodId) : quantity;
  const scaled = scaleQuantity(sourceQuantity, { factor, unitSystem, isIndivisible });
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
