import { getCenterX, intersectIntervals, type Interval } from './geometry';
import type { Polarity } from './glyphs';
import { type GrayImage, samplePixel } from './grayImage';
import { divideInterval, getValueAt, type Polyline } from './polyline';

/** The strip of a photo that a line of text, or a part of one, occupies. */
export interface TextBand extends Interval {
  baseline: Polyline;
  /** The height of capitals and ascenders above the baseline, in pixels. */
  textHeight: number;
  polarity: Polarity;
}

interface GrayLevels {
  background: number;
  /** The absolute difference between the print and the background. */
  contrast: number;
  /** Above 1 if the median level is nearer to the background than to the print, as in text. */
  backgroundBias: number;
}

const SAMPLE_COLUMN_COUNT = 48;
/** Heights above the baseline, in text heights. */
const SAMPLE_HEIGHTS = [-0.36, -0.18, 0, 0.18, 0.36, 0.54, 0.72, 0.9, 1.08, 1.26];

const MIN_COLLINEAR_HEIGHT_RATIO = 0.6;
const MAX_COLLINEAR_OFFSET = 0.45;

export function measureLevels(image: GrayImage, band: TextBand): GrayLevels {
  const columns = divideInterval(band, SAMPLE_COLUMN_COUNT);
  const levels = new Uint8Array(columns.length * SAMPLE_HEIGHTS.length);
  let index = 0;
  for (const x of columns) {
    const y = getValueAt(band.baseline, x);
    for (const height of SAMPLE_HEIGHTS) {
      levels[index] = samplePixel(image, x, y - height * band.textHeight);
      index += 1;
    }
  }
  levels.sort();
  if (band.polarity === 'light') levels.reverse();

  const getLevel = (quantile: number): number => levels[Math.floor(levels.length * quantile)] ?? 0;
  const getDistance = (from: number, to: number): number => Math.abs(getLevel(to) - getLevel(from));
  return {
    background: getLevel(0.75),
    contrast: getDistance(0.04, 0.75),
    backgroundBias: getDistance(0.04, 0.5) / getDistance(0.5, 0.96),
  };
}

/** Returns the pixels by which the baseline of `lower` is below that of `upper`, where they meet. */
export function getBaselineDistance(upper: TextBand, lower: TextBand): number {
  const x = getCenterX(intersectIntervals(upper, lower));
  return getValueAt(lower.baseline, x) - getValueAt(upper.baseline, x);
}

/** True if the bands have a similar size and one baseline, at any horizontal distance. */
export function areCollinear(first: TextBand, second: TextBand): boolean {
  const smallerHeight = Math.min(first.textHeight, second.textHeight);
  const largerHeight = Math.max(first.textHeight, second.textHeight);
  return (
    smallerHeight > largerHeight * MIN_COLLINEAR_HEIGHT_RATIO &&
    Math.abs(getBaselineDistance(first, second)) < largerHeight * MAX_COLLINEAR_OFFSET
  );
}
