import { getLabelLayout, type LabelLayout } from '@platesift/domain/labels';
import type { TextRange } from '@platesift/domain/text';
import { countKnownWords, joinWords } from '../recognition/words';
import { getPitch, getText, MAX_ROW_PITCH, overlapsHorizontally, type Row } from './rows';

/** A row with its offsets in the text of its page. */
export interface IndexedRow extends Row, TextRange {}

export interface PageText extends LabelLayout {
  text: string;
  rows: IndexedRow[];
  /** Each heading together with the sentence of ingredients that follows it. */
  headedLists: TextRange[];
  /** Runs of adjacent rows. Each row of a nutrition table is a paragraph by itself. */
  paragraphs: IndexedRow[][];
}

const ENUMERATION_PATTERN = /[\p{L})][,;]( |$)| - /u;
const TABLE_TITLE_PATTERN =
  /\b(nutri[tzc]i|n[aä]hrwert|voedingswaarde|typical values|valeurs moyennes)/i;
const TABLE_VALUE_PATTERN = /\d\s?(m?g|%|kj|kcal)?$/i;

export function overlapsRange(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function overlapsAnyRange(range: TextRange, others: TextRange[]): boolean {
  return others.some((other) => overlapsRange(range, other));
}

function indexRows(rows: Row[]): IndexedRow[] {
  let nextStart = 0;
  return rows.map((row) => {
    const start = nextStart;
    const end = start + joinWords(row.words).length;
    nextStart = end + 1;
    return { ...row, start, end };
  });
}

function findHeadedLists(text: string, { headings, lists }: LabelLayout): TextRange[] {
  return headings.flatMap((heading) => {
    const list = lists.find(({ start }) => start >= heading.end);
    const isAdjacent = list && !/\p{L}/u.test(text.slice(heading.end, list.start));
    return isAdjacent ? { start: heading.start, end: list.end } : [];
  });
}

export function isEnumeration({ words }: Row): boolean {
  return ENUMERATION_PATTERN.test(joinWords(words)) && countKnownWords(words) > 0;
}

export function resemblesTableRow({ words }: Row): boolean {
  const text = joinWords(words);
  if (/\p{L}[,;] /u.test(text)) return false;
  return (
    TABLE_TITLE_PATTERN.test(text) || (TABLE_VALUE_PATTERN.test(text) && countKnownWords(words) < 5)
  );
}

function groupParagraphs(rows: IndexedRow[], headedLists: TextRange[]): IndexedRow[][] {
  const isTableRow = (row: IndexedRow): boolean =>
    resemblesTableRow(row) && !overlapsAnyRange(row, headedLists);
  const isContinuation = (previous: IndexedRow, row: IndexedRow): boolean =>
    overlapsHorizontally(previous, row) &&
    Math.abs(getPitch(previous, row)) <= MAX_ROW_PITCH &&
    ![previous, row].some(isTableRow);

  const paragraphs: IndexedRow[][] = [];
  for (const [index, row] of rows.entries()) {
    const previous = rows[index - 1];
    if (previous && isContinuation(previous, row)) paragraphs.at(-1)?.push(row);
    else paragraphs.push([row]);
  }
  return paragraphs;
}

export function createPageText(unindexedRows: Row[]): PageText {
  const rows = indexRows(unindexedRows);
  const text = getText(rows);
  const layout = getLabelLayout(text);
  const headedLists = findHeadedLists(text, layout);
  return { ...layout, text, rows, headedLists, paragraphs: groupParagraphs(rows, headedLists) };
}
