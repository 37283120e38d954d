import { describe, expect, it } from 'vitest';
import type { OpeningInterval } from '../records';
import { getOpeningStatus, getWeekTimetable } from './openingStatus';

const LONDON_OFFSETS = [
  { offsetMinutes: 0, endsAt: Date.parse('2027-03-28T01:00Z') },
  { offsetMinutes: 60, endsAt: Date.parse('2027-10-31T01:00Z') },
];
const AUCKLAND_OFFSETS = [{ offsetMinutes: 780, endsAt: Date.parse('2027-04-03T14:00Z') }];
const MONDAY_NOON = Date.parse('2027-01-04T12:00Z');

function createInterval(dayIndex: number, startHour: number, endHour: number) {
  return { start: (dayIndex * 24 + startHour) * 60, end: (dayIndex * 24 + endHour) * 60 };
}

function createVenue(weeklyHours: OpeningInterval[] | null, utcOffsets = LONDON_OFFSETS) {
  return { weeklyHours, utcOffsets };
}

const WEEKLY_HOURS = [
  createInterval(0, 9, 14.5),
  createInterval(0, 18, 22),
  createInterval(1, 9, 17),
  createInterval(6, 18, 26),
];

describe('getOpeningStatus', () => {
  it.each([
    ['2027-01-04T08:59Z', 'closed', 'Opens at 09:00'],
    ['2027-01-04T09:00Z', 'open', 'Closes at 14:30'],
    ['2027-01-04T14:30Z', 'closed', 'Opens at 18:00'],
    ['2027-01-04T23:00Z', 'closed', 'Opens tomorrow at 09:00'],
    ['2027-01-06T12:00Z', 'closed', 'Opens Sunday at 18:00'],
    ['2027-01-10T23:00Z', 'open', 'Closes at 02:00'],
    ['2027-01-11T01:00Z', 'open', 'Closes at 02:00'],
  ])('at %s is %s: %s', (time, state, detail) => {
    const status = getOpeningStatus(createVenue(WEEKLY_HOURS), Date.parse(time));

    expect(status).toMatchObject({ state, detail });
  });

  it('applies the offset that follows a daylight saving transition', () => {
    const status = getOpeningStatus(createVenue(WEEKLY_HOURS), Date.parse('2027-03-29T08:30Z'));

    expect(status.state).toBe('open');
  });

  it('is unknown after the last offset period', () => {
    const status = getOpeningStatus(createVenue(WEEKLY_HOURS), Date.parse('2027-11-01T12:00Z'));

    expect(status.state).toBe('unknown');
  });

  it.each([
    [null, { state: 'unknown', label: 'Hours unknown', detail: null }],
    [[], { state: 'closed', label: 'Closed', detail: null }],
    [[createInterval(0, 0, 168)], { state: 'open', label: 'Open 24 hours', detail: null }],
    [[createInterval(0, 6, 118)], { state: 'open', detail: 'Closes Friday at 22:00' }],
    [[createInterval(0, 6, 10)], { state: 'closed', detail: 'Opens Monday at 06:00' }],
  ])('describes the timetable %j', (weeklyHours, expected) => {
    expect(getOpeningStatus(createVenue(weeklyHours), MONDAY_NOON)).toMatchObject(expected);
  });
});

describe('getWeekTimetable', () => {
  it('lists an overnight interval only on the day of its start', () => {
    const timetable = getWeekTimetable(createVenue(WEEKLY_HOURS), MONDAY_NOON);

    expect([timetable[0], timetable[6]]).toEqual([
      { weekday: 'Monday', hours: '09:00–14:30, 18:00–22:00', isToday: true },
      { weekday: 'Sunday', hours: '18:00–02:00', isToday: false },
    ]);
  });

  it('splits an interval of several days at midnight', () => {
    const timetable = getWeekTimetable(createVenue([createInterval(0, 6, 70)]), MONDAY_NOON);

    expect(timetable.slice(0, 4).map(({ hours }) => hours)).toEqual([
      '06:00–00:00',
      'Open 24 hours',
      '00:00–22:00',
      'Closed',
    ]);
  });

  it('marks the weekday at the venue as today', () => {
    const timetable = getWeekTimetable(createVenue(WEEKLY_HOURS, AUCKLAND_OFFSETS), MONDAY_NOON);

    expect(timetable.find(({ isToday }) => isToday)?.weekday).toBe('Tuesday');
  });

  it('formats each time with formatTime', () => {
    const venue = createVenue(WEEKLY_HOURS, LONDON_OFFSETS);

    const [, tuesday] = getWeekTimetable(venue, MONDAY_NOON, (minute) => `${minute / 60} h`);

    expect(tuesday?.hours).toBe('9 h–17 h');
  });
});
