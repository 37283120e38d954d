import { minutesInDay } from 'date-fns/constants';
import type { OpeningInterval, Venue } from '../records';
import {
  formatTimeOfDay,
  getDayIndex,
  getMinuteOfWeek,
  MINUTES_IN_WEEK,
  WEEKDAY_NAMES,
} from './weekTime';

type VenueHours = Pick<Venue, 'weeklyHours' | 'utcOffsets'>;

/** `minute` counts from a midnight, and can exceed one day. */
type TimeFormatter = (minute: number) => string;

export interface OpeningStatus {
  state: 'open' | 'closed' | 'unknown';
  label: string;
  /** The next change, such as "Closes at 22:00" or "Opens tomorrow at 09:00". */
  detail: string | null;
}

export interface DayHours {
  weekday: string;
  /** Such as "12:00–15:00, 18:00–01:00" or "Closed". */
  hours: string;
  /** In the venue's time zone. */
  isToday: boolean;
}

function formatUpcomingTime(
  minuteOfWeek: number,
  currentMinute: number,
  formatTime: TimeFormatter,
): string {
  const dayIndex = getDayIndex(minuteOfWeek);
  const dayOffset = dayIndex - getDayIndex(currentMinute);
  const time = `at ${formatTime(minuteOfWeek)}`;
  if (dayOffset === 0) return time;
  if (dayOffset === 1) return `tomorrow ${time}`;
  return `${WEEKDAY_NAMES[dayIndex % WEEKDAY_NAMES.length]} ${time}`;
}

function shiftIntervals(intervals: OpeningInterval[], offset: number): OpeningInterval[] {
  return intervals.map(({ start, end }) => ({ start: start + offset, end: end + offset }));
}

/** Adds the previous week, whose last interval may end in this one, and the next week. */
function addAdjacentWeeks(weeklyHours: OpeningInterval[]): OpeningInterval[] {
  return [-MINUTES_IN_WEEK, 0, MINUTES_IN_WEEK].flatMap((offset) =>
    shiftIntervals(weeklyHours, offset),
  );
}

/** Evaluates the weekly timetable in the venue's time zone, regardless of the device's. */
export function getOpeningStatus(
  { weeklyHours, utcOffsets }: VenueHours,
  nowMs: number,
  formatTime: TimeFormatter = formatTimeOfDay,
): OpeningStatus {
  const currentMinute = getMinuteOfWeek(utcOffsets, nowMs);
  if (weeklyHours === null || currentMinute === null) {
    return { state: 'unknown', label: 'Hours unknown', detail: null };
  }

  const interval = addAdjacentWeeks(weeklyHours).find(({ end }) => end > currentMinute);
  if (!interval || interval.start > currentMinute) {
    const detail = interval
      ? `Opens ${formatUpcomingTime(interval.start, currentMinute, formatTime)}`
      : null;
    return { state: 'closed', label: 'Closed', detail };
  }
  if (interval.end - interval.start >= MINUTES_IN_WEEK) {
    return { state: 'open', label: 'Open 24 hours', detail: null };
  }
  const closingTime =
    interval.end - currentMinute < minutesInDay
      ? `at ${formatTime(interval.end)}`
      : formatUpcomingTime(interval.end, currentMinute, formatTime);
  return { state: 'open', label: 'Open', detail: `Closes ${closingTime}` };
}

/** An overnight interval belongs to the day of its start. A longer one is split at midnight. */
function getDayIntervals(weeklyHours: OpeningInterval[], dayIndex: number): OpeningInterval[] {
  return shiftIntervals(addAdjacentWeeks(weeklyHours), -dayIndex * minutesInDay)
    .map(({ start, end }) =>
      end - start < minutesInDay
        ? { start, end }
        : { start: Math.max(start, 0), end: Math.min(end, minutesInDay) },
    )
    .filter(({ start, end }) => getDayIndex(start) === 0 && start < end);
}

function formatInterval({ start, end }: OpeningInterval, formatTime: TimeFormatter): string {
  if (end - start === minutesInDay) return 'Open 24 hours';
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** Returns seven rows from Monday to Sunday, or none when the venue has no weekly timetable. */
export function getWeekTimetable(
  { weeklyHours, utcOffsets }: VenueHours,
  nowMs: number,
  formatTime: TimeFormatter = formatTimeOfDay,
): DayHours[] {
  if (weeklyHours === null) return [];
  const currentMinute = getMinuteOfWeek(utcOffsets, nowMs);
  return WEEKDAY_NAMES.map((weekday, dayIndex) => ({
    weekday,
    hours:
      getDayIntervals(weeklyHours, dayIndex)
        .map((interval) => formatInterval(interval, formatTime))
        .join(', ') || 'Closed',
    isToday: currentMinute !== null && getDayIndex(currentMinute) === dayIndex,
  }));
}
