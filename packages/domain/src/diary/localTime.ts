import { daysInWeek, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { DiaryEntryFields } from '../records';

export type EntryTime = Pick<DiaryEntryFields, 'occurredAt' | 'utcOffsetMinutes'>;

/** A time zone is a function, not an IANA name, because `Intl` in Hermes rejects some names. */
interface TimeZone {
  getUtcOffsetMinutes(timeMs: number): number;
}

/** Uses the UTC offset at `occurredAt`, which a daylight saving transition may since have changed. */
export function createEntryTime(occurredAt: number, timeZone: TimeZone): EntryTime {
  return { occurredAt, utcOffsetMinutes: timeZone.getUtcOffsetMinutes(occurredAt) };
}

/** Returns the day as "YYYY-MM-DD" at the stored offset, whatever the device's current zone. */
export function getLocalDay(time: EntryTime): string {
  return getWallClock(time).toISOString().slice(0, 10);
}

/** Returns the local day as a count of days since 1970-01-01. */
export function getDayIndex({ occurredAt, utcOffsetMinutes }: EntryTime): number {
  return Math.floor((occurredAt + utcOffsetMinutes * millisecondsInMinute) / millisecondsInDay);
}

/** Converts a result of `getDayIndex` to "YYYY-MM-DD". */
export function toLocalDay(dayIndex: number): string {
  return getLocalDay({ occurredAt: dayIndex * millisecondsInDay, utcOffsetMinutes: 0 });
}

/** Returns the local date and time in the UTC fields of a `Date`. */
export function getWallClock({ occurredAt, utcOffsetMinutes }: EntryTime): Date {
  return new Date(occurredAt + utcOffsetMinutes * millisecondsInMinute);
}

/** Returns the time at which clocks in `timeZone` show the UTC fields of `wallClock`. */
export function resolveWallClock(wallClock: Date, timeZone: TimeZone): number {
  const subtractOffsetAt = (timeMs: number): number =>
    wallClock.getTime() - timeZone.getUtcOffsetMinutes(timeMs) * millisecondsInMinute;
  // The first result is wrong when a daylight saving transition lies between it and `wallClock`.
  return subtractOffsetAt(subtractOffsetAt(wallClock.getTime()));
}

/** Returns the time at which `targetZone` shows the date and time that `sourceZone` has at `timeMs`. */
export function convertWallClock(
  timeMs: number,
  sourceZone: TimeZone,
  targetZone: TimeZone,
): number {
  return resolveWallClock(getWallClock(createEntryTime(timeMs, sourceZone)), targetZone);
}

/** Returns `deviceZone`, or a fixed offset for an entry that was logged in another zone. */
export function getEntryTimeZone(time: EntryTime, deviceZone: TimeZone): TimeZone {
  const isDeviceZone = deviceZone.getUtcOffsetMinutes(time.occurredAt) === time.utcOffsetMinutes;
  return isDeviceZone ? deviceZone : { getUtcOffsetMinutes: () => time.utcOffsetMinutes };
}

/** Returns the same time of day on the day `dayIndex`. */
export function moveToDay(timeMs: number, dayIndex: number, timeZone: TimeZone): number {
  const timeOfDayMs = getWallClock(createEntryTime(timeMs, timeZone)).getTime() % millisecondsInDay;
  return resolveWallClock(new Date(dayIndex * millisecondsInDay + timeOfDayMs), timeZone);
}

/** Returns the first day of the week of `dayIndex`. `weekStartsOn` is 0 for Sunday, 1 for Monday. */
export function getWeekStartIndex(dayIndex: number, weekStartsOn: number): number {
  const weekday = new Date(dayIndex * millisecondsInDay).getUTCDay();
  return dayIndex - ((weekday - weekStartsOn + daysInWeek) % daysInWeek);
}
