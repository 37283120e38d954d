import { faker } from '@faker-js/faker/locale/base';
import { createEntryFields, type EntryTime } from '@platesift/domain/diary';
import type { DiaryEntryFields } from '@platesift/domain/records';
import { addHours, addMinutes, max, min, startOfDay, subDays, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import {
  CYCLE_DAY_COUNT,
  DAILY_SLOTS,
  REACTION_NOTES,
  TRIGGER_DAYS,
  TRIGGER_DRINKS,
  UNEXPLAINED_DAYS,
  UNRELATED_SYMPTOMS,
} from './diaryContent';

export const HISTORY_DAY_COUNT = 92;
const RANDOM_SEED = 13;
/** Days before today without any entry. */
const SKIPPED_DAYS = [23, 24, 47, 48, 72];
const UNRELATED_REACTION_PROBABILITY = 0.25;

export function toEntryTime(date: Date): EntryTime {
  return { occurredAt: date.getTime(), utcOffsetMinutes: -date.getTimezoneOffset() };
}

/** Returns a time in the hour after `hour`. */
function pickTime(dayStart: Date, hour: number): EntryTime {
  return toEntryTime(
    addMinutes(addHours(dayStart, hour), faker.number.int({ max: 55, multipleOf: 5 })),
  );
}

function createReaction(time: EntryTime, symptom: string, minSeverity: number): DiaryEntryFields {
  const severity = faker.number.int({ min: minSeverity, max: minSeverity + 2 });
  return createEntryFields({
    type: 'reaction',
    ...time,
    text: faker.helpers.arrayElement(REACTION_NOTES),
    reactions: [{ symptom, severity, onsetAt: time.occurredAt }],
  });
}

function createPastDay(dayStart: Date, daysAgo: number): DiaryEntryFields[] {
  const entries = DAILY_SLOTS.filter(({ probability }) => faker.datatype.boolean(probability)).map(
    ({ type, hour, texts }) =>
      createEntryFields({
        type,
        ...pickTime(dayStart, hour),
        text: faker.helpers.arrayElement(texts),
      }),
  );

  const cycleDay = daysAgo % CYCLE_DAY_COUNT;
  if (TRIGGER_DAYS.includes(cycleDay)) {
    const text = faker.helpers.arrayElement(TRIGGER_DRINKS);
    const onset = pickTime(dayStart, faker.number.int({ min: 14, max: 17 }));
    entries.push(
      createEntryFields({ type: 'drink', ...pickTime(dayStart, 11), text }),
      createReaction(onset, 'Bloating', 2),
    );
  }
  if (UNEXPLAINED_DAYS.includes(cycleDay)) {
    entries.push(createReaction(pickTime(dayStart, 21), 'Bloating', 1));
  }
  if (faker.datatype.boolean(UNRELATED_REACTION_PROBABILITY)) {
    const onset = pickTime(dayStart, faker.number.int({ min: 9, max: 18 }));
    entries.push(createReaction(onset, faker.helpers.arrayElement(UNRELATED_SYMPTOMS), 1));
  }
  return entries;
}

/** The first two entries move earlier when necessary, so that today is never empty. */
function createToday(nowMs: number): DiaryEntryFields[] {
  const dayStart = startOfDay(nowMs);
  const getEarlyTime = (hour: number, minutesAgo: number): Date =>
    max([dayStart, min([addHours(dayStart, hour), subMinutes(nowMs, minutesAgo)])]);
  const plannedEntries = [
    ['meal', getEarlyTime(7.5, 50), 'Two poached eggs on gluten-free toast with spinach'],
    ['drink', getEarlyTime(9.25, 20), 'Black coffee'],
    ['meal', addHours(dayStart, 12.75), '12 pieces of salmon sushi with soy sauce'],
    ['meal', addHours(dayStart, 16), 'A handful of almonds'],
    ['meal', addHours(dayStart, 19.25), 'Roast chicken with potatoes, carrots and parsnips'],
  ] as const;

  return plannedEntries
    .map(([type, date, text]) => createEntryFields({ type, ...toEntryTime(date), text }))
    .filter(({ occurredAt }) => occurredAt <= nowMs);
}

/** Returns the same history on every call, relative to the local day of `nowMs`. */
export function createDemoEntries(nowMs: number): DiaryEntryFields[] {
  faker.seed(RANDOM_SEED);
  const pastEntries = range(1, HISTORY_DAY_COUNT)
    .filter((daysAgo) => !SKIPPED_DAYS.includes(daysAgo))
    .flatMap((daysAgo) => createPastDay(subDays(startOfDay(nowMs), daysAgo), daysAgo));
  return [...pastEntries, ...createToday(nowMs)];
}
