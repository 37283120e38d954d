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
  createMeal('Latte'),
];

function searchTexts(query: string, maxCount = ENTRIES.length) {
  return searchEntries(ENTRIES, new Map(), query, maxCount).map(({ text }) => text);
}

it.each([
  [' BRULEE,  creme ', ['Crème brûlée']],
  ["shepherd's", ['Shepherd’s pie']],
  ['sumac', ['Salad']],
  ['coffee', ['Latte']],
  ['bloat', ['After lunch']],
  ['🍣', ['寿司 🍣']],
  ['salad pie', []],
  [' ', []],
])('searches for "%s"', (query, expectedTexts) => {
  expect(searchTexts(query)).toEqual(expectedTexts);
});

it('returns only the first maxCount matches', () => {
  expect(searchTexts('r', 2)).toEqual(['Crème brûlée', 'Shepherd’s pie']);
});
