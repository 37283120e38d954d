import { assessLabelText } from '@platesift/domain/gluten';
import type { IncompleteCause } from '@platesift/domain/records';
import { tokenizeWords } from '@platesift/domain/text';
import { groupBy } from 'es-toolkit';
import type { Page } from '../imaging/page';
import type { PageText } from '../layout/pageText';
import { getWords, type LineReading } from '../recognition/lineReadings';
import { isLegible, isText } from '../recognition/words';
import { checkPassages, checkSeparateStatements, type Surroundings } from './passageChecks';
import { findListPassages, findStatementPassages, type Passage } from './passages';

export interface Completeness {
  /** Why the photo does not prove that a whole ingredient list was read, or null if it does. */
  incompleteCause: IncompleteCause | null;
  /** True for a photo of whole, legible allergen statements without any ingredients. */
  isStatementPanel: boolean;
}

const MIN_PRINTED_LINE_GLYPH_COUNT = 8;

function explainMissingList(
  { text, rows }: PageText,
  printedLines: LineReading[],
): IncompleteCause {
  if (rows.length === 0 && printedLines.length === 0) return 'no_text';
  if (!isLegible(getWords(rows))) return 'illegible';
  return assessLabelText(text, { source: 'ocr' }).incompleteCause ?? 'start_missing';
}

/** Lists under the same heading word are parts of one product. Others are translations of them. */
function checkLists(lists: Passage[], surroundings: Surroundings): IncompleteCause | null {
  const translations = groupBy(lists, ({ text }) => tokenizeWords(text)[0]?.text ?? '');
  const causes = Object.values(translations).map((parts) => checkPassages(parts, surroundings));
  return causes.includes(null) ? null : (causes[0] ?? null);
}

export function assessCompleteness(
  page: Page,
  readings: LineReading[],
  pageText: PageText,
): Completeness {
  const printedLines = readings.filter(
    ({ glyphs }) => glyphs.length >= MIN_PRINTED_LINE_GLYPH_COUNT,
  );
  const surroundings = { page, unreadLines: printedLines.filter(({ words }) => !isText(words)) };

  const lists = findListPassages(pageText);
  const statements = findStatementPassages(pageText);
  if (lists.length === 0) {
    return {
      incompleteCause: explainMissingList(pageText, printedLines),
      isStatementPanel:
        pageText.lists.length === 0 &&
        statements.length > 0 &&
        checkPassages(statements, surroundings) === null,
    };
  }

  const listRows = new Set(lists.flatMap(({ rows }) => rows));
  const separateStatements = statements.filter(
    ({ rows }) => !rows.some((row) => listRows.has(row)),
  );
  return {
    incompleteCause:
      checkLists(lists, surroundings) ?? checkSeparateStatements(separateStatements, surroundings),
    isStatementPanel: false,
  };
}
