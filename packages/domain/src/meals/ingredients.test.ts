import { expect, it } from 'vitest';
import { parseMealIngredients } from './analysis';

it.each([
  ['milk', ['milk']],
  ['glass of milk', ['milk']],
  ['Eggs\nRICE  eggs', ['egg', 'rice']],
  ['cheddar cheese', ['cheddar']],
  ['ham and cheese sandwich', ['ham', 'bread', 'cheese']],
  ['sushi', ['sushi', 'rice', 'seaweed']],
  ['GF toast', ['gluten-free bread']],
  ['burger, no bun', ['burger patty']],
  ['salad without tomato or cucumber', ['lettuce']],
  ['oat latte', ['oat milk', 'coffee']],
  ['porridge made with almond milk', ['oats', 'almond milk']],
  ['porridge made with water', ['oats', 'water']],
  ['egg-free mayo', ['egg-free mayonnaise']],
  ['dairy free ice cream and cream', ['dairy-free ice cream', 'cream']],
  ['vegan pizza', ['pizza base', 'vegan mozzarella', 'tomato']],
  ['rice for tea', ['rice']],
  ['sugar-free cola', ['diet cola']],
])('parses "%s"', (text, expectedNames) => {
  expect(parseMealIngredients(text).map(({ name }) => name)).toEqual(expectedNames);
});

it('keeps adjacent unknown words as one ingredient without a foodId', () => {
  expect(parseMealIngredients('rice and Zorblax surprise')).toEqual([
    { foodId: 'rice', name: 'rice' },
    { name: 'Zorblax surprise' },
  ]);
});

it('sets isGlutenFree on a food that has no gluten-free variant in the catalog', () => {
  expect(parseMealIngredients('gluten free brownie')).toEqual([
    { foodId: 'brownie', name: 'brownie', isGlutenFree: true },
  ]);
});
