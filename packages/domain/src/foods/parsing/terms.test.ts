import { expect, it } from 'vitest';
import { findFoodsInText } from './terms';

it.each([
  ['ORGANIC OAT MILK 1L barista oat milk', ['oat-milk']],
  ['6 free range eggs, Cheddar', ['egg', 'cheddar']],
  ['brocolli hamster', []],
])('finds exactly named foods in "%s"', (text, expectedFoodIds) => {
  expect(findFoodsInText(text).map(({ id }) => id)).toEqual(expectedFoodIds);
});
