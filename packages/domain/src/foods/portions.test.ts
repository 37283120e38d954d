import { expect, it } from 'vitest';
import { getFood } from './catalog';
import { getGrams } from './portions';

it.each([
  ['egg', 2, 'piece', 100],
  ['flour', 1, 'cup', 125],
  ['honey', 1, 'tbsp', 20],
  ['milk', 0.5, 'l', 500],
  ['chickpeas', 1, 'can', 240],
  ['beef-mince', 1, 'lb', 453.6],
] as const)('converts %s: %d %s', (foodId, amount, unit, expectedGrams) => {
  expect(getGrams(getFood(foodId)!, amount, unit)).toBeCloseTo(expectedGrams);
});

it.each([
  ['cup', 185],
  ['serving', 57],
] as const)('uses the dry weight of a %s of uncooked rice', (unit, expectedGrams) => {
  expect(getGrams(getFood('rice')!, 1, unit, 'uncooked')).toBeCloseTo(expectedGrams, 0);
});
