import { expect, it } from 'vitest';
import { getDayIndex, getWeekStartIndex, moveToDay, toLocalDay } from './localTime';

const CLOCK_CHANGE_MS = Date.parse('2026-03-29T01:00Z');
const BERLIN = { getUtcOffsetMinutes: (timeMs: number) => (timeMs < CLOCK_CHANGE_MS ? 60 : 120) };

function parseDayIndex(day: string) {
  return getDayIndex({ occurredAt: Date.parse(day), utcOffsetMinutes: 0 });
}

it.each([
  ['2026-04-02T19:30+02:00', '2026-03-25', '2026-03-25T19:30+01:00'],
  ['2026-04-02T01:30+02:00', '2026-03-29', '2026-03-29T01:30+01:00'],
])('moves %s to %s across a clock change', (time, day, expectedTime) => {
  expect(moveToDay(Date.parse(time), parseDayIndex(day), BERLIN)).toBe(Date.parse(expectedTime));
});

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('starts the week of a Sunday with weekStartsOn %i on %s', (weekStartsOn, expectedDay) => {
  expect(toLocalDay(getWeekStartIndex(parseDayIndex('2027-01-10'), weekStartsOn))).toBe(
    expectedDay,
  );
});
