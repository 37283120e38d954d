import { expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS } from '../records';
import { assessIngredientName } from './assessIngredientName';

it.each([
  ['pasta', 'contains', 'wheat'],
  ['a delicious quick bagel', 'contains', 'wheat'],
  ['pearl barley', 'contains', 'barley'],
  ['lager', 'contains', 'barley'],
  ['rye bread', 'contains', 'rye'],
  ['oat milk', 'may_contain', 'oats'],
  ['soy sauce', 'may_contain', null],
  ['chocolate (may contain wheat)', 'may_contain', 'wheat'],
])('assesses %j as %s', (name, severity, grain) => {
  expect(assessIngredientName(name)).toMatchObject({ severity, grain });
});

it.each([
  'rice noodles',
  'gluten-free pasta',
  'GF toast',
  'corn tortillas',
  'buckwheat',
  'xqzv',
  '',
])('finds nothing in %j', (name) => {
  expect(assessIngredientName(name)).toBeNull();
});

it('names the grain of a wheat food in its reason', () => {
  expect(assessIngredientName('pasta')?.reason).toBe(
    'Usually made from wheat, which contains gluten.',
  );
});

it.each([
  ['pasta', undefined],
  ['soy sauce', undefined],
  ['oats', 'may_contain'],
  ['spelt', 'contains'],
])('assesses the gluten-free variant of %j as %s', (name, severity) => {
  expect(assessIngredientName(name, { isGlutenFree: true })?.severity).toBe(severity);
});

it('accepts gluten-free oats for a user who eats them', () => {
  const settings = { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats: true };

  expect(assessIngredientName('gluten-free oats', { settings })).toBeNull();
});
