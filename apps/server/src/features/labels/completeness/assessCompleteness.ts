import { assessLabelText } from '@platesift/domain/gluten';
import type { IncompleteCause } from '@platesift/domain/records';
import { tokenizeWords } from '@platesift/domain/text';
import { groupBy } from 'es-toolkit';
import type { Page } from '../imaging/page';
import type { PageText } from '../layout/pageText';
import { getWords, type LineReading } from '../recognition/lineReadings';
import { isLegible, isText } from '../recognition/words';
import { checkPassages } from './passageChecks';
import { findListPassages, findStatementPassages } from './passages';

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
  if (lists.length === 0) {
    const statements = findStatementPassages(pageText);
    return {
      incompleteCause: explainMissingList(pageText, printedLines),
      isStatementPanel:
        pageText.lists.length === 0 &&
        statements.length > 0 &&
        checkPassages(statements, surroundings) === null,
    };
  }

  // Lists under the same heading word are parts of one product. Others are translations of them.
  const translations = Object.values(
    groupBy(lists, ({ text }) => tokenizeWords(text)[0]?.text ?? ''),
  );
  const causes = translations.map((passages) => checkPassages(passages, surroundings));
  return {
    incompleteCause: causes.includes(null) ? null : (causes[0] ?? null),
    isStatementPanel: false,
  };
}
