import { clamp, range } from 'es-toolkit';
import type { Interval } from './geometry';

/** A piecewise linear function of x. Its two or more values are evenly spaced over the interval. */
export interface Polyline extends Interval {
  values: number[];
}

/** Returns the `segmentCount + 1` evenly spaced x coordinates from `left` to `right`. */
export function divideInterval({ left, right }: Interval, segmentCount: number): number[] {
  return range(segmentCount + 1).map((index) => left + ((right - left) * index) / segmentCount);
}

/** Extrapolates the first or last segment for an `x` outside the interval. */
export function getValueAt({ left, right, values }: Polyline, x: number): number {
  const position = ((x - left) / (right - left)) * (values.length - 1);
  const index = clamp(Math.floor(position), 0, values.length - 2);
  const startValue = values[index] ?? 0;
  return startValue + ((values[index + 1] ?? 0) - startValue) * (position - index);
}
