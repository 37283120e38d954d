export { analyzeMealText, type MealAnalysis, parseMealIngredients } from './analysis';
export { assessMealIngredients, canMarkGlutenFree } from './risk';
