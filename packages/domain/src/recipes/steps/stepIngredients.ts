import { findFoodsInText, isKindOfFood } from '../../foods';
import type { RecipeIngredient } from '../../records';
import type { RecipeContent } from '../content';

/** Returns the ingredients with an amount that `step` names, also generically: "cheese", "pasta". */
export function findStepIngredients(
  { ingredients }: RecipeContent,
  step: string,
): RecipeIngredient[] {
  const stepFoods = findFoodsInText(step);
  return ingredients.filter(
    ({ foodId, qty }) =>
      qty !== '' &&
      foodId !== undefined &&
      stepFoods.some(
        (food) => isKindOfFood(foodId, food.id) || food.glutenFreeSubstituteId === foodId,
      ),
  );
}
