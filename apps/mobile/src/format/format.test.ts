import { formatDay, formatDayAndTime, formatDayLabel, formatTime } from './dates';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatNumber,
  formatPercent,
} from './numbers';

const DEFAULT_SETTINGS = {
  languageTag: 'en-GB',
  measurementSystem: 'metric',
  uses24hourClock: true,
};
let mockSettings = DEFAULT_SETTINGS;

jest.mock('expo-localization', () => ({
  getLocales: () => [mockSettings],
  getCalendars: () => [mockSettings],
}));

beforeEach(() => {
  mockSettings = { ...DEFAULT_SETTINGS };
});

describe('dates', () => {
  const timeMs = Date.UTC(2027, 0, 7, 23, 5);

  it.each([
    [0, '23:05'],
    [60, '00:05'],
    [345, '04:50'],
    [-360, '17:05'],
  ])('formats a time at offset %d as %s', (utcOffsetMinutes, expected) => {
    expect(formatTime(timeMs, utcOffsetMinutes)).toBe(expected);
  });

  it("prefers the device's 12-hour setting to the locale's default", () => {
    mockSettings.uses24hourClock = false;

    expect(formatTime(timeMs, 60)).toMatch(/^12:05\sam$/);
  });

  it.each([
    ['2027-01-08', '2027-01-08', 'Today'],
    ['2026-12-31', '2027-01-01', 'Yesterday'],
    ['2027-01-06', '2027-01-08', 'Wed 6 Jan'],
    ['2026-01-06', '2027-01-08', '6 Jan 2026'],
  ])('labels %s on %s as %s', (day, today, expected) => {
    // ICU versions differ in the comma after a weekday.
    expect(formatDayLabel(day, today).replace(',', '')).toBe(expected);
  });

  it('takes the day from the stored offset', () => {
    expect(formatDayAndTime(timeMs, 480, '2027-01-08')).toBe('Today, 07:05');
  });

  it.each([
    ['en-GB', '8 Jan'],
    ['en-US', 'Jan 8'],
  ])('orders the day and month for %s', (languageTag, expected) => {
    mockSettings.languageTag = languageTag;

    expect(formatDay('2027-01-08', 'dayMonth')).toBe(expected);
  });
});

describe('numbers', () => {
  it.each([
    ['en-GB', '1,180.5'],
    ['de-DE', '1.180,5'],
  ])('uses the separators of %s', (languageTag, expected) => {
    mockSettings.languageTag = languageTag;

    expect(formatNumber(1180.46, 1)).toBe(expected);
  });

  it('rounds a ratio to a whole percentage', () => {
    expect(formatPercent(0.875)).toBe('88%');
  });

  it.each([
    ['metric', 347, '350 m'],
    ['metric', 998, '1 km'],
    ['metric', 1240, '1.2 km'],
    ['metric', 343_600, '344 km'],
    ['uk', 200, '220 yd'],
    ['uk', 2000, '1.2 mi'],
    ['us', 100, '330 ft'],
    ['us', 500, '0.3 mi'],
  ])('formats a %s distance of %d meters as %s', (measurementSystem, meters, expected) => {
    mockSettings.measurementSystem = measurementSystem;

    expect(formatDistance(meters)).toBe(expected);
  });

  it.each([
    [25, '25 min'],
    [59.6, '1 h'],
    [65, '1 h 5 min'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });

  it.each([
    [0, '0 reactions'],
    [1, '1 reaction'],
    [1200, '1,200 reactions'],
  ])('formats a count of %d as %s', (count, expected) => {
    expect(formatCount(count, 'reaction')).toBe(expected);
  });
});
