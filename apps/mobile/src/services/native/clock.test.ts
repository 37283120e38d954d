import { clock } from './clock';

const { DateTimeFormat } = Intl;

/** Changes the zone for `Intl` only, as a change in the system settings does on Hermes. */
function setSystemTimeZone(timeZone: string) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
  jest.advanceTimersByTime(1000);
}

beforeAll(() => jest.useFakeTimers());

it.each([
  ['Europe/London', '2027-01-08T00:00:00.000Z', 0],
  ['Europe/Berlin', '2026-03-25T18:30:59.999Z', 60],
  ['Europe/Berlin', '2026-04-02T22:15:00.000Z', 120],
  ['America/Chicago', '2027-01-01T03:00:00.000Z', -360],
  ['Asia/Kathmandu', '2027-02-03T22:30:00.000Z', 345],
])('returns the offset of %s at %s', (timeZone, isoTime, expectedOffset) => {
  setSystemTimeZone(timeZone);

  expect(clock.getUtcOffsetMinutes(Date.parse(isoTime))).toBe(expectedOffset);
});

it('follows a change of time zone while the app is running', () => {
  const timeMs = Date.parse('2026-06-10T11:00:00Z');
  setSystemTimeZone('Europe/Madrid');
  expect(clock.getUtcOffsetMinutes(timeMs)).toBe(120);

  setSystemTimeZone('America/Chicago');

  expect(clock.getUtcOffsetMinutes(timeMs)).toBe(-300);
});
