import type { Box } from '../../../services/ocr/types';

/** A horizontal extent in pixels. */
export interface Interval {
  left: number;
  right: number;
}

export function getWidth({ left, right }: Interval): number {
  return right - left;
}

export function getCenterX({ left, right }: Interval): number {
  return (left + right) / 2;
}

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

export function getCenterY({ top, bottom }: Box): number {
  return (top + bottom) / 2;
}

/** For disjoint intervals, the result is the space between them, with a negative width. */
export function intersectIntervals(first: Interval, second: Interval): Interval {
  return { left: Math.max(first.left, second.left), right: Math.min(first.right, second.right) };
}

export function getCoveringInterval(intervals: Interval[]): Interval {
  return {
    left: Math.min(...intervals.map(({ left }) => left)),
    right: Math.max(...intervals.map(({ right }) => right)),
  };
}
