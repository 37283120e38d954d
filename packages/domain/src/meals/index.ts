export { analyzeMealText, parseMealIngredients } from './analysis';
export { assessMealIngredients, canMarkGlutenFree, limitIngredients, sortBySeverity } from './risk';
