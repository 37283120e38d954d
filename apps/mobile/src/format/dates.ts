import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';
import { getCalendars, getLocales } from 'expo-localization';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Dates are shifted by their own offset and formatted as UTC, so the device's zone has no effect.
const getFormatter = memoize(
  ({ locale, ...options }: Intl.DateTimeFormatOptions & { locale: string }) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  { getCacheKey: JSON.stringify },
);

function formatInLocale(date: Date, options: Intl.DateTimeFormatOptions): string {
  return getFormatter({ locale: getLocales()[0].languageTag, ...options }).format(date);
}

function applyUtcOffset(timeMs: number, utcOffsetMinutes: number): Date {
  return new Date(timeMs + utcOffsetMinutes * millisecondsInMinute);
}

/** The device's 24-hour setting overrides the locale's default. */
function getHourOptions(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return { hour: 'numeric' };
  return uses24hourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
}

/** Formats the wall-clock time at `timeMs` in a zone `utcOffsetMinutes` east of UTC. */
export function formatTime(timeMs: number, utcOffsetMinutes: number): string {
  const date = applyUtcOffset(timeMs, utcOffsetMinutes);
  return formatInLocale(date, { ...getHourOptions(), minute: '2-digit' });
}

export function formatDate(timeMs: number, utcOffsetMinutes: number, style: DateStyle): string {
  return formatInLocale(applyUtcOffset(timeMs, utcOffsetMinutes), DATE_STYLES[style]);
}

/** Formats `day`, a local day as YYYY-MM-DD. */
export function formatDay(day: string, style: DateStyle): string {
  return formatInLocale(new Date(day), DATE_STYLES[style]);
}

/** Names `day` relative to `today`, with its year only when that differs. Both are YYYY-MM-DD. */
export function formatDayLabel(day: string, today: string): string {
  if (day === today) return 'Today';
  if (Date.parse(today) - Date.parse(day) === millisecondsInDay) return 'Yesterday';
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isSameYear ? 'weekdayDayMonth' : 'dayMonthYear');
}

/** Formats `timeMs` as "Today, 19:20". */
export function formatDayAndTime(timeMs: number, utcOffsetMinutes: number, today: string): string {
  const day = applyUtcOffset(timeMs, utcOffsetMinutes).toISOString().slice(0, 10);
  return `${formatDayLabel(day, today)}, ${formatTime(timeMs, utcOffsetMinutes)}`;
}
