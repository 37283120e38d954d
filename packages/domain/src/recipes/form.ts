import { compact, isEqual, pick, sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  MAX_FOOD_NAME_LENGTH,
  MAX_QUANTITY_LENGTH,
  MAX_RECIPE_INGREDIENT_COUNT,
  MAX_RECIPE_STEP_COUNT,
  MAX_RECIPE_TEXT_LENGTH,
  MAX_RECIPE_TITLE_LENGTH,
  recipeFieldsSchema,
  type RecipeIngredient,
} from '../records';
import { collapseWhitespace } from '../text';
import { DEFAULT_SERVINGS, type RecipeContent } from './content';
import { createIngredient } from './ingredients';
import { LIMIT_MESSAGES } from './limits';
import { type IngredientText, splitIngredientLine } from './plainText/ingredientLine';
import { parseMetadata } from './plainText/metadata';

/** Reads "90" or "1 hr 30 min". Returns null for blank text and 0 for unreadable text. */
function parseMinutes(text: string): number | null {
  if (text.trim() === '') return null;
  return Number(text) || sumBy(parseMetadata(text)?.times ?? [], (time) => time.minutes);
}

const ingredientRowSchema = z
  .object({
    qty: z.string().trim().max(MAX_QUANTITY_LENGTH, LIMIT_MESSAGES.quantity_too_long),
    name: z.string().trim().max(MAX_FOOD_NAME_LENGTH, LIMIT_MESSAGES.ingredient_too_long),
  })
  .refine(({ qty, name }) => qty === '' || name !== '', {
    path: ['name'],
    error: 'Say what this is an amount of.',
  });

const stepRowSchema = z.object({
  text: z.string().trim().max(MAX_RECIPE_TEXT_LENGTH, LIMIT_MESSAGES.step_too_long),
});

export const recipeFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give the recipe a title.')
    .max(MAX_RECIPE_TITLE_LENGTH, LIMIT_MESSAGES.title_too_long),
  servings: z
    .string()
    .refine(
      (text) => recipeFieldsSchema.shape.servings.safeParse(Number(text)).success,
      LIMIT_MESSAGES.invalid_servings,
    ),
  minutes: z
    .string()
    .refine(
      (text) => recipeFieldsSchema.shape.minutes.safeParse(parseMinutes(text)).success,
      LIMIT_MESSAGES.invalid_time,
    ),
  ingredients: z
    .array(ingredientRowSchema)
    .refine((rows) => rows.some((row) => row.name !== ''), 'Add at least one ingredient.')
    .refine(
      (rows) => rows.filter((row) => row.name !== '').length <= MAX_RECIPE_INGREDIENT_COUNT,
      LIMIT_MESSAGES.too_many_ingredients,
    ),
  steps: z
    .array(stepRowSchema)
    .refine(
      (rows) => rows.filter((row) => row.text !== '').length <= MAX_RECIPE_STEP_COUNT,
      LIMIT_MESSAGES.too_many_steps,
    ),
  notes: z.string().trim().max(MAX_RECIPE_TEXT_LENGTH, LIMIT_MESSAGES.notes_too_long),
});
export type RecipeFormValues = z.infer<typeof recipeFormSchema>;

/** Each list has at least one row, so that the form always shows a field to type in. */
export function toRecipeFormValues(recipe?: RecipeContent): RecipeFormValues {
  const ingredients = recipe?.ingredients.length ? recipe.ingredients : [{ qty: '', name: '' }];
  const steps = recipe?.steps.length ? recipe.steps : [''];
  return {
    title: recipe?.title ?? '',
    servings: String(recipe?.servings ?? DEFAULT_SERVINGS),
    minutes: String(recipe?.minutes ?? ''),
    ingredients: ingredients.map(({ qty, name }) => ({ qty, name })),
    steps: steps.map((text) => ({ text })),
    notes: recipe?.notes ?? '',
  };
}

function toIngredient(row: IngredientText, previous: RecipeContent | undefined): RecipeIngredient {
  const qty = collapseWhitespace(row.qty);
  // People also type the whole line, "2 eggs", into the name field.
  const text =
    qty === '' ? splitIngredientLine(row.name) : { qty, name: collapseWhitespace(row.name) };
  const unchangedIngredient = previous?.ingredients.find(({ name }) => name === text.name);
  return unchangedIngredient ? { ...unchangedIngredient, ...text } : createIngredient(text);
}

/**
 * Converts `values`, which must satisfy `recipeFormSchema`, and drops their blank rows. An edit of
 * any field except `notes` clears `templateId`, because the template no longer yields the recipe.
 */
export function toRecipeContent(values: RecipeFormValues, previous?: RecipeContent): RecipeContent {
  const fields = {
    title: collapseWhitespace(values.title),
    servings: Number(values.servings),
    minutes: parseMinutes(values.minutes),
    ingredients: values.ingredients
      .filter((row) => row.name.trim() !== '')
      .map((row) => toIngredient(row, previous)),
    steps: compact(values.steps.map((row) => collapseWhitespace(row.text))),
  };
  const isUnedited =
    previous !== undefined &&
    isEqual(fields, pick(previous, ['title', 'servings', 'minutes', 'ingredients', 'steps']));
  return {
    ...fields,
    notes: values.notes.trim(),
    templateId: isUnedited ? previous.templateId : null,
  };
}
