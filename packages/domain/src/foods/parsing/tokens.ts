import pluralize from 'pluralize';
import { normalizeText, type TextRange } from '../../text';

export interface Token extends TextRange {
  /** Lowercase, without diacritics or apostrophes. */
  text: string;
  /** The same for a word's singular and plural. */
  stem: string;
}

/** Percentages, times of day and diameters are not amounts. */
const IGNORED_NUMBER = /\d{1,3}(?:[.:-]\d\d?)?[ -]?(?:%|[ap]m\b|inch(?:es)?\b|cm\b)|\d\d?:\d\d/;
const NUMBER = /\d+(?:[.,/–-]\d+)?/;
const LATIN_WORD = /w\/o\b|w\/|[a-zß-öø-ž][\u0300-\u036fa-zß-öø-ž]*(?:['’][a-z]+)?/;
const PUNCTUATION = /[\n.,;!?&+/()[\]–—•…¼½¾⅓⅔⅛]| - /;
/** Emoji and other scripts can name a food, so they are tokens too. */
const OTHER_TEXT = /[^\s!-~‘’“”×]+/;

const TOKEN_PATTERN = new RegExp(
  `(${IGNORED_NUMBER.source})|${[NUMBER, LATIN_WORD, PUNCTUATION, OTHER_TEXT].map(({ source }) => source).join('|')}`,
  'gi',
);

/** `pluralize` returns "browny" for "brownies" and "quich" for "quiches", so endings are unified. */
export function getStem(word: string): string {
  if (word.length <= 3) return word;
  const singular = word.endsWith('s') ? pluralize.singular(word) : word;
  if (singular.length > 3 && singular.endsWith('y')) return `${singular.slice(0, -1)}i`;
  return /(?:i|o|ch)e$/.test(singular) ? singular.slice(0, -1) : singular;
}

function normalizeToken(source: string): string {
  if (source === '\n') return '.';
  return /^\w+$/.test(source) ? source.toLowerCase() : normalizeText(source).replace(/['’]/, '');
}

/** Unlike `tokenizeWords`, this keeps punctuation and fractions, and splits "200g" in two. */
export function tokenizeFoodText(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const [source, ignoredNumber] = match;
    if (ignoredNumber) continue;
    const word = normalizeToken(source);
    tokens.push({
      text: word,
      stem: getStem(word),
      start: match.index,
      end: match.index + source.length,
    });
  }
  return tokens;
}

/** Returns a key that ignores case, diacritics, hyphens and plurals. */
export function getPhraseKey(phrase: string): string {
  return tokenizeFoodText(phrase)
    .map((token) => token.stem)
    .join(' ');
}
