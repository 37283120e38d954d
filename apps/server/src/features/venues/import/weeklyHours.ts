import { MAX_OPENING_INTERVAL_COUNT, type OpeningInterval } from '@platesift/domain/records';
import { MINUTES_IN_WEEK } from '@platesift/domain/venues';
import { addWeeks, differenceInMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { attempt } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

// `opening_hours` evaluates in the process time zone, and needs a country to parse `PH` rules.
// This week has no daylight saving transition in any zone and no public holiday in this country.
const REFERENCE_WEEK_START = new Date(2024, 0, 15);
const REFERENCE_LOCATION = { lat: 0, lon: 0, address: { country_code: 'de', state: '' } };

/** The limit of an OpenStreetMap tag value. */
const MAX_VALUE_LENGTH = 255;

/** Excludes dates, seasons, week numbers, solar times, open ends and comments. */
const WEEKLY_SYNTAX = /^(Mo|Tu|We|Th|Fr|Sa|Su|PH|\d\d:\d\d|24\/7|open|closed|off|[-,; ])+$/;

/** Matches the end of the first rule in "Mo-Fr 08:00-19:00 Sa 09:00-17:00". */
const MISSING_RULE_SEPARATOR = /(?<=\d:\d\d)\.? (?=Mo|Tu|We|Th|Fr|Sa|Su)/g;

/** The library guesses at such values: it reads "Mo-Fr 9-5" as closing at 05:00. */
const AMBIGUITY_WARNINGS = ['vague', 'use_multi', 'ambiguous_single_digit_hour'];
const OVERNIGHT_WARNING = 'additional_rule_separator_not_used_after_time_wrapping_midnight';

function getReferenceWeekIntervals(schedule: OpeningHours): OpeningInterval[] {
  return schedule
    .getOpenIntervals(REFERENCE_WEEK_START, addWeeks(REFERENCE_WEEK_START, 1))
    .map(([start, end]) => ({
      start: differenceInMinutes(start, REFERENCE_WEEK_START),
      end: differenceInMinutes(end, REFERENCE_WEEK_START),
    }));
}

/** Joins Sunday night to Monday morning. */
function mergeAcrossWeekEnd(intervals: OpeningInterval[]): OpeningInterval[] {
  const [first, ...laterIntervals] = intervals;
  const last = laterIntervals.pop();
  if (first?.start !== 0 || last?.end !== MINUTES_IN_WEEK) return intervals;
  return [...laterIntervals, { start: last.start, end: MINUTES_IN_WEEK + first.end }];
}

/**
 * Formally, the second rule of "Fr 18:00-02:00; Sa 12:00-02:00" overrides all of Saturday and
 * ends Friday at midnight. Contributors mean 02:00, so each interval takes its own rule's end.
 */
function restoreOvernightEnds(intervals: OpeningInterval[], rules: string[]): OpeningInterval[] {
  const ruleIntervals = rules.flatMap((rule) =>
    mergeAcrossWeekEnd(getReferenceWeekIntervals(new OpeningHours(rule, REFERENCE_LOCATION))),
  );
  return intervals.flatMap((interval) => {
    const spansSeveralDays = interval.end - interval.start >= minutesInDay;
    if (spansSeveralDays) return interval;
    return ruleIntervals.findLast(({ start }) => start === interval.start) ?? [];
  });
}

function evaluateOpeningHours(openingHours: string): OpeningInterval[] | null {
  const separatedRules = openingHours.replace(MISSING_RULE_SEPARATOR, '; ');
  const schedule = new OpeningHours(separatedRules, REFERENCE_LOCATION);
  const canonicalValue = schedule.prettifyValue();
  const warnings: string[] = schedule.getStructuredWarnings().map(({ type }) => type);
  const isAmbiguous = warnings.some((warning) => AMBIGUITY_WARNINGS.includes(warning));
  if (isAmbiguous || !WEEKLY_SYNTAX.test(canonicalValue)) return null;

  const intervals = mergeAcrossWeekEnd(getReferenceWeekIntervals(schedule));
  // A value such as "Su off" has no intervals, but says nothing about the other days.
  if (intervals.length === 0) return ['off', 'closed'].includes(canonicalValue) ? [] : null;
  if (intervals.length > MAX_OPENING_INTERVAL_COUNT) return null;
  return warnings.includes(OVERNIGHT_WARNING)
    ? restoreOvernightEnds(intervals, canonicalValue.split('; '))
    : intervals;
}

// One evaluation takes about 1 ms, and many venues share a value.
const cache = new LRUCache<string, { weeklyHours: OpeningInterval[] | null }>({
  max: 5000,
  memoMethod: (openingHours) => {
    const [, weeklyHours] = attempt(() => evaluateOpeningHours(openingHours));
    return { weeklyHours };
  },
});

/**
 * Converts an `opening_hours` value to the timetable of a week without public holidays.
 * Returns null when the value is invalid, ambiguous or not the same every week.
 */
export function parseWeeklyHours(openingHours: string): OpeningInterval[] | null {
  return openingHours.length > MAX_VALUE_LENGTH ? null : cache.memo(openingHours).weeklyHours;
}
