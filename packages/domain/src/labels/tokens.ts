import type { TextRange, WordToken } from '../text';
import { splitCompound } from './compounds';
import { markSeparatingLineBreaks } from './lineBreaks';
import { getTermIndex, type Term } from './termIndex';
import type { Role } from './vocabulary/types';
import { findWordTerm } from './wordLookup';
import { isQuantity, readLabelWords } from './words';

type PunctuationKind = 'separator' | 'colon' | 'stop' | 'open' | 'close';

/** A punctuation mark, a quantity, a phrase, a word or a part of a compound word. */
export interface Token extends TextRange {
  kind: 'word' | 'quantity' | PunctuationKind;
  /** Normalized. The parts of a compound word all have the range of the whole word. */
  text: string;
  /** Undefined for punctuation, quantities and unknown words. */
  term: Term | undefined;
}

const PUNCTUATION: [PunctuationKind, string][] = [
  ['separator', ',;•·●▪|、，；'],
  ['colon', ':：'],
  ['stop', '.!?。'],
  ['open', '([{（'],
  ['close', ')]}）'],
];

const PUNCTUATION_KINDS = new Map(
  PUNCTUATION.flatMap(([kind, marks]) => Array.from(marks, (mark) => [mark, kind] as const)),
);

const CONJUNCTION_MARKS = '&+/';
const SEPARATING_DASH_PATTERN = /\s-\s|[–—]/;

/** Words whose full stop does not end a sentence. */
const ABBREVIATIONS = new Set(['incl', 'inkl', 'vit', 'bzw', 'evtl', 'approx', 'ca', 'eg', 'st']);
const DOTTED_ABBREVIATIONS = new Set(['e.g', 'i.e', 'z.b', 'u.a', 'o.a']);

export function hasRole(token: Token | undefined, role: Role): boolean {
  return token?.term?.roles.has(role) ?? false;
}

export function hasAnyRole(token: Token | undefined, roles: readonly Role[]): boolean {
  const tokenRoles = token?.term?.roles;
  return tokenRoles !== undefined && roles.some((role) => tokenRoles.has(role));
}

export function isWord(token: Token | undefined): boolean {
  return token?.kind === 'word';
}

export function isFood(token: Token | undefined): boolean {
  return hasRole(token, 'food');
}

/** True for a word that suggests packet text in every language that has it. */
export function isProse(token: Token): boolean {
  return hasRole(token, 'prose') && !hasAnyRole(token, ['food', 'descriptor']);
}

export function isSeparator(token: Token | undefined): boolean {
  return token?.kind === 'separator';
}

export function isUnknownWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && token.term === undefined;
}

/** Returns the range from the first to the last of `ranges`, which are in text order. */
export function getCoveringRange(ranges: readonly TextRange[]): TextRange {
  return { start: ranges[0]?.start ?? 0, end: ranges.at(-1)?.end ?? 0 };
}

function createToken(kind: Token['kind'], text: string, start: number, end: number): Token {
  return { kind, text, start, end, term: undefined };
}

/** True if the character after `words[index]` is a decimal mark or ends an abbreviation. */
function hasInternalMark(text: string, words: WordToken[], index: number): boolean {
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  if (!word) return false;
  if (/^\d[.,]\d$/.test(text.slice(word.end - 1, word.end + 2))) return true;
  return (
    text[word.end] === '.' &&
    (ABBREVIATIONS.has(word.text) ||
      DOTTED_ABBREVIATIONS.has(`${previous?.text}.${word.text}`) ||
      DOTTED_ABBREVIATIONS.has(`${word.text}.${next?.text}`))
  );
}

function readPunctuation(text: string, gap: TextRange): Token[] {
  const tokens: Token[] = [];
  for (let offset = gap.start; offset < gap.end; offset += 1) {
    const mark = text.charAt(offset);
    const kind = PUNCTUATION_KINDS.get(mark);
    if (kind) tokens.push(createToken(kind, mark, offset, offset + 1));
    if (CONJUNCTION_MARKS.includes(mark)) {
      tokens.push(createToken('word', 'and', offset, offset + 1));
    }
  }
  return tokens;
}

/** True for the last word of "gluten - free" and of "mono - and". */
function continuesPreviousWord(word: WordToken): boolean {
  const roles = getTermIndex().terms.get(word.text)?.roles;
  return roles !== undefined && (roles.has('negatingSuffix') || roles.has('conjunction'));
}

function splitIntoTokens(text: string): Token[] {
  const words = readLabelWords(text);
  const markedText = markSeparatingLineBreaks(text);
  let start = 0;
  const tokens = words.flatMap((word, index) => {
    const marks = readPunctuation(text, { start, end: word.start });
    const isSeparated =
      marks.length === 0 && SEPARATING_DASH_PATTERN.test(markedText.slice(start, word.start));
    if (isSeparated && !continuesPreviousWord(word)) {
      marks.push(createToken('separator', '-', word.start - 1, word.start));
    }
    start = word.end + (hasInternalMark(text, words, index) ? 1 : 0);
    const kind = isQuantity(word.text) ? 'quantity' : 'word';
    const parts = splitCompound(word.text);
    return marks.concat(parts.map((part) => createToken(kind, part, word.start, word.end)));
  });
  return tokens.concat(readPunctuation(text, { start, end: text.length }));
}

/** Returns the longest phrase that starts with `first`, which is `tokens[startIndex]`. */
function matchPhrase(
  first: Token,
  tokens: Token[],
  startIndex: number,
): { phrase: Token; tokenCount: number } {
  const { terms, phrasePrefixes } = getTermIndex();
  const word = isWord(first) ? { ...first, term: findWordTerm(first.text) } : first;
  let match = { phrase: word, tokenCount: 1 };
  let key = first.text;
  for (let tokenCount = 2; phrasePrefixes.has(key); tokenCount += 1) {
    const last = tokens[startIndex + tokenCount - 1];
    if (!last) break;
    key += ` ${last.text}`;
    const term = terms.get(key);
    if (term) match = { phrase: { ...first, text: key, end: last.end, term }, tokenCount };
  }
  return match;
}

/** Splits a label into tokens, each with its meanings in the vocabulary. */
export function tokenizeLabel(text: string): Token[] {
  const tokens: Token[] = [];
  let nextIndex = 0;
  splitIntoTokens(text).forEach((token, index, singleTokens) => {
    if (index < nextIndex) return;
    const { phrase, tokenCount } = matchPhrase(token, singleTokens, index);
    tokens.push(phrase);
    nextIndex = index + tokenCount;
  });
  return tokens;
}
