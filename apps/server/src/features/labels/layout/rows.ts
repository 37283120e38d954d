import { dropWhile, maxBy, minBy, sortBy } from 'es-toolkit';
import { fitBaseline } from '../../../services/ocr/imaging/baseline';
import {
  getCenterX,
  getCoveringInterval,
  getWidth,
  intersectIntervals,
} from '../../../services/ocr/imaging/geometry';
import { getValueAt } from '../../../services/ocr/imaging/polyline';
import {
  areCollinear,
  getBaselineDistance,
  type TextBand,
} from '../../../services/ocr/imaging/textBands';
import type { LineReading } from '../recognition/lineReadings';
import { isText, joinWords } from '../recognition/words';

/** The lines that are printed side by side in one column of text, joined. */
export type Row = LineReading;

// The baseline distance between the rows of one paragraph, in text heights.
export const MIN_ROW_PITCH = 0.5;
export const MAX_ROW_PITCH = 2.6;
const ILLEGIBLE_WORD_PATTERN = /\p{L}{5}/u;
/** A few words without the punctuation of a list. */
const TABLE_LABEL_PATTERN = /^(?!.*\D[,;.]).{1,30}$/;
/** A number, "nil", "none", "not detected" or "ND". */
const TABLE_CELL_PATTERN = /^(\S*\d|n[io]|nd\b)/i;

export function overlapsHorizontally(first: TextBand, second: TextBand): boolean {
  return getWidth(intersectIntervals(first, second)) > 0;
}

/** Returns the distance between two baselines in text heights: negative if `lower` is above. */
export function getPitch(upper: TextBand, lower: TextBand): number {
  return getBaselineDistance(upper, lower) / Math.max(upper.textHeight, lower.textHeight);
}

export function getText(rows: Row[]): string {
  return rows.map((row) => joinWords(row.words)).join('\n');
}

/** True for a space in justified text, a gap left by glare, and the values of a table row. */
function continuesRow(row: Row, line: LineReading, lines: LineReading[]): boolean {
  if (line.left < row.right - row.textHeight || !areCollinear(row, line)) return false;
  const rowText = joinWords(row.words);
  // "Gluten" without the "Nil" beside it would be a warning.
  if (TABLE_LABEL_PATTERN.test(rowText) && TABLE_CELL_PATTERN.test(joinWords(line.words)))
    return true;

  const neighbors = lines.filter(
    (other) =>
      other !== line &&
      overlapsHorizontally(other, line) &&
      Math.abs(getPitch(other, line)) <= MAX_ROW_PITCH,
  );
  // The space is between two columns unless a line above or below crosses it.
  return neighbors.length === 0
    ? /[,;:]$/.test(rowText)
    : neighbors.some((other) => other.left < row.right);
}

function appendLine(row: Row, line: LineReading): Row {
  const glyphs = [...row.glyphs, ...line.glyphs];
  return {
    ...maxBy([row, line], getWidth),
    ...getCoveringInterval([row, line]),
    glyphs,
    baseline: fitBaseline(glyphs),
    words: [...row.words, ...line.words],
    strokeEdges: [...row.strokeEdges, ...line.strokeEdges],
  };
}

function joinLines(lines: LineReading[]): Row[] {
  const rows: Row[] = [];
  for (const line of sortBy(lines, ['left'])) {
    const row = rows.findLast((candidate) => continuesRow(candidate, line, lines));
    if (row) rows[rows.indexOf(row)] = appendLine(row, line);
    else rows.push({ ...line, words: dropWhile(line.words, ({ text }) => /^[.,:;]+$/.test(text)) });
  }
  return rows;
}

function isAbove(upper: Row, lower: Row): boolean {
  return overlapsHorizontally(upper, lower) && getBaselineDistance(upper, lower) > 0;
}

/** Follows each column to its end, so that a list is not interleaved with the table beside it. */
function sortInReadingOrder(rows: Row[]): Row[] {
  const remaining = sortBy(rows, [(row) => getValueAt(row.baseline, getCenterX(row))]);
  const isAdjacent = (upper: Row, lower: Row): boolean =>
    isAbove(upper, lower) && getPitch(upper, lower) <= 2 * MAX_ROW_PITCH;
  const ordered: Row[] = [];

  for (let next = remaining[0]; next !== undefined;) {
    const row = next;
    ordered.push(row);
    remaining.splice(remaining.indexOf(row), 1);
    const below = minBy(
      remaining.filter((other) => isAdjacent(row, other)),
      (other) => getBaselineDistance(row, other),
    );
    // A row that spans two columns is read after both.
    next = below && !remaining.some((other) => isAdjacent(other, below)) ? below : remaining[0];
  }
  return ordered;
}

/** Discards noise, and returns the remaining text as rows in reading order. */
export function arrangeRows(readings: LineReading[]): Row[] {
  // An illegible word is kept if it is part of a row of text, where it is marked as uncertain.
  const lines = readings.filter(
    ({ words }) => isText(words) || ILLEGIBLE_WORD_PATTERN.test(joinWords(words)),
  );
  return sortInReadingOrder(joinLines(lines).filter(({ words }) => isText(words)));
}
