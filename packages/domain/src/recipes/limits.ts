import {
  MAX_FOOD_NAME_LENGTH,
  MAX_QUANTITY_LENGTH,
  MAX_RECIPE_INGREDIENT_COUNT,
  MAX_RECIPE_SERVINGS,
  MAX_RECIPE_STEP_COUNT,
  MAX_RECIPE_TEXT_LENGTH,
  MAX_RECIPE_TITLE_LENGTH,
} from '../records';

/** The editor, the paste parser and the shopping list report a limit in the same words. */
export const LIMIT_MESSAGES = {
  title_too_long: `Keep the title to ${MAX_RECIPE_TITLE_LENGTH} characters.`,
  invalid_servings: `Servings must be a whole number from 1 to ${MAX_RECIPE_SERVINGS}.`,
  invalid_time: 'Give the time in minutes, from 1 to 10,000.',
  too_many_ingredients: `A recipe can have up to ${MAX_RECIPE_INGREDIENT_COUNT} ingredients.`,
  ingredient_too_long: `Keep each ingredient to ${MAX_FOOD_NAME_LENGTH} characters.`,
  quantity_too_long: `Keep each amount to ${MAX_QUANTITY_LENGTH} characters.`,
  too_many_steps: `A recipe can have up to ${MAX_RECIPE_STEP_COUNT} steps.`,
  step_too_long: `Keep each step to ${MAX_RECIPE_TEXT_LENGTH} characters.`,
  notes_too_long: `Keep the notes to ${MAX_RECIPE_TEXT_LENGTH} characters.`,
};
