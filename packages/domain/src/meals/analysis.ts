import {
  DEFAULT_DIET_SETTINGS,
  type DietSettings,
  type FoodReference,
  type Macros,
  type RiskAssessment,
} from '../records';
import { getIngredients } from './ingredients';
import { estimateMacros } from './macros';
import { parsePhrases } from './phrases';
import { assessMealIngredients, limitIngredients } from './risk';

interface MealAnalysis extends RiskAssessment {
  /** An unrecognized food has no `foodId`. */
  ingredients: FoodReference[];
  /** The total of the recognized foods. Null when it cannot be estimated. */
  macros: Macros | null;
}

/** Below this total, an unrecognized food is the meal and the rest is water, tea or salt. */
const MIN_PARTIAL_ESTIMATE_KCAL = 10;

export function parseMealIngredients(text: string): FoodReference[] {
  return limitIngredients(getIngredients(parsePhrases(text), text));
}

export function analyzeMealText(
  text: string,
  settings: DietSettings = DEFAULT_DIET_SETTINGS,
): MealAnalysis {
  const phrases = parsePhrases(text);
  const ingredients = limitIngredients(getIngredients(phrases, text));
  const macros = estimateMacros(phrases);
  const isPartial = ingredients.some(({ foodId }) => foodId === undefined);
  return {
    ingredients,
    ...assessMealIngredients(ingredients, settings),
    macros: macros && isPartial && macros.kcal < MIN_PARTIAL_ESTIMATE_KCAL ? null : macros,
  };
}
