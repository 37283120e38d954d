export { analyzeMealText, type MealAnalysis, parseMealIngredients } from './analysis';
export { assessMealIngredients, canMarkGlutenFree, limitIngredients, sortBySeverity } from './risk';
