import { compact, median, windowed } from 'es-toolkit';
import {
  getCenterX,
  getCoveringInterval,
  getWidth,
  type Interval,
} from '../../../services/ocr/imaging/geometry';
import type { GrayImage } from '../../../services/ocr/imaging/grayImage';
import { getPitch, MAX_ROW_PITCH, MIN_ROW_PITCH, type Row } from '../layout/rows';
import { joinWords } from '../recognition/words';
import { findGlare, getGlareLevel, type GlareSearch } from './glare';
import { endsSentence, getCharacterWidth, getMinGapWidth, getPrintedInterval } from './typography';

/** Print may be missing before `row.words[wordIndex]`, or after the row's last word. */
export interface Gap {
  row: Row;
  wordIndex: number;
}

interface RowContext extends GlareSearch {
  previous: Row | undefined;
  next: Row | undefined;
  headingRow: Row | undefined;
  isCentered: boolean;
}

/** Justification widens all the spaces of a row equally. */
const MAX_JUSTIFIED_SPACE_RATIO = 1.5;
const MAX_HEADING_WORD_COUNT = 3;
// In text heights.
const MAX_HEADING_PITCH = 4.5;
const ROW_CENTER_DEPTH = -0.4;
const NEXT_ROW_CENTER_DEPTH = 1.4;

function findWideSpaces(row: Row): Interval[] {
  const spaces = windowed(row.strokeEdges, 2)
    .map(([left = 0, right = 0]) => ({ left, right }))
    .sort((first, second) => getWidth(second) - getWidth(first))
    .slice(0, Math.max(1, row.words.length - 1));
  const narrowerHalf = spaces.slice(Math.ceil(spaces.length / 2)).map(getWidth);
  const maxJustifiedWidth =
    narrowerHalf.length > 0 ? median(narrowerHalf) * MAX_JUSTIFIED_SPACE_RATIO : 0;
  return spaces.filter(
    (space) => getWidth(space) > Math.max(getMinGapWidth(row), maxJustifiedWidth),
  );
}

/** Returns the first of `rows` if it holds only the heading, which has its own spacing. */
function findHeadingRow([row]: Row[]): Row | undefined {
  return row && row.words.length <= MAX_HEADING_WORD_COUNT && !/[,;]|:./.test(joinWords(row.words))
    ? row
    : undefined;
}

/** Only nearby rows define the column, whose sides slant in a tilted photo. */
function getColumnAt(rows: Row[], index: number): Interval {
  return getCoveringInterval(rows.slice(Math.max(0, index - 2), index + 3));
}

/** One short row in the middle of the column can be a coincidence. Two are centered text. */
function isCenteredText(rows: Row[]): boolean {
  const centeredRows = rows.filter((row, index) => {
    const column = getColumnAt(rows, index);
    const isShort = row.left - column.left > row.textHeight;
    return isShort && Math.abs(getCenterX(row) - getCenterX(column)) < row.textHeight / 2;
  });
  return centeredRows.length >= 2;
}

function isIndented({ row, previous, next, headingRow, isCentered }: RowContext): boolean {
  if (isCentered || row === headingRow) return false;
  // A list in a frame is indented from its heading, so its second row is the better reference.
  const neighbors = previous === headingRow && next ? [next] : compact([previous, next]);
  return getPrintedInterval(row).left - getCoveringInterval(neighbors).left >= getMinGapWidth(row);
}

/** True if the sentence continues with a word that would have fitted, or after an empty row. */
function isInterrupted(context: RowContext): boolean {
  const { row, next, column } = context;
  const nextWord = next?.words[0];
  if (!next || !nextWord || endsSentence(joinWords(row.words))) return false;

  const pitch = getPitch(row, next);
  if (row === context.headingRow) return pitch > MAX_HEADING_PITCH;
  const nextWordWidth = (nextWord.text.length + 1) * getCharacterWidth(next);
  const unusedWidth = column.right - getPrintedInterval(row).right - nextWordWidth;
  return (
    pitch < MIN_ROW_PITCH ||
    pitch > MAX_ROW_PITCH ||
    (unusedWidth >= getMinGapWidth(row) && !context.isCentered)
  );
}

function findGapWordIndexes(context: RowContext): number[] {
  const { row } = context;
  const wordIndexes = [...findWideSpaces(row), ...findGlare(context, ROW_CENTER_DEPTH)].map(
    (gap) => row.words.filter((word) => getCenterX(word) < getCenterX(gap)).length,
  );
  if (isIndented(context)) wordIndexes.push(0);

  const endsParagraph = !context.next || getPitch(row, context.next) > MAX_ROW_PITCH;
  const hasGlareBelow = endsParagraph && findGlare(context, NEXT_ROW_CENTER_DEPTH).length > 0;
  if (hasGlareBelow || isInterrupted(context)) wordIndexes.push(row.words.length);
  return wordIndexes;
}

/** Finds where glare, a fold or a thumb may hide words in `rows`, which are one run of text. */
export function findGaps(image: GrayImage, rows: Row[]): Gap[] {
  const sharedContext = {
    image,
    glareLevel: getGlareLevel(image, rows),
    headingRow: findHeadingRow(rows),
    isCentered: isCenteredText(rows),
  };
  return rows.flatMap((row, index) => {
    const wordIndexes = findGapWordIndexes({
      ...sharedContext,
      row,
      column: getColumnAt(rows, index),
      previous: rows[index - 1],
      next: rows[index + 1],
    });
    return wordIndexes.map((wordIndex) => ({ row, wordIndex }));
  });
}
