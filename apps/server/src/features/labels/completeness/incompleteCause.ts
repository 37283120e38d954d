import { assessLabelText } from '@platesift/domain/gluten';
import type { IncompleteCause } from '@platesift/domain/records';
import { getCoveringInterval } from '../imaging/geometry';
import type { Page } from '../imaging/page';
import type { PageText } from '../layout/pageText';
import { getPitch, MAX_ROW_PITCH, overlapsHorizontally } from '../layout/rows';
import { getWords, type LineReading } from '../recognition/lineReadings';
import { getMeanConfidence, isDoubtfulWord, isText, joinWords } from '../recognition/words';
import { findGaps } from './gaps';
import { findPassages, type Passage } from './passages';
import { hasPrintBelow, isVisibleAtDepth, touchesSide } from './photoEdges';
import { endsSentence } from './typography';

interface Evidence extends Passage {
  page: Page;
  /** The detected lines in which no text was recognized. */
  unreadLines: LineReading[];
}

const MIN_LEGIBLE_CONFIDENCE = 55;
const MIN_RELIABLE_CONFIDENCE = 75;
const MAX_DOUBTFUL_WORD_COUNT = 1;
const MIN_PRINTED_LINE_GLYPH_COUNT = 8;
// Distances below a baseline, in text heights.
const COMMA_DEPTH = 0.25;
const NEXT_ROW_TOP_DEPTH = 1;
const NEXT_ROW_BASELINE_DEPTH = 2;

function isIllegible({ rows }: Evidence): boolean {
  return getMeanConfidence(getWords(rows)) < MIN_LEGIBLE_CONFIDENCE;
}

/** A row that is not left of the heading has its start in the photo, as the heading does. */
function isCropped({ page, rows, precedingText }: Evidence): boolean {
  const [headingRow] = rows;
  const startsWithHeading = precedingText === '' || precedingText.endsWith('\n');
  const safeLeft =
    headingRow && startsWithHeading ? headingRow.left - headingRow.textHeight : Infinity;
  return rows.some(
    (row) =>
      touchesSide(page, row, 'right') || (row.left < safeLeft && touchesSide(page, row, 'left')),
  );
}

/** In "…salt. Filling ingredients: …" at the top edge, the heading is not the list's start. */
function isStartMissing({ page, paragraphRows: [firstRow], precedingText }: Evidence): boolean {
  const followsList = /^\p{Ll}|[,;)]/u.test(precedingText);
  return followsList && firstRow !== undefined && !isVisibleAtDepth(page, firstRow, -MAX_ROW_PITCH);
}

/** One unclosed bracket is tolerated: OCR often reads a bracket as a letter. */
function isUnfinished({ text }: Evidence): boolean {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const endsInsideBrackets = /[([{][^)\]}]*$/.test(text);
  return (
    !endsSentence(text) ||
    endsInsideBrackets ||
    countMatches(/[([{]/g) > countMatches(/[)\]}]/g) + 1
  );
}

function mayContinueBelow({ page, rows, paragraphRows, hasAllergenStatement }: Evidence): boolean {
  const lastRow = paragraphRows.at(-1);
  if (!lastRow || isVisibleAtDepth(page, lastRow, NEXT_ROW_BASELINE_DEPTH)) return false;
  // An allergen statement usually ends the text. Without one, the space for it must be in view.
  const requiredDepth =
    hasAllergenStatement || lastRow !== rows.at(-1) ? COMMA_DEPTH : NEXT_ROW_TOP_DEPTH;
  return (
    !endsSentence(joinWords(lastRow.words)) ||
    !isVisibleAtDepth(page, lastRow, requiredDepth) ||
    hasPrintBelow(page, lastRow, getCoveringInterval(rows))
  );
}

function hasLowConfidence({ rows }: Evidence): boolean {
  const words = getWords(rows);
  return (
    getMeanConfidence(words) < MIN_RELIABLE_CONFIDENCE ||
    words.filter(isDoubtfulWord).length > MAX_DOUBTFUL_WORD_COUNT
  );
}

/** Print of the list's size, inside the list or just below it, could be an allergen statement. */
function hasUnreadLine({ rows, unreadLines }: Evidence): boolean {
  return unreadLines.some((line) =>
    rows.some((row) => {
      const pitch = getPitch(row, line);
      const hasSimilarSize = Math.abs(line.textHeight / row.textHeight - 1) < 0.35;
      return (
        hasSimilarSize && overlapsHorizontally(row, line) && pitch > 0.5 && pitch <= MAX_ROW_PITCH
      );
    }),
  );
}

function hasGap({ page, rows }: Evidence): boolean {
  return findGaps(page.image, rows).length > 0;
}

/** In the order in which the user should correct them. */
const CHECKS: [IncompleteCause, (evidence: Evidence) => boolean][] = [
  ['illegible', isIllegible],
  ['cropped', isCropped],
  ['start_missing', isStartMissing],
  ['end_missing', isUnfinished],
  ['end_missing', mayContinueBelow],
  ['gap', hasGap],
  ['low_confidence', hasLowConfidence],
  ['low_confidence', hasUnreadLine],
];

function explainMissingList(page: Page, { text, rows }: PageText): IncompleteCause {
  const hasPrint = page.lines.some(({ glyphs }) => glyphs.length >= MIN_PRINTED_LINE_GLYPH_COUNT);
  if (rows.length === 0 && !hasPrint) return 'no_text';
  if (getMeanConfidence(getWords(rows)) < MIN_LEGIBLE_CONFIDENCE) return 'illegible';
  return assessLabelText(text, { source: 'ocr' }).incompleteCause ?? 'start_missing';
}

/** Returns why the photo does not prove that its whole ingredient list was read, or null. */
export function findIncompleteCause(
  page: Page,
  readings: LineReading[],
  pageText: PageText,
): IncompleteCause | null {
  const passages = findPassages(pageText);
  if (passages.length === 0) return explainMissingList(page, pageText);

  const unreadLines = readings.filter(
    ({ words, glyphs }) => glyphs.length >= MIN_PRINTED_LINE_GLYPH_COUNT && !isText(words),
  );
  const failedCheck = CHECKS.find(([, hasFault]) =>
    passages.some((passage) => hasFault({ ...passage, page, unreadLines })),
  );
  return failedCheck?.[0] ?? null;
}
