import { expect, it } from 'vitest';
import { analyzeMealText } from './analysis';

it.each([
  ['large ham and pineapple', 'ham and pineapple'],
  ['Bacon, egg & cheese with coffee', 'Bacon, egg & cheese'],
  ['leek and potato and an apple', 'leek and potato'],
  ['two scoops of vanilla', 'scoops of vanilla'],
  ['mug of oxtail', 'mug of oxtail'],
  ['toasted tuna', 'toasted tuna'],
  ['fish at the pub', 'fish at the pub'],
  ['12 inch turkey and a coke', '12 inch turkey'],
  ['spice bag', 'spice bag'],
  ['spice bag and coleslaw', 'spice bag'],
  ['rice with a beef cube', 'beef cube'],
  ['orange creams', 'orange creams'],
])('reports the unnamed product in "%s"', (text, name) => {
  expect(analyzeMealText(text)).toMatchObject({
    glutenRisk: 'unknown',
    riskReasons: [`“${name}” was not recognised.`],
  });
});

it.each([
  'ham and cheese omelette',
  'jacket potato with cheese and onion',
  'toasted cheddar on GF bread',
  'bowl of tomato and feta salad',
  'scoop of strawberry sorbet',
  'Starbucks vanilla latte',
])('is low when "%s" names the product', (text) => {
  expect(analyzeMealText(text).glutenRisk).toBe('low');
});

it.each([
  'fruit and nuts',
  'bowl of tomatoes',
  'eggs, ham and cheese',
  'beef cubes and rice',
  'yoghurt pot',
  'toasted almonds',
  'a 7 inch banana',
])('is low for the plain foods in "%s"', (text) => {
  expect(analyzeMealText(text).glutenRisk).toBe('low');
});
