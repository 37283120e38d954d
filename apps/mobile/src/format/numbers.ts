import { memoize } from 'es-toolkit';
import { getLocales } from 'expo-localization';

const METERS_PER_MILE = 1609.344;

/** Distances below `shortLimitMeters` use the short unit. */
const DISTANCE_UNITS = {
  metric: {
    short: { symbol: 'm', meters: 1 },
    long: { symbol: 'km', meters: 1000 },
    shortLimitMeters: 995,
  },
  uk: {
    short: { symbol: 'yd', meters: 0.9144 },
    long: { symbol: 'mi', meters: METERS_PER_MILE },
    shortLimitMeters: METERS_PER_MILE / 4,
  },
  us: {
    short: { symbol: 'ft', meters: 0.3048 },
    long: { symbol: 'mi', meters: METERS_PER_MILE },
    shortLimitMeters: METERS_PER_MILE / 10,
  },
};

// Hermes calls into the platform to construct a formatter, which is too slow for every list row.
const getFormatter = memoize(
  ({ locale, ...options }: Intl.NumberFormatOptions & { locale: string }) =>
    new Intl.NumberFormat(locale, options),
  { getCacheKey: JSON.stringify },
);

function formatInLocale(value: number, options: Intl.NumberFormatOptions): string {
  return getFormatter({ locale: getLocales()[0].languageTag, ...options }).format(value);
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return formatInLocale(value, { maximumFractionDigits });
}

/** Formats `count` with its noun: "1 reaction", "2 reactions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a `ratio` of 0.875 as "88%". */
export function formatPercent(ratio: number): string {
  return formatInLocale(ratio, { style: 'percent' });
}

/** Formats `meters` in the device's measurement system. */
export function formatDistance(meters: number): string {
  const { short, long, shortLimitMeters } =
    DISTANCE_UNITS[getLocales()[0].measurementSystem ?? 'metric'];

  if (meters < shortLimitMeters) {
    return `${formatNumber(Math.round(meters / short.meters / 10) * 10)} ${short.symbol}`;
  }
  const distance = meters / long.meters;
  return `${formatNumber(distance, distance < 10 ? 1 : 0)} ${long.symbol}`;
}

/** Formats `totalMinutes` as "25 min", "2 h" or "1 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;

  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
