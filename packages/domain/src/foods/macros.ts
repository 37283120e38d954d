import { round, sumBy } from 'es-toolkit';
import type { Macros } from '../records';
import type { Food } from './catalog';
import type { FoodState } from './portions';

/** The result is not rounded. `sumMacros` rounds once, after adding. */
export function getMacros(food: Food, grams: number, state: FoodState = 'cooked'): Macros {
  const per100g = state === 'uncooked' ? (food.uncookedPer100g ?? food.per100g) : food.per100g;
  const factor = grams / 100;
  return {
    kcal: per100g.kcal * factor,
    proteinG: per100g.proteinG * factor,
    carbsG: per100g.carbsG * factor,
    fatG: per100g.fatG * factor,
  };
}

/** Returns the total times `factor`, with `kcal` as an integer and grams to one decimal place. */
export function sumMacros(items: Macros[], factor = 1): Macros {
  const sumField = (field: keyof Macros): number => sumBy(items, (item) => item[field]) * factor;
  return {
    kcal: Math.round(sumField('kcal')),
    proteinG: round(sumField('proteinG'), 1),
    carbsG: round(sumField('carbsG'), 1),
    fatG: round(sumField('fatG'), 1),
  };
}
