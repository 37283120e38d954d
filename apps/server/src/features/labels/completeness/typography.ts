import {
  getCoveringInterval,
  getWidth,
  type Interval,
} from '../../../services/ocr/imaging/geometry';
import type { Row } from '../layout/rows';
import { joinWords } from '../recognition/words';

/** In character widths. Erasing "rye" leaves more than three. */
const MIN_GAP_WIDTH = 2.4;

export function endsSentence(text: string): boolean {
  return /[.!][)\]*"”]?$/.test(text);
}

/** Returns the mean width of a character or space, in pixels. */
export function getCharacterWidth(row: Row): number {
  return getWidth(row) / joinWords(row.words).length;
}

/** Returns the narrowest space that a missing word could leave, in pixels. */
export function getMinGapWidth(row: Row): number {
  // A gap inflates the mean character width, which is otherwise less than the text height.
  return Math.min(getCharacterWidth(row), row.textHeight) * MIN_GAP_WIDTH;
}

/** Returns the extent of `row` with its punctuation. */
export function getPrintedInterval(row: Row): Interval {
  const { left, right, strokeEdges } = row;
  return getCoveringInterval([
    row,
    { left: strokeEdges[0] ?? left, right: strokeEdges.at(-1) ?? right },
  ]);
}
