import { tzOffset, tzScan } from '@date-fns/tz';
import type { UtcOffsetPeriod } from '@platesift/domain/records';
import { memoize } from 'es-toolkit';

function scanPeriods(timeZone: string, year: number): UtcOffsetPeriod[] {
  const start = new Date(Date.UTC(year, 0));
  const end = new Date(Date.UTC(year + 2, 0));
  const periods = tzScan(timeZone, { start, end }).map(({ date, offset, change }) => ({
    offsetMinutes: offset - change,
    endsAt: date.getTime(),
  }));
  return [...periods, { offsetMinutes: tzOffset(timeZone, end), endsAt: end.getTime() }];
}

const getPeriodLookup = memoize((year: number) =>
  memoize((timeZone: string) => scanPeriods(timeZone, year)),
);

/** Returns the offsets of an IANA `timeZone` from `nowMs` until the end of the next year. */
export function getUtcOffsets(timeZone: string, nowMs: number): UtcOffsetPeriod[] {
  const lookUpPeriods = getPeriodLookup(new Date(nowMs).getUTCFullYear());
  return lookUpPeriods(timeZone).filter(({ endsAt }) => endsAt > nowMs);
}
