import { expect, it } from 'vitest';
import { getFood } from './catalog';
import { getMacros, sumMacros } from './macros';

it.each([
  ['rice', 'cooked', 258],
  ['rice', 'uncooked', 730],
  ['whole-milk', 'uncooked', 122],
] as const)('computes the energy of 200 g of %s, %s', (foodId, state, expectedKcal) => {
  expect(getMacros(getFood(foodId)!, 200, state).kcal).toBe(expectedKcal);
});

it('rounds the sum after applying factor', () => {
  const item = { kcal: 100.4, proteinG: 1.04, carbsG: 10, fatG: 0 };

  expect(sumMacros([item, item, item], 1 / 2)).toEqual({
    kcal: 151,
    proteinG: 1.6,
    carbsG: 15,
    fatG: 0,
  });
});
