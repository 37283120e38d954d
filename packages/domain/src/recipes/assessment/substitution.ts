import { compact, upperFirst } from 'es-toolkit';
import { type Food, getFood, isKindOfFood, resolveFoodName } from '../../foods';
import {
  type DietSettings,
  type FoodReference,
  MAX_FOOD_NAME_LENGTH,
  type RecipeIngredient,
} from '../../records';
import type { RecipeContent } from '../content';
import { createIngredient } from '../ingredients';
import { assessIngredient } from './foodFindings';
import { findGlutenFoodMentions } from './foodMentions';

export interface Substitution {
  /** The ingredient's name, or the words of the step. */
  name: string;
  ingredientIndex: number | null;
  substitute: FoodReference | null;
}

/** Returns a replacement for the first gluten food in `name` that has no finding of its own. */
export function findSubstitute(name: string, settings: DietSettings): FoodReference | null {
  const [mention] = findGlutenFoodMentions(name);
  if (!mention) return null;

  const { food, text } = mention;
  const variantName = `gluten-free ${text.toLowerCase()}`;
  const catalogName = getFood(food.glutenFreeSubstituteId)?.name;
  // "Gluten-free spaghetti" is more useful than the catalog's "gluten-free pasta".
  const names = catalogName?.startsWith('gluten-free')
    ? [variantName, catalogName]
    : [catalogName, variantName];
  const candidates = compact(names).map((candidate) => ({
    ...resolveFoodName(candidate),
    name: candidate,
  }));
  return candidates.find((candidate) => !assessIngredient(candidate, settings)) ?? null;
}

function replaceFood(text: string, food: Food, substituteName: string): string {
  let result = '';
  let offset = 0;
  for (const { start, end, food: mentionedFood } of findGlutenFoodMentions(text)) {
    if (!isKindOfFood(food.id, mentionedFood.id)) continue;
    const gap = text.slice(offset, start);
    // A participle cannot be replaced by a noun: "a floured board".
    const word = text.slice(start, end);
    const replacement = word.endsWith('ed') ? `gluten-free ${word}` : substituteName;
    const isCapitalized = start === 0 && /^[A-Z]/.test(text);
    // "Panko breadcrumbs" is two adjacent mentions of one food.
    if (offset === 0 || gap !== ' ') {
      result += gap + (isCapitalized ? upperFirst(replacement) : replacement);
    }
    offset = end;
  }
  return result + text.slice(offset);
}

function replaceIngredient(
  { qty, name }: RecipeIngredient,
  food: Food,
  substituteName: string,
): RecipeIngredient {
  const newName = replaceFood(name, food, substituteName);
  return createIngredient({
    qty,
    name: newName.length > MAX_FOOD_NAME_LENGTH ? substituteName : newName,
  });
}

/** Replaces the food in its ingredient and in every step. The user does not `have` the substitute. */
export function applySubstitution(
  { ingredients, steps }: RecipeContent,
  { name, ingredientIndex, substitute }: Substitution,
): Pick<RecipeContent, 'ingredients' | 'steps'> {
  const food = findGlutenFoodMentions(name)[0]?.food;
  if (!food || !substitute) return { ingredients, steps };
  return {
    ingredients: ingredients.map((ingredient, index) =>
      index === ingredientIndex ? replaceIngredient(ingredient, food, substitute.name) : ingredient,
    ),
    steps: steps.map((step) => replaceFood(step, food, substitute.name)),
  };
}
