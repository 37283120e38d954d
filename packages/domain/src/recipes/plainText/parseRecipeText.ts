import { compact, findKey, sumBy } from 'es-toolkit';
import {
  MAX_FOOD_NAME_LENGTH,
  MAX_QUANTITY_LENGTH,
  MAX_RECIPE_INGREDIENT_COUNT,
  MAX_RECIPE_STEP_COUNT,
  MAX_RECIPE_TEXT_LENGTH,
  MAX_RECIPE_TITLE_LENGTH,
  recipeFieldsSchema,
} from '../../records';
import { DEFAULT_SERVINGS, type RecipeContent } from '../content';
import { createIngredient } from '../ingredients';
import { LIMIT_MESSAGES } from '../limits';
import { type IngredientText, splitIngredientLine } from './ingredientLine';
import type { LineMetadata } from './metadata';
import { splitSections } from './sections';

// Both are above the largest text that `formatRecipeText` can produce.
const MAX_PASTED_TEXT_LENGTH = 250_000;
const MAX_PASTED_LINE_COUNT = 2500;

const ERROR_MESSAGES = {
  ...LIMIT_MESSAGES,
  text_too_long: 'That text is too long. Paste one recipe at a time.',
  no_recipe: 'No ingredients or steps were found. Put each one on its own line.',
};
type ErrorCode = keyof typeof ERROR_MESSAGES;

type RecipeParseResult =
  | { success: true; recipe: RecipeContent }
  | { success: false; errorCode: ErrorCode; message: string };

type RecipeDraft = Omit<RecipeContent, 'ingredients'> & { ingredients: IngredientText[] };

function getTotalMinutes(metadata: LineMetadata[]): number | null {
  const times = metadata.flatMap((line) => line.times);
  if (times.length === 0) return null;
  return times.find((time) => time.isTotal)?.minutes ?? sumBy(times, (time) => time.minutes);
}

function parseDraft(lines: string[]): RecipeDraft {
  const { title, metadata, ingredients, steps, notes } = splitSections(lines);
  return {
    title,
    servings: metadata.find((line) => line.servings !== undefined)?.servings ?? DEFAULT_SERVINGS,
    minutes: getTotalMinutes(metadata),
    ingredients: compact(ingredients).map(splitIngredientLine),
    steps,
    notes: notes.join('\n').trim(),
    templateId: null,
  };
}

function findErrorCode(draft: RecipeDraft): ErrorCode | undefined {
  const { title, servings, minutes, ingredients, steps, notes } = draft;
  const hasErrorByCode = {
    no_recipe: ingredients.length + steps.length === 0,
    title_too_long: title.length > MAX_RECIPE_TITLE_LENGTH,
    invalid_servings: !recipeFieldsSchema.shape.servings.safeParse(servings).success,
    invalid_time: !recipeFieldsSchema.shape.minutes.safeParse(minutes).success,
    too_many_ingredients: ingredients.length > MAX_RECIPE_INGREDIENT_COUNT,
    ingredient_too_long: ingredients.some(({ name }) => name.length > MAX_FOOD_NAME_LENGTH),
    quantity_too_long: ingredients.some(({ qty }) => qty.length > MAX_QUANTITY_LENGTH),
    too_many_steps: steps.length > MAX_RECIPE_STEP_COUNT,
    step_too_long: steps.some((step) => step.length > MAX_RECIPE_TEXT_LENGTH),
    notes_too_long: notes.length > MAX_RECIPE_TEXT_LENGTH,
  };
  return findKey(hasErrorByCode, (hasError) => hasError);
}

function createFailure(errorCode: ErrorCode): RecipeParseResult {
  return { success: false, errorCode, message: ERROR_MESSAGES[errorCode] };
}

/** Parses a pasted recipe. Text past a limit is refused, never truncated. `title` may be empty. */
export function parseRecipeText(text: string): RecipeParseResult {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return createFailure('text_too_long');
  const lines = text.trim().split(/\r\n|[\n\r\u2028\u2029]/);
  if (lines.length > MAX_PASTED_LINE_COUNT) return createFailure('text_too_long');

  const draft = parseDraft(lines);
  const errorCode = findErrorCode(draft);
  if (errorCode) return createFailure(errorCode);
  return {
    success: true,
    recipe: { ...draft, ingredients: draft.ingredients.map(createIngredient) },
  };
}
