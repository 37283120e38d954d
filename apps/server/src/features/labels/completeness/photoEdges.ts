import { range, windowed } from 'es-toolkit';
import { getCenterX, type Interval } from '../../../services/ocr/imaging/geometry';
import { samplePixel } from '../../../services/ocr/imaging/grayImage';
import { containsPoint, type Page } from '../../../services/ocr/imaging/page';
import { getValueAt } from '../../../services/ocr/imaging/polyline';
import type { Row } from '../layout/rows';
import { getCharacterWidth, getPrintedInterval } from './typography';

/** Distances below a baseline, in text heights, at which the letters of a next row would be. */
const NEXT_ROW_DEPTHS = [1.4, 1.2, 1, 0.8, 0.6];
const MIN_NEXT_ROW_STROKE_COUNT = 4;
const STROKE_CONTRAST_RATIO = 0.4;

/** `depth` is the distance below the baseline, in text heights. */
function getY(row: Row, x: number, depth: number): number {
  return getValueAt(row.baseline, x) + depth * row.textHeight;
}

/** True if a side of the photo is within `characterCount` character widths of `row`. */
export function isNearSide(
  page: Page,
  row: Row,
  side: keyof Interval,
  characterCount: number,
): boolean {
  const margin = getCharacterWidth(row) * characterCount;
  const x = getPrintedInterval(row)[side] + (side === 'left' ? -margin : margin);
  return !containsPoint(page, x, getY(row, x, -0.5));
}

/** True if the photo extends `depth` text heights below the baseline, or above it if negative. */
export function isVisibleAtDepth(page: Page, row: Row, depth: number): boolean {
  return [row.left + 1, getCenterX(row), row.right - 1].every((x) =>
    containsPoint(page, x, getY(row, x, depth)),
  );
}

/** Detects strokes under `row`, such as the top of a row that the photo's edge cuts. */
export function hasPrintBelow(page: Page, row: Row, column: Interval): boolean {
  const step = Math.ceil(row.textHeight / 8);
  return NEXT_ROW_DEPTHS.some((depth) => {
    const levels = range(Math.ceil(column.left), column.right, step)
      .filter((x) => containsPoint(page, x, getY(row, x, depth)))
      .map((x) => samplePixel(page.image, x, getY(row, x, depth)));
    const strokes = windowed(levels, 2).filter(
      ([level = 0, nextLevel = 0]) => nextLevel - level > row.contrast * STROKE_CONTRAST_RATIO,
    );
    return strokes.length >= MIN_NEXT_ROW_STROKE_COUNT;
  });
}
