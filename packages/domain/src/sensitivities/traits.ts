import { type Food, type FoodFamily, getFamilies, getFodmapGroups, getFood } from '../foods';
import type { FodmapGroup, FoodReference } from '../records';

/** What is known about one ingredient of a meal, a recipe or a label. */
export interface IngredientTraits {
  name: string;
  food: Food | undefined;
  isGlutenFree: boolean;
  families: FoodFamily[];
  fodmapGroups: FodmapGroup[];
}

export function getIngredientTraits(reference: FoodReference): IngredientTraits {
  return {
    name: reference.name,
    food: getFood(reference.foodId),
    isGlutenFree: reference.isGlutenFree ?? false,
    families: getFamilies(reference),
    fodmapGroups: getFodmapGroups(reference),
  };
}
