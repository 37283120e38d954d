import { z } from 'zod';
import { foodReferenceSchema, idSchema, MAX_FOOD_NAME_LENGTH, timestampSchema } from './common';

export const MAX_RECIPE_TITLE_LENGTH = 120;
export const MAX_RECIPE_INGREDIENT_COUNT = 100;
export const MAX_RECIPE_STEP_COUNT = 100;
export const MAX_RECIPE_TEXT_LENGTH = 2000;
export const MAX_RECIPE_SERVINGS = 100;
export const MAX_QUANTITY_LENGTH = 100;

const quantityTextSchema = z.string().max(MAX_QUANTITY_LENGTH);
const recipeTextSchema = z.string().max(MAX_RECIPE_TEXT_LENGTH);

export const recipeIngredientSchema = foodReferenceSchema.extend({
  /** The amount for the recipe's `servings`, such as "300 g". Empty when unspecified. */
  qty: quantityTextSchema,
  have: z.boolean(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

export const recipeFieldsSchema = z.object({
  title: z.string().min(1).max(MAX_RECIPE_TITLE_LENGTH),
  servings: z.int().min(1).max(MAX_RECIPE_SERVINGS),
  minutes: z.int().min(1).max(10_000).nullable(),
  ingredients: z.array(recipeIngredientSchema).max(MAX_RECIPE_INGREDIENT_COUNT),
  steps: z.array(recipeTextSchema).max(MAX_RECIPE_STEP_COUNT),
  glutenNote: recipeTextSchema,
  notes: recipeTextSchema,
  /** The catalog template that produced the recipe. Null for the user's own recipe. */
  templateId: z.string().max(80).nullable(),
  sourcePhotoKey: idSchema.nullable(),
  photoKey: idSchema.nullable(),
  saved: z.boolean(),
  createdAt: timestampSchema,
});
export type RecipeFields = z.infer<typeof recipeFieldsSchema>;

export const shoppingItemFieldsSchema = z.object({
  foodId: z.string().max(80).nullable(),
  name: z.string().min(1).max(MAX_FOOD_NAME_LENGTH),
  qty: quantityTextSchema,
  recipeTitle: z.string().max(MAX_RECIPE_TITLE_LENGTH).nullable(),
  isChecked: z.boolean(),
  createdAt: timestampSchema,
});
export type ShoppingItemFields = z.infer<typeof shoppingItemFieldsSchema>;
