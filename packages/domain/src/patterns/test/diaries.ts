import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { PatternQuery } from '../../contracts/patterns';
import { createEntryFields } from '../../diary';
import type { DiaryEntryFields } from '../../records';
import { analyzePatterns, listResults } from '../analyzePatterns';

const WINDOW_START = Date.parse('2026-06-01T00:00Z');

/** Covers days 0 to 29. */
export const QUERY: PatternQuery = {
  windowDays: 30,
  referenceTime: getTime(30, 0) - 1,
  utcOffsetMinutes: 0,
};

export const TRIGGER_DAYS = [3, 10, 17, 24];
export const CONTROL_MEALS = createDailyMeals('chicken with rice');

export function getTime(day: number, hour: number) {
  return WINDOW_START + (24 * day + hour) * millisecondsInHour;
}

export function createMeal(occurredAt: number, text: string) {
  return createEntryFields({ type: 'meal', occurredAt, utcOffsetMinutes: 0, text });
}

export function createReaction(onsetAt: number, symptom = 'Bloating', severity = 3) {
  const reactions = [{ symptom, severity, onsetAt }];
  return createEntryFields({
    type: 'reaction',
    occurredAt: onsetAt,
    utcOffsetMinutes: 0,
    reactions,
  });
}

/** On each of `days`, a meal at 08:00 and a reaction `delayMs` later. */
export function createTriggeredReactions(
  text: string,
  { days = TRIGGER_DAYS, delayMs = 5 * millisecondsInHour } = {},
) {
  return days.flatMap((day) => [
    createMeal(getTime(day, 8), text),
    createReaction(getTime(day, 8) + delayMs),
  ]);
}

export function createDailyMeals(text: string, { dayCount = 30, hour = 19 } = {}) {
  return range(dayCount).map((daysAgo) => createMeal(getTime(29 - daysAgo, hour), text));
}

/** The id of an entry is its index. */
export function createDiary(entries: DiaryEntryFields[]) {
  return { entries: new Map(Object.entries(entries)), analyses: new Map() };
}

export function analyzeEntries(entries: DiaryEntryFields[], query: Partial<PatternQuery> = {}) {
  return analyzePatterns(createDiary(entries), { ...QUERY, ...query });
}

export function getResults(entries: DiaryEntryFields[]) {
  return listResults(analyzeEntries(entries));
}

export function getTriggerNames(entries: DiaryEntryFields[]) {
  return getResults(entries).map(({ trigger }) => trigger.name);
}
