import { expect, it } from 'vitest';
import { searchFoods } from './search';

it.each([
  ['toma', 'tomato'],
  ['Eggs', 'egg'],
  ['zucch', 'courgette'],
  ['jalapen', 'jalapeno'],
  ['gluten free pas', 'gluten-free-pasta'],
  ['avacado', 'avocado'],
])('ranks the best match for "%s" first', (query, expectedFoodId) => {
  expect(searchFoods(query)[0]?.id).toBe(expectedFoodId);
});

it('returns at most limit foods', () => {
  expect(searchFoods('c', { limit: 3 })).toHaveLength(3);
});

it('omits dishes when ingredientsOnly is true', () => {
  expect(searchFoods('lasagne', { ingredientsOnly: true }).map(({ id }) => id)).toEqual([
    'lasagne-sheet',
  ]);
});

it('returns nothing for a blank query', () => {
  expect(searchFoods('  ')).toEqual([]);
});
