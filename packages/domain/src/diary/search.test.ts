import { expect, it } from 'vitest';
import { searchEntries } from './search';
import { createMeal } from './test/records';

const ENTRIES = [
  createMeal('Crème brûlée'),
  createMeal('Shepherd’s pie'),
  createMeal('Salad', { confirmedIngredients: [{ name: 'sumac' }] }),
  createMeal('After lunch', {
    type: 'reaction',
    reactions: [{ symptom: 'Bloating', severity: 2, onsetAt: 0 }],
  }),
  createMeal('寿司 🍣'),
];

it.each([
  [' BRULEE,  creme ', ['Crème brûlée']],
  ["shepherd's", ['Shepherd’s pie']],
  ['sumac', ['Salad']],
  ['bloat', ['After lunch']],
  ['🍣', ['寿司 🍣']],
  ['salad pie', []],
  [' ', []],
])('searches for "%s"', (query, expectedTexts) => {
  expect(searchEntries(ENTRIES, new Map(), query).map(({ text }) => text)).toEqual(expectedTexts);
});
