import { uniq, uniqBy } from 'es-toolkit';
import { getStem } from '../foods';
import { collapseWhitespace, type TextRange, tokenizeWords, type WordToken } from '../text';

export interface StemmedWord extends WordToken {
  stem: string;
}

const CLAUSE_SEPARATOR = /[,;:.!?()[\]•]/;
const NEGATING_PREFIX = /(?:^| )(?:no|non|without|free from|sans|ohne|sin|senza|zonder)$/;
const NEGATING_SUFFIX = /^(?:free|frei|vrij)(?! (?:range|from|von|van)$)(?: |$)/;
const NEGATED_COMPOUND = /(?:frei(?:e[mnrs]?)?|vrije?)$/;

export function getStems(text: string): string[] {
  return tokenizeWords(text).map((word) => getStem(word.text));
}

/** A phrase never spans two clauses: "cocoa, butter" is not cocoa butter. */
export function splitClauses(text: string): StemmedWord[][] {
  const clauses: StemmedWord[][] = [[]];
  let previousEnd = 0;
  for (const word of tokenizeWords(text)) {
    if (CLAUSE_SEPARATOR.test(text.slice(previousEnd, word.start))) clauses.push([]);
    clauses.at(-1)?.push({ ...word, stem: getStem(word.text) });
    previousEnd = word.end;
  }
  return clauses;
}

function joinWords(clause: StemmedWord[], startIndex: number, endIndex: number): string {
  return clause
    .slice(Math.max(startIndex, 0), endIndex)
    .map((word) => word.text)
    .join(' ');
}

/** Returns the range of a phrase, or null if it is negated: "milk-free", "sans lait", "melkvrij". */
export function getAffirmedRange(
  clause: StemmedWord[],
  startIndex: number,
  wordCount: number,
): TextRange | null {
  const endIndex = startIndex + wordCount;
  const [first, last] = [clause[startIndex], clause[endIndex - 1]];
  if (!first || !last) return null;
  const isNegated =
    NEGATING_PREFIX.test(joinWords(clause, startIndex - 2, startIndex)) ||
    NEGATING_SUFFIX.test(joinWords(clause, endIndex, endIndex + 2)) ||
    NEGATED_COMPOUND.test(last.text);
  return isNegated ? null : { start: first.start, end: last.end };
}

/** Finds the phrase `stems` in `clauses` by whole words, in the singular or the plural. */
export function findPhraseRanges(clauses: StemmedWord[][], stems: string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const clause of clauses) {
    clause.forEach(({ stem }, index) => {
      const isMatch =
        stem === stems[0] && stems.every((other, offset) => clause[index + offset]?.stem === other);
      const range = isMatch && getAffirmedRange(clause, index, stems.length);
      if (range) ranges.push(range);
    });
  }
  return ranges;
}

export function getRangeName(text: string, { start, end }: TextRange): string {
  return collapseWhitespace(text.slice(start, end)).toLowerCase();
}

export interface LabelMatches {
  names: string[];
  /** In text order. No two ranges have the same `start`. */
  ranges: TextRange[];
}

export function describeRanges(text: string, matches: TextRange[]): LabelMatches {
  const ranges = uniqBy(matches, ({ start }) => start)
    .map(({ start, end }) => ({ start, end }))
    .sort((first, second) => first.start - second.start);
  return { names: uniq(ranges.map((range) => getRangeName(text, range))), ranges };
}
