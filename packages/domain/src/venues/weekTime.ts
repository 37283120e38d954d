import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { UtcOffsetPeriod } from '../records';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const MINUTES_IN_WEEK = WEEKDAY_NAMES.length * minutesInDay;

/** Any Monday at 00:00 that precedes every valid timestamp. */
const REFERENCE_MONDAY_MS = Date.UTC(1969, 11, 29);

/** Returns the minutes after Monday 00:00 at the venue, or null after the last of `utcOffsets`. */
export function getMinuteOfWeek(utcOffsets: UtcOffsetPeriod[], nowMs: number): number | null {
  const period = utcOffsets.find(({ endsAt }) => nowMs < endsAt);
  if (!period) return null;
  const elapsedMinutes = Math.floor((nowMs - REFERENCE_MONDAY_MS) / millisecondsInMinute);
  return (elapsedMinutes + period.offsetMinutes) % MINUTES_IN_WEEK;
}

/** Returns 0 for Monday, and 7 or more for a day of the next week. */
export function getDayIndex(minuteOfWeek: number): number {
  return Math.floor(minuteOfWeek / minutesInDay);
}

/** Returns text such as "09:30". */
export function formatTimeOfDay(minuteOfWeek: number): string {
  const minuteOfDay = minuteOfWeek % minutesInDay;
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
