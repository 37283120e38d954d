import { expect, it } from 'vitest';
import { createIngredient } from '../ingredients';
import { isStaple } from './inventory';
import { getDefaultStaples } from './pantryItems';

it.each([
  ['boiling water', true],
  ['sunflower oil, for frying', true],
  ['ground cumin', true],
  ['salt and pepper', true],
  ['sugar and lemon, to serve', false],
  ['sesame oil', false],
  ['Zorblax', false],
])('isStaple("%s") is %s for the default staples', (name, expected) => {
  expect(isStaple(createIngredient({ qty: '', name }), getDefaultStaples())).toBe(expected);
});
