import { expect, it } from 'vitest';
import { getFood } from './catalog';
import { resolveFoodName } from './names';
import { containsDairy, getFamilies, getPatternTags, isVegetarianFood } from './tags';

it.each([
  ['milk', ['family:milk', 'fodmap:lactose']],
  ['bagel', ['gluten', 'fodmap:fructans']],
  ['GF bagel', []],
  ['GF garlic bread', ['family:milk', 'family:alliums', 'fodmap:fructans']],
  ['zorblax', []],
])('tags %s', (name, expectedTagIds) => {
  expect(getPatternTags(resolveFoodName(name)).map(({ id }) => id)).toEqual(expectedTagIds);
});

it.each([
  ['Dairy free yoghurt', []],
  ['dairy-free or plain yoghurt', ['milk']],
  ['yoghurt (dairy-free optional)', ['milk']],
])('reads the families of the ingredient name "%s"', (name, expectedFamilies) => {
  expect(getFamilies({ foodId: 'yoghurt', name })).toEqual(expectedFamilies);
});

it.each([
  ['omelette', true],
  ['fish-sauce', false],
  ['carbonara', false],
])('isVegetarianFood(%s) is %s', (foodId, expected) => {
  expect(isVegetarianFood(getFood(foodId)!)).toBe(expected);
});

it.each([
  ['ghee', true],
  ['mashed-potato', true],
  ['coconut-milk', false],
])('containsDairy(%s) is %s', (foodId, expected) => {
  expect(containsDairy(getFood(foodId)!)).toBe(expected);
});
