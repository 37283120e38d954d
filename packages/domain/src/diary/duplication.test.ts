import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { createDuplicateFields, getDuplicationCandidates } from './duplication';
import { createAnalysis, createMeal, NOW_MS } from './test/records';

function duplicateNewest(entries, analyses = new Map()) {
  const [candidate] = getDuplicationCandidates(entries, 'meal', NOW_MS);
  return createDuplicateFields(candidate, analyses, { occurredAt: NOW_MS, utcOffsetMinutes: 0 });
}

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

it('copies the macros of an older entry when the newest has no analysis', () => {
  const analysis = createAnalysis('rice');

  const { copiedMacros } = duplicateNewest(
    [createMeal('Rice'), createMeal('rice', { id: 'older' })],
    new Map([['older', analysis]]),
  );

  expect(copiedMacros?.kcal).toBe(analysis.kcal);
});

it('copies the warning of a scan', () => {
  const copiedRisk = { glutenRisk: 'possible', riskReasons: ['May contain wheat.'] };

  expect(duplicateNewest([createMeal('Almonds', { copiedRisk })]).copiedRisk).toEqual(copiedRisk);
});
