import { getCoveringInterval, getWidth, type Interval } from '../imaging/geometry';
import type { Row } from '../layout/rows';
import { joinWords } from '../recognition/words';

export function endsSentence(text: string): boolean {
  return /[.!][)\]*"”]?$/.test(text);
}

/** Returns the mean width of a character or space, in pixels. */
export function getCharacterWidth(row: Row): number {
  return getWidth(row) / joinWords(row.words).length;
}

/** Returns the extent of `row` with its punctuation. */
export function getPrintedInterval(row: Row): Interval {
  const { left, right, strokeEdges } = row;
  return getCoveringInterval([
    row,
    { left: strokeEdges[0] ?? left, right: strokeEdges.at(-1) ?? right },
  ]);
}
