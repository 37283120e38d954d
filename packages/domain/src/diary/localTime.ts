import { millisecondsInMinute } from 'date-fns/constants';
import type { DiaryEntryFields } from '../records';

export type EntryTime = Pick<DiaryEntryFields, 'occurredAt' | 'utcOffsetMinutes'>;

/** A time zone is a function, not an IANA name, because `Intl` in Hermes rejects some names. */
export interface TimeZone {
  getUtcOffsetMinutes(timeMs: number): number;
}

/** Uses the offset in force at `occurredAt`, which differs from today's across a clock change. */
export function createEntryTime(occurredAt: number, timeZone: TimeZone): EntryTime {
  return { occurredAt, utcOffsetMinutes: timeZone.getUtcOffsetMinutes(occurredAt) };
}

/** Returns the day as "YYYY-MM-DD" at the stored offset, whatever the device's current zone. */
export function getLocalDay({ occurredAt, utcOffsetMinutes }: EntryTime): string {
  return new Date(occurredAt + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(0, 10);
}
