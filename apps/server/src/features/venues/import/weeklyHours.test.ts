import { getWeekTimetable } from '@platesift/domain/venues';
import { expect, it } from 'vitest';
import { parseWeeklyHours } from './weeklyHours';

function listOpenDays(openingHours: string) {
  return getWeekTimetable({ weeklyHours: parseWeeklyHours(openingHours), utcOffsets: [] }, 0)
    .filter(({ hours }) => hours !== 'Closed')
    .map(({ weekday, hours }) => `${weekday} ${hours}`);
}

it.each([
  ['Tu 12:00-15:00,18:00-22:00', ['Tuesday 12:00–15:00, 18:00–22:00']],
  ['Mo-We 09:00-17:00; Tu off', ['Monday 09:00–17:00', 'Wednesday 09:00–17:00']],
  ['Monday 9am-11pm', ['Monday 09:00–23:00']],
  ['Mo 9:00-17:00', ['Monday 09:00–17:00']],
  ['Sa,PH 10:00-12:00', ['Saturday 10:00–12:00']],
  ['Fr 08:00-19:00 Sa 09:00-17:00', ['Friday 08:00–19:00', 'Saturday 09:00–17:00']],
  ['Su 18:00-02:00', ['Sunday 18:00–02:00']],
  ['Fr 18:00-02:00; Sa 12:00-03:00', ['Friday 18:00–02:00', 'Saturday 12:00–03:00']],
  ['Sa 18:00-02:00; Su off', ['Saturday 18:00–02:00']],
  ['Fr,Sa 18:00-02:00; Sa off', ['Friday 18:00–02:00']],
  ['Su 18:00-01:00; Mo 18:00-23:00', ['Monday 18:00–23:00', 'Sunday 18:00–01:00']],
  ['Fr,Sa 18:00-02:00; Sa 18:00-24:00', ['Friday 18:00–02:00', 'Saturday 18:00–00:00']],
])('converts "%s"', (openingHours, expected) => {
  expect(listOpenDays(openingHours)).toEqual(expected);
});

it.each([
  ['24/7', [{ start: 0, end: 10_080 }]],
  ['closed', []],
])('converts the constant value "%s"', (openingHours, expected) => {
  expect(parseWeeklyHours(openingHours)).toEqual(expected);
});

it.each([
  'Apr-Oct 09:00-18:00',
  'Su[2] 10:30-15:30',
  'week 1-53/2 Fr 09:00-12:00',
  '09:00-sunset',
  'Mo-Fr 17:00+',
  'Mo-Fr 10:00-16:00 "by appointment"',
  'Mo-Fr 9-5',
  'Mo-Fr',
  'Su off',
  'ask at the door',
])('returns no timetable for "%s"', (openingHours) => {
  expect(parseWeeklyHours(openingHours)).toBeNull();
});
