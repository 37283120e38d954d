export { analyzeMealText, type MealAnalysis, parseMealIngredients } from './analysis';
export { assessMealIngredients, canMarkGlutenFree, sortBySeverity } from './risk';
