import type { IncompleteCause } from '@platesift/domain/records';
import { getCoveringInterval } from '../../../services/ocr/imaging/geometry';
import type { Page } from '../../../services/ocr/imaging/page';
import { areCollinear } from '../../../services/ocr/imaging/textBands';
import { getPitch, MAX_ROW_PITCH, MIN_ROW_PITCH, overlapsHorizontally } from '../layout/rows';
import { getWords, type LineReading } from '../recognition/lineReadings';
import { getMeanConfidence, isUncertainWord, isLegible, joinWords } from '../recognition/words';
import { findGaps } from './gaps';
import type { Passage } from './passages';
import { hasPrintBelow, isVisibleAtDepth, isNearSide } from './photoEdges';
import { endsSentence } from './typography';

export interface PassageContext {
  page: Page;
  /** The detected lines in which no text was recognized. */
  unreadLines: LineReading[];
}

interface Evidence extends Passage, PassageContext {}

type Check = [cause: IncompleteCause, hasFault: (evidence: Evidence) => boolean];

const MAX_SIZE_DIFFERENCE = 0.35;
const MIN_RELIABLE_CONFIDENCE = 75;
const MAX_UNCERTAIN_WORD_COUNT = 1;
const MIN_FLUSH_ROW_COUNT = 3;
// In character widths.
const NARROW_SPACE_WIDTH = 0.5;
const WIDE_SPACE_WIDTH = 1.4;
// Distances below a baseline, in text heights.
const COMMA_DEPTH = 0.25;
const NEXT_ROW_TOP_DEPTH = 1;
const NEXT_ROW_BASELINE_DEPTH = 2;

function isIllegible({ rows }: Evidence): boolean {
  return !isLegible(getWords(rows));
}

/** A narrow margin could be the space before a lost word, unless other rows end there too. */
function isCroppedOnRight({ page, rows }: Evidence): boolean {
  const countRowsWithin = (characterCount: number): number =>
    rows.filter((row) => isNearSide(page, row, 'right', characterCount)).length;
  return (
    countRowsWithin(NARROW_SPACE_WIDTH) > 0 ||
    (countRowsWithin(WIDE_SPACE_WIDTH) > 0 &&
      countRowsWithin(2 * WIDE_SPACE_WIDTH) < MIN_FLUSH_ROW_COUNT)
  );
}

/** A row that is not left of the heading has its start in the photo, as the heading does. */
function isCroppedOnLeft({ page, rows, precedingText }: Evidence): boolean {
  const [headingRow] = rows;
  const startsWithHeading = precedingText === '' || precedingText.endsWith('\n');
  const safeLeft =
    headingRow && startsWithHeading ? headingRow.left - headingRow.textHeight : Infinity;
  return rows.some((row) => row.left < safeLeft && isNearSide(page, row, 'left', WIDE_SPACE_WIDTH));
}

/** In "…salt. Filling ingredients: …" at the top edge, the heading is not the list's start. */
function isStartMissing({ page, paragraphRows: [firstRow], precedingText }: Evidence): boolean {
  const followsList = /^\p{Ll}.*\.|[,;]/su.test(precedingText);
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
    words.filter(isUncertainWord).length > MAX_UNCERTAIN_WORD_COUNT
  );
}

function haveSimilarSize(row: LineReading, line: LineReading): boolean {
  return Math.abs(line.textHeight / row.textHeight - 1) < MAX_SIZE_DIFFERENCE;
}

/** Print of the list's size, inside the list or just below it, could be an allergen statement. */
function hasUnreadLine({ rows, unreadLines }: Evidence): boolean {
  return unreadLines.some((line) =>
    rows.some((row) => {
      const pitch = getPitch(row, line);
      return (
        haveSimilarSize(row, line) &&
        overlapsHorizontally(row, line) &&
        pitch > MIN_ROW_PITCH &&
        pitch <= MAX_ROW_PITCH
      );
    }),
  );
}

/** A statement at the list's left margin can also be smaller, or lower down, as below a table. */
function hasUnreadAlignedLine({ rows, unreadLines }: Evidence): boolean {
  const lastRow = rows.at(-1);
  if (!lastRow) return false;
  return unreadLines.some((line) => {
    const pitch = getPitch(lastRow, line);
    return (
      line.polarity === lastRow.polarity &&
      Math.abs(line.left - lastRow.left) < lastRow.textHeight &&
      pitch > MIN_ROW_PITCH &&
      (pitch <= MAX_ROW_PITCH || haveSimilarSize(lastRow, line))
    );
  });
}

function hasSkippedLine({ unreadLines }: Evidence): boolean {
  return unreadLines.some(({ isSkipped }) => isSkipped);
}

function hasGap({ page, rows }: Evidence): boolean {
  return findGaps(page.image, rows).length > 0;
}

/** A streak of glare down a tin splits one list into what looks like two columns. */
function isSplitVertically({ rows, detachedRows }: Evidence): boolean {
  return detachedRows.some((detachedRow) =>
    rows.some((row) => row !== detachedRow && areCollinear(row, detachedRow)),
  );
}

/** In the order in which the user should correct them. */
const CHECKS: Check[] = [
  ['illegible', isIllegible],
  ['cropped', isCroppedOnRight],
  ['cropped', isCroppedOnLeft],
  ['start_missing', isStartMissing],
  ['end_missing', isUnfinished],
  ['end_missing', mayContinueBelow],
  ['gap', hasGap],
  ['gap', isSplitVertically],
  ['low_confidence', hasLowConfidence],
  ['low_confidence', hasUnreadLine],
  ['low_confidence', hasUnreadAlignedLine],
  ['low_confidence', hasSkippedLine],
];

/** A statement in its own paragraph often has no full stop, so that is not required. */
const STATEMENT_CHECKS: Check[] = [
  ['cropped', isCroppedOnRight],
  ['cropped', isCroppedOnLeft],
  ['end_missing', mayContinueBelow],
  ['gap', hasGap],
  ['low_confidence', hasLowConfidence],
];

function runChecks(
  checks: Check[],
  passages: Passage[],
  context: PassageContext,
): IncompleteCause | null {
  const failedCheck = checks.find(([, hasFault]) =>
    passages.some((passage) => hasFault({ ...passage, ...context })),
  );
  return failedCheck?.[0] ?? null;
}

/** Returns the first fault of any of `passages`, or null if all are whole and legible. */
export function checkPassages(
  passages: Passage[],
  context: PassageContext,
): IncompleteCause | null {
  return runChecks(CHECKS, passages, context);
}

/** Checks the allergen statements that are printed apart from the list. */
export function checkSeparateStatements(
  statements: Passage[],
  context: PassageContext,
): IncompleteCause | null {
  return runChecks(STATEMENT_CHECKS, statements, context);
}
