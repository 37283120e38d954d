import { expect, it } from 'vitest';
import { resolveFoodName } from '../foods';
import { DEFAULT_DIET_SETTINGS } from '../records';
import { assessMealIngredients, canMarkGlutenFree } from './risk';

it.each([
  ['pasta', false, 'high'],
  ['pasta', true, 'low'],
  ['gravy', false, 'possible'],
  ['gravy', true, 'low'],
  ['barley', true, 'high'],
  ['zorblax', true, 'unknown'],
  ['zorblax gyoza', false, 'high'],
  ['zorblax gyoza', true, 'unknown'],
  ['Weizenmehl', false, 'high'],
])('assesses %s with isGlutenFree %s as %s', (name, isGlutenFree, expectedRisk) => {
  expect(assessMealIngredients([{ ...resolveFoodName(name), isGlutenFree }]).glutenRisk).toBe(
    expectedRisk,
  );
});

it.each([
  ['gluten-free oats', false, 'possible'],
  ['gluten-free oats', true, 'low'],
  ['GF muesli', false, 'possible'],
  ['GF muesli', true, 'low'],
  ['oats', true, 'possible'],
])('assesses %s with eatsGlutenFreeOats %s as %s', (name, eatsGlutenFreeOats, expectedRisk) => {
  const settings = { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats };

  expect(assessMealIngredients([resolveFoodName(name)], settings).glutenRisk).toBe(expectedRisk);
});

it('lists the most severe reason first and names unrecognized foods', () => {
  expect(assessMealIngredients(['zorblax', 'rice', 'lager'].map(resolveFoodName))).toEqual({
    glutenRisk: 'high',
    riskReasons: [
      'Beer: usually made with barley, which contains gluten.',
      '“zorblax” was not recognised.',
    ],
  });
});

it('treats a foodId outside the catalog as unrecognized', () => {
  expect(assessMealIngredients([{ foodId: 'newer-food', name: 'rice' }]).glutenRisk).toBe(
    'unknown',
  );
});

it('is unknown without ingredients', () => {
  expect(assessMealIngredients([]).glutenRisk).toBe('unknown');
});

it.each([
  ['pasta', true],
  ['soy sauce', true],
  ['zorblax gyoza', true],
  ['rice', false],
  ['wheat', false],
  ['zorblax', false],
])('canMarkGlutenFree(%s) is %s', (name, expected) => {
  expect(canMarkGlutenFree(resolveFoodName(name))).toBe(expected);
});
