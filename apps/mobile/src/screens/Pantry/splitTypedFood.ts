import { parsePantryText } from '@platesift/domain/recipes';
import type { FoodReference } from '@platesift/domain/records';

/** A name that the autocomplete did not resolve may be a list, such as "eggs, ham". */
export function splitTypedFood(food: FoodReference): FoodReference[] {
  return food.foodId ? [food] : parsePantryText(food.name);
}
