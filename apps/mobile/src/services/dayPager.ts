import type { ReactNode } from 'react';

/**
 * The pager fills its parent. A `dayIndex` counts days from any fixed day, and may be negative.
 * The adjacent days are rendered too, hidden from screen readers.
 */
export interface DayPagerProps {
  dayIndex: number;
  /** Swiping stops at this day. It must not be less than `dayIndex`. */
  lastDayIndex: number;
  /** Called after a swipe, and not after a change of `dayIndex`. */
  onDayChange: (dayIndex: number) => void;
  renderDay: (dayIndex: number) => ReactNode;
}
