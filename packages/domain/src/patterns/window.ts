import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import type { PatternQuery } from '../contracts/patterns';
import { type EntryTime, getDayIndex } from '../diary';

/** Consecutive local days, of which the last is incomplete. All bounds are inclusive. */
export interface PatternWindow {
  dayCount: number;
  firstDayIndex: number;
  lastDayIndex: number;
  startsAt: number;
  endsAt: number;
}

export function createWindow({
  windowDays,
  referenceTime,
  utcOffsetMinutes,
}: PatternQuery): PatternWindow {
  const lastDayIndex = getDayIndex({ occurredAt: referenceTime, utcOffsetMinutes });
  const firstDayIndex = lastDayIndex - windowDays + 1;
  return {
    dayCount: windowDays,
    firstDayIndex,
    lastDayIndex,
    startsAt: firstDayIndex * millisecondsInDay - utcOffsetMinutes * millisecondsInMinute,
    endsAt: referenceTime,
  };
}

/** Returns the query for the window of equal length that ends where that of `query` starts. */
export function getPreviousQuery(query: PatternQuery): PatternQuery {
  return { ...query, referenceTime: createWindow(query).startsAt - 1 };
}

export function isInWindow(timeMs: number, { startsAt, endsAt }: PatternWindow): boolean {
  return timeMs >= startsAt && timeMs <= endsAt;
}

export function filterByWindow<Item extends { occurredAt: number }>(
  items: Item[],
  window: PatternWindow,
): Item[] {
  return items.filter(({ occurredAt }) => isInWindow(occurredAt, window));
}

/** After travel, a `time` inside `window` can have a local day outside it, so the day is clamped. */
export function getDayOffset(time: EntryTime, window: PatternWindow): number {
  return clamp(getDayIndex(time) - window.firstDayIndex, 0, window.dayCount - 1);
}
