import { median, medianBy, sortBy } from 'es-toolkit';
import type { Box } from '../types';
import { getCenterX, getCoveringInterval, getHeight } from './geometry';
import { divideInterval, getValueAt, type Polyline } from './polyline';

const GLYPHS_PER_KNOT = 6;
const GLYPHS_PER_FIT = 18;
/** With fewer glyphs, one descender would tilt the line. */
const MIN_GLYPHS_FOR_SLOPE = 6;

/** The Theil-Sen estimator, for which descenders and commas are outliers. */
function estimateSlope(glyphs: Box[]): number {
  if (glyphs.length < MIN_GLYPHS_FOR_SLOPE) return 0;
  const slopes = glyphs.flatMap((first) =>
    glyphs
      .filter((second) => getCenterX(second) - getCenterX(first) > getHeight(first))
      .map((second) => (second.bottom - first.bottom) / (getCenterX(second) - getCenterX(first))),
  );
  return slopes.length === 0 ? 0 : median(slopes);
}

function estimateY(glyphs: Box[], x: number): number {
  const nearestGlyphs = sortBy(glyphs, [(glyph) => Math.abs(getCenterX(glyph) - x)]).slice(
    0,
    GLYPHS_PER_FIT,
  );
  const slope = estimateSlope(nearestGlyphs);
  return medianBy(nearestGlyphs, (glyph) => glyph.bottom + slope * (x - getCenterX(glyph)));
}

/** Fits locally, so that the baseline follows the curve of a tin or the crease of a bag. */
export function fitBaseline(glyphs: Box[]): Polyline {
  const interval = getCoveringInterval(glyphs);
  const knots = divideInterval(interval, Math.ceil(glyphs.length / GLYPHS_PER_KNOT));
  return { ...interval, values: knots.map((x) => estimateY(glyphs, x)) };
}

export function getBaselineSlope(baseline: Polyline): number {
  const { left, right } = baseline;
  return (getValueAt(baseline, right) - getValueAt(baseline, left)) / (right - left);
}
