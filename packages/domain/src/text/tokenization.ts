import { deburr } from 'es-toolkit';

/** Character offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface WordToken extends TextRange {
  /** Lowercase, without diacritics. */
  text: string;
}

// Format characters (Cf), such as the soft hyphen, are invisible and occur inside pasted words.
const WORD_PATTERN = /[\p{L}\p{Nd}][\p{L}\p{Nd}\p{M}\p{Cf}]*/gu;
const IGNORED_CHARACTER_PATTERN = /[\p{M}\p{Cf}]/gu;
const ASCII_WORD_PATTERN = /^\w+$/;

function normalizeWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  return deburr(word.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTER_PATTERN, ''));
}

/** Returns each run of letters and digits in `text`, normalized, with its original offsets. */
export function tokenizeWords(text: string): WordToken[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: normalizeWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}
