import { expect, it } from 'vitest';
import { searchEntries } from './search';
import { createAnalysis, createMeal } from './test/records';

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

it('finds the ingredients of an analysis that arrives between two searches', () => {
  const entries = [createMeal('Lunch')];
  expect(searchEntries(entries, new Map(), 'rice', 1)).toEqual([]);

  const analyses = new Map([['Lunch', createAnalysis('rice')]]);

  expect(searchEntries(entries, analyses, 'rice', 1)).toEqual(entries);
});
