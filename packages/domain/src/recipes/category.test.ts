import { expect, it } from 'vitest';
import { getRecipeCategory } from './category';
import { createRecipe } from './test/createRecipe';

it.each([
  ['Chicken noodle soup', 'chicken', 'soup'],
  ['Ginger egg fried rice', 'rice', 'rice'],
  ['Rice pudding', 'rice', 'dessert'],
  ['Cod tacos with cabbage slaw', 'cod', 'fish'],
  ['Sunday special', 'chicken thighs', 'poultry'],
  ['Sunday special', 'carrots', 'vegetables'],
  ['Sunday special', 'Zorblax', 'other'],
])('categorizes "%s" with %s as %s', (title, line, expected) => {
  expect(getRecipeCategory(createRecipe([line], { title }))).toBe(expected);
});
