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
/** Faces, hands, hearts, skin tones and the emoji variation selector. */
const IGNORED_EMOJI =
  /\ud83d[\udc4c-\udc4f\ude00-\ude4f]|\ud83e[\udd10-\udd2f\udd70-\udd7a]|\ud83c[\udffb-\udfff]|\u2764|\ufe0f/;
const NUMBER = /\d+(?:[.,/–-]\d+)?/;
const LATIN_WORD = /w\/o\b|w\/|[a-zß-öø-ž][\u0300-\u036fa-zß-öø-ž]*(?:['’][a-z]+)?/;
const PUNCTUATION = /[\n.,;!?&+/()[\]–—•…¼½¾⅓⅔⅛]| - /;
/** Emoji and other scripts can name a food, so they are tokens too. */
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf]/;
const OTHER_TEXT = /[^\s!-~‘’“”×]+/;

function joinPatterns(patterns: RegExp[]): string {
  return patterns.map(({ source }) => source).join('|');
}

const TOKEN_PATTERN = new RegExp(
  `(${joinPatterns([IGNORED_NUMBER, IGNORED_EMOJI])})|${joinPatterns([NUMBER, LATIN_WORD, PUNCTUATION, EMOJI, OTHER_TEXT])}`,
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
  if (source === '&') return 'and';
  return /^\w+$/.test(source) ? source.toLowerCase() : normalizeText(source).replace(/['’]/, '');
}

/** Unlike `tokenizeWords`, this keeps punctuation and fractions, and splits "200g" in two. */
export function tokenizeFoodText(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const [source, ignoredText] = match;
    if (ignoredText) continue;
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
