import { isEqual, uniqWith } from 'es-toolkit';
import { getFood, getReferenceQualifier, qualifyReference, toFoodReference } from '../foods';
import {
  type DiaryEntryFields,
  type DietSettings,
  type FoodReference,
  MAX_INGREDIENT_COUNT,
} from '../records';
import { assessIngredient, isGlutenWarning } from './assessment/foodFindings';
import { findStepFoods } from './assessment/stepFoods';
import { getFoodIngredients, type RecipeContent } from './content';
import { resolveRecipeFoods } from './ingredients';
import { estimateServingMacros } from './macros';

type CookedMealFields = Pick<DiaryEntryFields, 'text' | 'confirmedIngredients' | 'copiedMacros'>;

/** Uses the catalog's name, so that patterns count "Onions, sliced" and "onion" as one food. */
function toDiaryIngredient(ingredient: FoodReference): FoodReference {
  const { foodId, name, isGlutenFree } = ingredient;
  const food = getFood(foodId);
  const reference = food
    ? qualifyReference(toFoodReference(food), getReferenceQualifier(ingredient))
    : { name };
  return { ...reference, ...(isGlutenFree && { isGlutenFree }) };
}

/** Returns the diary fields for one serving, including gluten that only a step names. */
export function getCookedMealFields(
  recipe: RecipeContent,
  settings: DietSettings,
): CookedMealFields {
  const stepFoods = findStepFoods(recipe)
    .map(({ reference }) => reference)
    .filter((reference) => isGlutenWarning(assessIngredient(reference, settings)));
  const foods = [...resolveRecipeFoods(recipe), ...stepFoods];
  // Unsplit lines always fit an entry, and the diary still assesses every word in them.
  const references =
    foods.length > MAX_INGREDIENT_COUNT ? [...getFoodIngredients(recipe), ...stepFoods] : foods;
  return {
    text: recipe.title,
    confirmedIngredients: uniqWith(references.map(toDiaryIngredient), isEqual),
    copiedMacros: estimateServingMacros(recipe)?.macros ?? null,
  };
}

/** Returns the `occurredAt` of each recipe's diary entries, newest first. */
export function getCookedTimesByRecipeId(
  entries: Iterable<Pick<DiaryEntryFields, 'recipeId' | 'occurredAt'>>,
): Map<string, number[]> {
  const timesByRecipeId = new Map<string, number[]>();
  for (const { recipeId, occurredAt } of entries) {
    if (recipeId === null) continue;
    const times = timesByRecipeId.get(recipeId) ?? [];
    times.push(occurredAt);
    timesByRecipeId.set(recipeId, times);
  }
  for (const times of timesByRecipeId.values()) times.sort((first, second) => second - first);
  return timesByRecipeId;
}
