import { compact } from 'es-toolkit';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { type Food, getAllFoods, getFood, isKindOfFood } from './catalog';
import { CATEGORIES } from './categories';
import { resolveFoodName } from './names';
import { foodDefinitionSchema } from './schema';

const foods = getAllFoods();

function findFoodIds(predicate: (food: Food) => unknown) {
  return foods.filter(predicate).map(({ id }) => id);
}

it('has definitions that satisfy foodDefinitionSchema', () => {
  const definitions = Object.values(CATEGORIES).flatMap((category) => category.foods);

  expect(z.array(foodDefinitionSchema).safeParse(definitions).error).toBeUndefined();
});

it('has at least 900 foods, of which 400 are ingredients', () => {
  expect(foods.length).toBeGreaterThanOrEqual(900);
  expect(findFoodIds((food) => food.isIngredient).length).toBeGreaterThanOrEqual(400);
});

it('has unique ids', () => {
  expect(findFoodIds((food) => getFood(food.id) !== food)).toEqual([]);
});

it('references only existing foods', () => {
  const referencedIds = foods.flatMap((food) =>
    compact([food.parentId, food.sourceId, food.glutenFreeSubstituteId, ...food.componentIds]),
  );

  expect(referencedIds.filter((id) => !getFood(id))).toEqual([]);
});

it('resolves each name and alias to its own food', () => {
  const conflicts = foods.flatMap(({ id, name, aliases }) =>
    [name, ...aliases].filter((phrase) => resolveFoodName(phrase).foodId !== id),
  );

  expect(conflicts).toEqual([]);
});

it('has no gluten in any gluten-free substitute', () => {
  const substitutes = compact(foods.map((food) => getFood(food.glutenFreeSubstituteId)));

  expect(new Set(substitutes.map((food) => food.glutenClass))).toEqual(
    new Set(['none', 'gluten_free_oats']),
  );
});

it('has gluten in every kind of a food that contains gluten', () => {
  expect(
    findFoodIds((food) => getFood(food.parentId)?.grain && food.glutenClass !== 'contains'),
  ).toEqual([]);
});

it('derives the properties of a dish from its nested components', () => {
  expect(getFood('fish-pie')).toMatchObject({
    glutenClass: 'contains',
    grain: 'wheat',
    families: ['fish', 'milk'],
    fodmapGroups: ['lactose', 'fructans'],
  });
});

it.each([
  ['cod', 'fish', true],
  ['fish', 'fish', true],
  ['fish', 'cod', false],
  ['bacon', 'pork', false],
])('isKindOfFood(%s, %s) is %s', (foodId, ancestorId, expected) => {
  expect(isKindOfFood(foodId, ancestorId)).toBe(expected);
});
