export { assessRecipe, type RecipeAssessment, type RecipeFinding } from './assessment/assessRecipe';
export { applySubstitution } from './assessment/substitution';
export { getRecipeCategory, type RecipeCategory } from './category';
export {
  countMissingIngredients,
  formatIngredientCount,
  formatMinutes,
  formatRecipeSummary,
  hasUserContent,
  isGroupHeading,
  type RecipeContent,
  toggleIngredient,
} from './content';
export { getCookedMealFields, getCookedTimesByRecipeId } from './cookedMeal';
export { RECIPE_FILTER_LABELS, type RecipeFilter, recipeFilterSchema } from './filters';
export {
  recipeFormSchema,
  type RecipeFormValues,
  toRecipeContent,
  toRecipeFormValues,
} from './form';
export {
  queryRecipes,
  RECIPE_SORT_LABELS,
  type RecipeSortOrder,
  recipeSortOrderSchema,
} from './listing';
export { estimateServingMacros } from './macros';
export { formatRecipeText } from './plainText/formatRecipeText';
export { parseRecipeText } from './plainText/parseRecipeText';
export { type UnitSystem, unitSystemSchema } from './quantities/units';
export { createRecipeFields } from './recipeFields';
export { scaleRecipe } from './scaling';
export { getRecipeSensitivities } from './sensitivities';
export { findStepIngredients } from './steps/stepIngredients';
export { findStepTimers, formatCountdown, formatTimerDuration } from './steps/timers';
export { isStaple } from './suggestions/inventory';
export {
  addPantryItems,
  getCommonPantryItems,
  getDefaultStaples,
  getPantryItemKey,
  getStapleOptions,
  parsePantryText,
} from './suggestions/pantryItems';
export { type RecipeSuggestion, suggestRecipes } from './suggestions/suggestRecipes';
