import { millisecondsInMinute } from 'date-fns/constants';
import memoizeOne from 'memoize-one';
import type { Clock } from '@/runtime/services';

/** A formatter keeps the zone in which it was created, and creating one is slow on Hermes. */
const FORMATTER_LIFETIME_MS = 1000;

const getFormatter = memoizeOne<(periodIndex: number) => Intl.DateTimeFormat>(
  () =>
    new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

export const clock: Clock = {
  getNowMs: () => Date.now(),

  // Hermes caches the zone of `Date.getTimezoneOffset` until the app restarts. `Intl` reads the
  // system's current zone.
  getUtcOffsetMinutes(timeMs) {
    const formatter = getFormatter(Math.floor(Date.now() / FORMATTER_LIFETIME_MS));
    const [month = 1, day, year = 0, hour = 0, minute] = formatter
      .format(timeMs)
      .split(/\D+/)
      .map(Number);
    // With `hour12: false`, en-US formats midnight as hour 24.
    const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wallClockMs / millisecondsInMinute - Math.floor(timeMs / millisecondsInMinute);
  },
};
