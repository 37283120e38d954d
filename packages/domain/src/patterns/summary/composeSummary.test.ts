import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS } from '../../records';
import {
  createDailyMeals,
  createDiary,
  createReaction,
  createTriggeredReactions,
  getTime,
  QUERY,
} from '../test/diaries';
import { composeSummary } from './composeSummary';

const DAILY_MEALS = createDailyMeals('rice');
const ENTRIES = [...createTriggeredReactions('milk'), ...DAILY_MEALS];
const PREVIOUS_MEALS = DAILY_MEALS.map((meal) => ({
  ...meal,
  occurredAt: meal.occurredAt - 30 * millisecondsInDay,
}));
const PREVIOUS_REACTIONS = [-25, -20, -15, -10, -5].map((day) =>
  createReaction(getTime(day, 9), 'Bloating', 4),
);

function summarizeEntries(entries, settings = {}) {
  return composeSummary(createDiary(entries), QUERY, { ...DEFAULT_DIET_SETTINGS, ...settings });
}

function getSection(entries, topic) {
  return summarizeEntries(entries).sections.find((section) => section.topic === topic);
}

it('compares the reactions with the previous window', () => {
  expect(getSection([...ENTRIES, ...PREVIOUS_MEALS, ...PREVIOUS_REACTIONS], 'trend')).toMatchObject(
    {
      title: 'About the same as before',
      text: 'You logged 4 reactions in the last 30 days, against 5 in the 30 days before. Average severity was 3.0 out of 5, against 4.0.',
    },
  );
});

it.each([
  [0, 'More reactions than before'],
  [10, 'Fewer reactions than before'],
])('names the direction of a change from %i reactions to 4', (previousCount, expectedTitle) => {
  const reactions = range(previousCount).map((index) => createReaction(getTime(-1 - index, 9)));

  expect(getSection([...ENTRIES, ...PREVIOUS_MEALS, ...reactions], 'trend').title).toBe(
    expectedTitle,
  );
});

it.each([
  ['no entries', [], 'No trend yet'],
  ['far fewer logged days', PREVIOUS_REACTIONS, 'The trend is unclear'],
])('claims no trend when the previous window has %s', (_, previousEntries, expectedTitle) => {
  expect(getSection([...ENTRIES, ...previousEntries], 'trend').title).toBe(expectedTitle);
});

it('describes a result with its counts, lift and delay', () => {
  expect(getSection(ENTRIES, 'results')).toMatchObject({
    title: 'Milk: a possible link with bloating',
    text: expect.stringContaining(
      '4 of 4 reactions, 3.7 times as often as expected. The usual delay was about 5 hours.',
    ),
  });
});

it.each([
  [0, 'Mostly in the afternoon'],
  [480, 'Mostly in the evening'],
])('uses the local time of day at UTC offset %i', (utcOffsetMinutes, expectedTitle) => {
  const entries = ENTRIES.map((entry) => ({ ...entry, utcOffsetMinutes }));

  expect(getSection(entries, 'time_of_day').title).toBe(expectedTitle);
});

it('reports the logged days and the longest gap', () => {
  expect(getSection(createTriggeredReactions('milk'), 'coverage').text).toMatch(
    /on 4 of 30 days.* The longest gap was 6 days/,
  );
});

it('asks about celiac testing first when an untested user has a result for wheat', () => {
  const { questions } = summarizeEntries(createTriggeredReactions('wheat'), {
    celiacStatus: 'not_tested',
  });

  expect(questions[0]).toContain('tested for coeliac disease');
});

it('has no undefined number for an empty diary', () => {
  expect(JSON.stringify(summarizeEntries([]))).not.toMatch(/NaN|Infinity|undefined/);
});
