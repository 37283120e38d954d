import {
  getCenterX,
  getCoveringInterval,
  getWidth,
  intersectIntervals,
} from '../../../services/ocr/imaging/geometry';
import type { PageText } from '../layout/pageText';
import { getPitch, MIN_ROW_PITCH, type Row } from '../layout/rows';
import type { LineReading } from '../recognition/lineReadings';
import { joinWords } from '../recognition/words';
import { findListPassages } from './passages';

/** In text heights. */
const MAX_SPACE_WIDTH = 1.5;

function extendsRow(line: LineReading, row: Row): boolean {
  // The row itself can extend over a faint word that Tesseract omitted.
  const readInterval = getCoveringInterval(row.words);
  const isOutside = getCenterX(line) < readInterval.left || getCenterX(line) > readInterval.right;
  const spaceWidth = -getWidth(intersectIntervals(line, readInterval));
  return (
    isOutside &&
    spaceWidth < row.textHeight * MAX_SPACE_WIDTH &&
    Math.abs(getPitch(row, line)) < MIN_ROW_PITCH
  );
}

/** True if one of `lines` starts or ends a row of a list, where centered text shows no gap. */
export function hasOverlookedListWord(pageText: PageText, lines: LineReading[]): boolean {
  const rows = findListPassages(pageText).flatMap((passage) => passage.rows);
  return lines
    .filter(({ words }) => /\p{L}{3}/u.test(joinWords(words)))
    .some((line) => rows.some((row) => extendsRow(line, row)));
}
