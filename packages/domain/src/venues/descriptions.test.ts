import { expect, it, onTestFinished, vi } from 'vitest';
import {
  describeGlutenFreeSource,
  GLUTEN_FREE_STATUS_DESCRIPTIONS,
  VENUE_TIPS,
} from './descriptions';

it('calls no venue safe', () => {
  expect(JSON.stringify([GLUTEN_FREE_STATUS_DESCRIPTIONS, VENUE_TIPS])).not.toMatch(/safe/i);
});

it.each([
  [Date.parse('2025-05-14'), 'From OpenStreetMap, last checked by a contributor in May 2025.'],
  [null, 'From OpenStreetMap, copied in January 2027. No check date is recorded.'],
])('describes the source for the check date %s', (glutenFreeCheckedAt, expected) => {
  const importedAt = Date.parse('2027-01-08');

  expect(describeGlutenFreeSource({ glutenFreeCheckedAt, importedAt })).toBe(expected);
});

it('keeps the month of a check date in a time zone west of UTC', () => {
  vi.stubEnv('TZ', 'America/New_York');
  onTestFinished(() => void vi.unstubAllEnvs());
  const venue = { glutenFreeCheckedAt: Date.parse('2025-01-01'), importedAt: 0 };

  expect(describeGlutenFreeSource(venue)).toContain('January 2025');
});
