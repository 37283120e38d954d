import { medianBy } from 'es-toolkit';
import {
  getWidth,
  intersectIntervals,
  type Interval,
} from '../../../services/ocr/imaging/geometry';
import { type GrayImage, samplePixel } from '../../../services/ocr/imaging/grayImage';
import { getValueAt } from '../../../services/ocr/imaging/polyline';
import { measureLevels } from '../../../services/ocr/imaging/textBands';
import type { Row } from '../layout/rows';
import { getCharacterWidth, getMinGapWidth } from './typography';

export interface GlareSearch {
  image: GrayImage;
  row: Row;
  column: Interval;
  glareLevel: number;
}

// In gray levels.
const MIN_GLARE_LEVEL = 245;
const MIN_GLARE_CONTRAST = 8;

/** Returns the lowest gray level of glare. On white paper it exceeds 255: glare is invisible. */
export function getGlareLevel(image: GrayImage, rows: Row[]): number {
  const background = medianBy(rows, (row) => measureLevels(image, row).background);
  return Math.max(MIN_GLARE_LEVEL, background + MIN_GLARE_CONTRAST);
}

/** Finds highlights that could hide a word, `depth` text heights below the row's baseline. */
export function findGlare(
  { image, row, column, glareLevel }: GlareSearch,
  depth: number,
): Interval[] {
  const minWidth = getMinGapWidth(row);
  const left = Math.round(column.left - 2 * minWidth);
  const right = Math.round(column.right + 2 * minWidth);
  const highlights: Interval[] = [];
  for (let x = left; x < right; x += 1) {
    const y = getValueAt(row.baseline, x) + depth * row.textHeight;
    if (samplePixel(image, x, y) < glareLevel) continue;
    const highlight = highlights.at(-1);
    if (highlight?.right === x) highlight.right += 1;
    else highlights.push({ left: x, right: x + 1 });
  }
  // A highlight that starts where the rows end could hide their last words.
  const textArea = { ...column, right: column.right + getCharacterWidth(row) + minWidth };
  // A white area that extends past both sides of the column is the next panel or the backdrop.
  return highlights.filter(
    (highlight) =>
      getWidth(highlight) < right - left &&
      getWidth(intersectIntervals(highlight, textArea)) >= minWidth,
  );
}
