import { createRecipeFields, parseRecipeText } from '@platesift/domain/recipes';
import { DEFAULT_DIET_SETTINGS, type RecipeFields } from '@platesift/domain/records';

/** Returns the fields of a saved recipe that was pasted as `text`. */
export function parseRecipeFields(
  text: string,
  overrides: Partial<RecipeFields> = {},
): RecipeFields {
  const result = parseRecipeText(text);
  if (!result.success) throw new Error(`parseRecipeText failed with "${result.errorCode}"`);
  const options = { settings: DEFAULT_DIET_SETTINGS, nowMs: Date.now() };
  return { ...createRecipeFields(result.recipe, options), ...overrides };
}
