import { type Food, type FoodFamily, getFodmapGroups, getFood } from '../foods';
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
  const food = getFood(reference.foodId);
  return {
    name: reference.name,
    food,
    isGlutenFree: reference.isGlutenFree ?? false,
    families: food?.families ?? [],
    fodmapGroups: getFodmapGroups(reference),
  };
}
