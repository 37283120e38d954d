import { countBy, maxBy, range, sortBy, sumBy } from 'es-toolkit';
import type { Box } from '../types';
import { getCenterX, getCenterY, getHeight, getWidth } from './geometry';
import type { GlyphsByPolarity } from './glyphs';

interface Mark {
  x: number;
  y: number;
  size: number;
}

const MIN_MARK_SIZE = 9;
/** Relative to the size of a mark. */
const MAX_NEIGHBOR_DISTANCE = 1.3;
const MAX_SIZE_DIFFERENCE = 0.2;
const PEAK_RADIUS_DEGREES = 8;
/** Line detection follows a smaller tilt by itself. */
const MIN_CORRECTED_DEGREES = 7;

/** Returns the angles, from -90 to 90 degrees, between adjacent glyphs of the same size. */
function getNeighborAngles(glyphs: Box[]): number[] {
  const allMarks = glyphs.map((glyph): Mark => ({
    x: getCenterX(glyph),
    y: getCenterY(glyph),
    size: Math.max(getWidth(glyph), getHeight(glyph)),
  }));
  const marks = sortBy(
    allMarks.filter(({ size }) => size >= MIN_MARK_SIZE),
    ['x'],
  );

  return marks.flatMap((mark, index) => {
    const radius = mark.size * MAX_NEIGHBOR_DISTANCE;
    const angles: number[] = [];
    for (let otherIndex = index + 1; ; otherIndex += 1) {
      const other = marks[otherIndex];
      if (other === undefined || other.x - mark.x > radius) return angles;
      const deltaX = other.x - mark.x;
      const deltaY = other.y - mark.y;
      const hasSameSize = Math.abs(other.size - mark.size) <= mark.size * MAX_SIZE_DIFFERENCE;
      if (hasSameSize && deltaX ** 2 + deltaY ** 2 <= radius ** 2) {
        angles.push((Math.atan2(deltaY, deltaX) * 180) / Math.PI);
      }
    }
  });
}

/**
 * Estimates the clockwise angle of the text in degrees, from -90 to 89. Letters are closer to their
 * neighbors in a word than to those in other lines. Upside-down text has the same angle.
 */
export function estimateTextAngle({ dark, light }: GlyphsByPolarity): number {
  const angles = [dark, light].flatMap(getNeighborAngles);
  const getBin = (angle: number): number => (Math.round(angle) + 180) % 180;
  const histogram = countBy(angles, getBin);
  const offsets = range(-PEAK_RADIUS_DEGREES, PEAK_RADIUS_DEGREES + 1);
  const getDensity = (angle: number): number =>
    sumBy(
      offsets,
      (offset) =>
        (histogram[getBin(angle + offset)] ?? 0) * (PEAK_RADIUS_DEGREES + 1 - Math.abs(offset)),
    );
  return maxBy([0, ...range(-90, 90)], getDensity) ?? 0;
}

/** Returns the clockwise rotation that aligns the text with the nearest axis, or 0 if it is small. */
export function getTiltCorrection(textAngle: number): number {
  const tilt = textAngle - Math.round(textAngle / 90) * 90;
  return Math.abs(tilt) < MIN_CORRECTED_DEGREES ? 0 : -tilt;
}
