import { median, range, windowed } from 'es-toolkit';
import { getCenterX, getCoveringInterval, getWidth, type Interval } from '../imaging/geometry';
import { type GrayImage, samplePixel } from '../imaging/grayImage';
import { getValueAt } from '../imaging/polyline';
import { measureLevels } from '../imaging/textBands';
import { getPitch, MAX_ROW_PITCH, type Row } from '../layout/rows';
import { joinWords } from '../recognition/words';
import { endsSentence, getCharacterWidth, getPrintedInterval } from './typography';

/** Print may be missing before `row.words[wordIndex]`, or after the row's last word. */
export interface Gap {
  row: Row;
  wordIndex: number;
}

interface RowContext {
  image: GrayImage;
  row: Row;
  previous: Row | undefined;
  next: Row | undefined;
  column: Interval;
}

/** In character widths. Erasing "rye" leaves more than three. */
const MIN_GAP_WIDTH = 2.4;
/** Justification widens all the spaces of a row equally. */
const MAX_JUSTIFIED_SPACE_RATIO = 1.5;
const MIN_JUSTIFIED_SPACE_COUNT = 2;
const MAX_HEADING_PITCH = 4.5;
// In gray levels.
const MIN_GLARE_LEVEL = 245;
const MIN_GLARE_CONTRAST = 10;

function getMinGapWidth(row: Row): number {
  return Math.min(getCharacterWidth(row), row.textHeight) * MIN_GAP_WIDTH;
}

/** True if the area is saturated, unlike the paper behind the text. */
function hasGlare({ image, row }: RowContext, { left, right }: Interval): boolean {
  const { background } = measureLevels(image, row);
  const minLevel = Math.max(MIN_GLARE_LEVEL, background + MIN_GLARE_CONTRAST);
  const saturatedColumns = range(Math.ceil(left), right).filter(
    (x) => samplePixel(image, x, getValueAt(row.baseline, x) - row.textHeight / 2) >= minLevel,
  );
  return saturatedColumns.length >= getMinGapWidth(row);
}

function findInnerGaps(context: RowContext): Interval[] {
  const { row } = context;
  const spaces = windowed(row.strokeEdges, 2)
    .map(([left = 0, right = 0]) => ({ left, right }))
    .sort((first, second) => getWidth(second) - getWidth(first))
    .slice(0, Math.max(1, row.words.length - 1));
  const widths = spaces.map(getWidth);
  const justifiedWidth =
    spaces.length >= MIN_JUSTIFIED_SPACE_COUNT
      ? median(widths.slice(widths.length / 2)) * MAX_JUSTIFIED_SPACE_RATIO
      : 0;
  return spaces
    .filter((space) => getWidth(space) >= getMinGapWidth(row))
    .filter((space) => getWidth(space) > justifiedWidth || hasGlare(context, space));
}

function isCentered({ row, column }: RowContext): boolean {
  return Math.abs(getCenterX(row) - getCenterX(column)) < row.textHeight / 2;
}

/** A row starts late if it is indented from its neighbors without being centered. */
function startsLate(context: RowContext): boolean {
  const { row, previous = row, next = row } = context;
  const { left } = getCoveringInterval([previous, next]);
  const indent = { left, right: getPrintedInterval(row).left };
  if (getWidth(indent) < getMinGapWidth(row)) return false;
  return !isCentered(context) || hasGlare(context, indent);
}

/** A row ends early if its sentence continues with a word that would have fitted on the row. */
function endsEarly(context: RowContext): boolean {
  const { row, next, column } = context;
  const remainder = { left: getPrintedInterval(row).right, right: column.right };
  if (hasGlare(context, remainder)) return true;

  const nextWord = next?.words[0];
  const text = joinWords(row.words);
  if (!next || !nextWord || endsSentence(text) || isHeadingRow(context)) return false;
  const nextWordWidth = (nextWord.text.length + 1) * getCharacterWidth(next);
  return getWidth(remainder) >= nextWordWidth + getMinGapWidth(row);
}

function isHeadingRow({ row, previous }: RowContext): boolean {
  return previous === undefined && !/[,;]|:./.test(joinWords(row.words)) && row.words.length <= 3;
}

/** True if a sentence continues after enough space for a row that was not detected. */
function precedesMissingRow(context: RowContext): boolean {
  const { row, next } = context;
  if (!next || endsSentence(joinWords(row.words))) return false;
  const pitch = getPitch(row, next);
  return pitch < 0.5 || pitch > (isHeadingRow(context) ? MAX_HEADING_PITCH : MAX_ROW_PITCH);
}

/** Finds where glare, a fold or a thumb may hide words in `rows`, which are one run of text. */
export function findGaps(image: GrayImage, rows: Row[]): Gap[] {
  const column = getCoveringInterval(rows);
  return rows.flatMap((row, index) => {
    const context = { image, row, previous: rows[index - 1], next: rows[index + 1], column };
    const wordIndexes = findInnerGaps(context).map(
      (gap) => row.words.filter((word) => getCenterX(word) < getCenterX(gap)).length,
    );
    if (startsLate(context)) wordIndexes.push(0);
    if (endsEarly(context) || precedesMissingRow(context)) wordIndexes.push(row.words.length);
    return wordIndexes.map((wordIndex) => ({ row, wordIndex }));
  });
}
