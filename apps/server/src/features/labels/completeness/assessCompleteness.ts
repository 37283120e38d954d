import { assessLabelText } from '@platesift/domain/gluten';
import type { IncompleteCause } from '@platesift/domain/records';
import { tokenizeWords } from '@platesift/domain/text';
import { groupBy } from 'es-toolkit';
import { getWidth } from '../../../services/ocr/imaging/geometry';
import type { Page } from '../../../services/ocr/imaging/page';
import type { PageText } from '../layout/pageText';
import { getWords, type LineReading } from '../recognition/lineReadings';
import { isLegible, isText, joinWords } from '../recognition/words';
import { checkPassages, checkSeparateStatements, type PassageContext } from './passageChecks';
import { findListPassages, findStatementPassages, type Passage } from './passages';

export interface Completeness {
  /** Why the photo does not prove that a whole ingredient list was read, or null if it does. */
  incompleteCause: IncompleteCause | null;
  /** True for a photo of whole, legible allergen statements without any ingredients. */
  isStatementPanel: boolean;
}

const MIN_PRINTED_LINE_GLYPH_COUNT = 8;
/** In text heights. The letters of a blurred line merge into few glyphs. */
const MIN_PRINTED_LINE_LENGTH = 8;
/** Characters per text height of a line's length. Print has about 1.5. */
const MIN_CHARACTER_DENSITY = 0.6;

function isPrintedLine(line: LineReading): boolean {
  return (
    line.glyphs.length >= MIN_PRINTED_LINE_GLYPH_COUNT ||
    getWidth(line) >= line.textHeight * MIN_PRINTED_LINE_LENGTH
  );
}

function isUnread(line: LineReading): boolean {
  const characterDensity = (joinWords(line.words).length * line.textHeight) / getWidth(line);
  return !isText(line.words) || characterDensity < MIN_CHARACTER_DENSITY;
}

function explainMissingList(
  { text, rows }: PageText,
  printedLines: LineReading[],
): IncompleteCause {
  if (rows.length === 0 && printedLines.length === 0) return 'no_text';
  if (!isLegible(getWords(rows))) return 'illegible';
  return assessLabelText(text, { source: 'ocr' }).incompleteCause ?? 'start_missing';
}

/** Lists under the same heading word are parts of one product. Others are translations of them. */
function checkLists(lists: Passage[], context: PassageContext): IncompleteCause | null {
  const translations = groupBy(lists, ({ text }) => tokenizeWords(text)[0]?.text ?? '');
  const causes = Object.values(translations).map((parts) => checkPassages(parts, context));
  return causes.includes(null) ? null : (causes[0] ?? null);
}

export function assessCompleteness(
  page: Page,
  readings: LineReading[],
  pageText: PageText,
): Completeness {
  const printedLines = readings.filter(isPrintedLine);
  const context = { page, unreadLines: printedLines.filter(isUnread) };

  const lists = findListPassages(pageText);
  const statements = findStatementPassages(pageText);
  if (lists.length === 0) {
    return {
      incompleteCause: explainMissingList(pageText, printedLines),
      isStatementPanel:
        pageText.lists.length === 0 &&
        statements.length > 0 &&
        checkPassages(statements, context) === null,
    };
  }

  const listRows = new Set(lists.flatMap(({ rows }) => rows));
  const separateStatements = statements.filter(
    ({ rows }) => !rows.some((row) => listRows.has(row)),
  );
  return {
    incompleteCause:
      checkLists(lists, context) ?? checkSeparateStatements(separateStatements, context),
    isStatementPanel: false,
  };
}
