import { describe, expect, it } from 'vitest';
import { findStepTimers, formatCountdown, formatTimerDuration } from './timers';

describe('findStepTimers', () => {
  it.each([
    ['8 minutes', 480],
    ['8-10 mins', 480],
    ['2 to 3 min', 120],
    ['1½ hours', 5400],
    ['1 hour 15 minutes', 4500],
    ['1h30m', 5400],
    ['half an hour', 1800],
    ['an hour and a half', 5400],
    ['five more minutes', 300],
    ['30 seconds', 30],
  ])('reads "%s" as %i seconds', (duration, durationSeconds) => {
    expect(findStepTimers(`Cook for ${duration}, until soft.`)).toEqual([
      { start: 9, end: 9 + duration.length, durationSeconds },
    ]);
  });

  it.each([
    'Add 2 minced cloves.',
    'Add a second layer.',
    'Add 2 handfuls.',
    'Wait 0 minutes.',
    'Wait a quarter of an hour.',
  ])('finds no timer in "%s"', (step) => {
    expect(findStepTimers(step)).toEqual([]);
  });
});

describe('formatTimerDuration', () => {
  it.each([
    [30, '30 sec'],
    [90, '1 min 30 sec'],
    [4500, '1 hr 15 min'],
  ])('formats %i seconds as "%s"', (durationSeconds, expected) => {
    expect(formatTimerDuration(durationSeconds)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [425_000, '7:05'],
    [3_720_000, '1:02:00'],
    [1, '0:01'],
    [-500, '0:00'],
  ])('formats %i ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});
