import type { TextRange } from '@platesift/domain/text';
import { type IndexedRow, overlapsRange, type PageText } from '../layout/pageText';

/** An ingredient list with the rows around it. */
export interface Passage {
  /** From the heading to the last ingredient or allergen statement that adjoins the list. */
  rows: IndexedRow[];
  /** The text of `rows` up to the end of that ingredient or statement. */
  text: string;
  /** The text of the same paragraph before the heading. */
  precedingText: string;
  /** All rows of the paragraphs that `rows` are in. */
  paragraphRows: IndexedRow[];
  hasAllergenStatement: boolean;
}

function createPassage(pageText: PageText, headedList: TextRange): Passage {
  const { text, paragraphs, lists, declarations, advisories } = pageText;
  const paragraphRows = paragraphs
    .filter((rows) => rows.some((row) => overlapsRange(row, headedList)))
    .flat();
  const paragraphEnd = paragraphRows.at(-1)?.end ?? headedList.end;
  const isInPassage = (section: TextRange): boolean =>
    overlapsRange(section, { start: headedList.start, end: paragraphEnd });

  const statements = [...declarations, ...advisories].filter(isInPassage);
  const sectionEnds = [...lists.filter(isInPassage), ...statements].map(({ end }) => end);
  const range = { start: headedList.start, end: Math.max(...sectionEnds) };
  return {
    rows: pageText.rows.filter((row) => overlapsRange(row, range)),
    text: text.slice(range.start, range.end),
    precedingText: text.slice(paragraphRows[0]?.start, range.start),
    paragraphRows,
    hasAllergenStatement: statements.length > 0,
  };
}

/** Returns one passage for each headed list, such as those of a packet's languages. */
export function findPassages(pageText: PageText): Passage[] {
  return pageText.headedLists.map((headedList) => createPassage(pageText, headedList));
}
