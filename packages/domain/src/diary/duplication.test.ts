import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { getDuplicationCandidates } from './duplication';
import { createMeal, NOW_MS } from './test/records';

it('lists frequent meals before recent ones, ignoring case and old entries', () => {
  const oldSoup = createMeal('Soup', { occurredAt: NOW_MS - 31 * millisecondsInDay });
  const entries = [createMeal('Curry'), createMeal('Eggs'), createMeal('eggs'), oldSoup, oldSoup];

  const candidates = getDuplicationCandidates(entries, 'meal', NOW_MS);

  expect(candidates.map(({ entry, recentCount }) => [entry.text, recentCount])).toEqual([
    ['Eggs', 2],
    ['Curry', 1],
    ['Soup', 0],
  ]);
});

it.each([
  ['a drink', createMeal('Tea', { type: 'drink' })],
  ['a photo without a description', createMeal('Lunch', { photoKey: 'photo' })],
])('does not offer %s as a meal', (_name, entry) => {
  expect(getDuplicationCandidates([entry], 'meal', NOW_MS)).toEqual([]);
});
