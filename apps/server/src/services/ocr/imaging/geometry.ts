import type { Box } from '../types';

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

/** Rotates clockwise, with y pointing down. */
export function rotateVector(x: number, y: number, degrees: number): { x: number; y: number } {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
