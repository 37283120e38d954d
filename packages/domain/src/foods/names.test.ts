import { expect, it } from 'vitest';
import { MAX_FOOD_NAME_LENGTH } from '../records';
import { resolveFoodName } from './names';

it.each([
  ['  TOMATOES ', 'tomato'],
  ['2 large ripe tomatoes, chopped', 'tomato'],
  ['zucchini', 'courgette'],
  ['creme fraiche', 'creme-fraiche'],
  ['brocolli', 'broccoli'],
  ['tomatoe', 'tomato'],
  ['chikcen', 'chicken'],
  ['brownies', 'brownie'],
  ['red chillies', 'chilli'],
  ['peppers', 'bell-pepper'],
  ['pepper, to taste', 'black-pepper'],
  ['3 cloves of garlic, crushed', 'garlic'],
  ['cheddar cheese (optional)', 'cheddar'],
  ['GF spaghetti', 'gluten-free-pasta'],
  ['gluten free wraps', 'gluten-free-wrap'],
  ['plain or gluten-free flour', 'flour'],
  ['GF pasta and spaghetti', 'spaghetti'],
])('resolves "%s" to %s', (text, expectedFoodId) => {
  expect(resolveFoodName(text).foodId).toBe(expectedFoodId);
});

it.each([
  'zorblax',
  'chicken zorblax',
  'rice and pasta',
  'no onion',
  'lemon slice',
  'baton',
  'popper',
  'fried haddock',
  'vegan chicken',
])('keeps "%s" without a foodId', (name) => {
  expect(resolveFoodName(name)).toEqual({ name });
});

it('keeps a gluten-free food whose substitute lacks one of its families', () => {
  expect(resolveFoodName('gluten-free chicken stock')).toEqual({
    foodId: 'chicken-stock',
    name: 'chicken stock',
    isGlutenFree: true,
  });
});

it('truncates a long name between surrogate pairs', () => {
  expect(resolveFoodName(`x${'🍱'.repeat(MAX_FOOD_NAME_LENGTH)}`).name).toBe(`x${'🍱'.repeat(99)}`);
});
