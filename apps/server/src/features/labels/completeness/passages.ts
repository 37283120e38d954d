import type { TextRange } from '@platesift/domain/text';
import {
  type IndexedRow,
  isEnumeration,
  overlapsAnyRange,
  overlapsRange,
  type PageText,
} from '../layout/pageText';

/** An ingredient list or an allergen statement, with the rows around it. */
export interface Passage {
  /** From the heading to the last ingredient or allergen statement that adjoins the list. */
  rows: IndexedRow[];
  /** The text of `rows` up to the end of that ingredient or statement. */
  text: string;
  /** The text of the same paragraph before the heading, unless it has a heading too. */
  precedingText: string;
  /** All rows of the paragraphs that `rows` are in. */
  paragraphRows: IndexedRow[];
  hasAllergenStatement: boolean;
  /** Rows of ingredients that are elsewhere on the page and have no heading. */
  detachedRows: IndexedRow[];
}

function findDetachedRows({ paragraphs, headedLists, lists }: PageText): IndexedRow[] {
  return paragraphs
    .filter((rows) => !rows.some((row) => overlapsAnyRange(row, headedLists)))
    .flat()
    .filter((row) => overlapsAnyRange(row, lists) && isEnumeration(row));
}

function createPassage(pageText: PageText, opening: TextRange): Passage {
  const { text, paragraphs, headedLists, lists, declarations, advisories } = pageText;
  const paragraphRows = paragraphs
    .filter((rows) => rows.some((row) => overlapsRange(row, opening)))
    .flat();
  const paragraphEnd = paragraphRows.at(-1)?.end ?? opening.end;
  const isInPassage = (section: TextRange): boolean =>
    overlapsRange(section, { start: opening.start, end: paragraphEnd });

  const statements = [...declarations, ...advisories].filter(isInPassage);
  const sectionEnds = [...lists.filter(isInPassage), ...statements].map(({ end }) => end);
  const range = { start: opening.start, end: Math.max(...sectionEnds) };
  const precedingRange = { start: paragraphRows[0]?.start ?? 0, end: range.start };
  return {
    rows: pageText.rows.filter((row) => overlapsRange(row, range)),
    text: text.slice(range.start, range.end),
    precedingText: overlapsAnyRange(precedingRange, headedLists)
      ? ''
      : text.slice(precedingRange.start, precedingRange.end),
    paragraphRows,
    hasAllergenStatement: statements.length > 0,
    detachedRows: findDetachedRows(pageText),
  };
}

/** Returns one passage for each headed list, such as those of a packet's languages. */
export function findListPassages(pageText: PageText): Passage[] {
  return pageText.headedLists.map((headedList) => createPassage(pageText, headedList));
}

export function findStatementPassages(pageText: PageText): Passage[] {
  const { declarations, advisories } = pageText;
  return [...declarations, ...advisories].map((statement) => createPassage(pageText, statement));
}
