import { maxBy, sumBy } from 'es-toolkit';
import type { IncompleteCause } from '../records';
import { getKnownWordShare, type Section } from './sections';
import { hasRole, isWord, type Token, tokenizeLabel } from './tokens';
import { type Language, LANGUAGES } from './vocabulary/types';

const MIN_KNOWN_WORD_SHARE = 0.55;
const MIN_HEADED_KNOWN_WORD_SHARE = 0.75;
const MAX_FOREIGN_WORD_SHARE = 0.04;

/** The Spanish and Italian headings that Portuguese and Romanian share, with many food words. */
const AMBIGUOUS_HEADINGS = new Set(['ingredientes', 'ingrediente']);

/** One ideograph, or two other non-Latin letters: a single one may be the Greek letter of "µg". */
const NON_LATIN_WORD_PATTERN = /[\u4e00-\u9fff]|[^\d a-z]{2}/;

function isNonLatinWord(token: Token): boolean {
  return isWord(token) && NON_LATIN_WORD_PATTERN.test(token.text);
}

function isForeignWord(token: Token): boolean {
  return hasRole(token, 'foreign') || isNonLatinWord(token);
}

/** True for the list in a supported language on a packet that may also have other languages. */
function isSelfContainedList(
  { kind, tokens }: Section,
  index: number,
  sections: Section[],
): boolean {
  const previous = sections[index - 1];
  return (
    kind === 'list' &&
    previous?.kind === 'heading' &&
    !previous.tokens.some((token) => AMBIGUOUS_HEADINGS.has(token.text)) &&
    !tokens.some(isForeignWord) &&
    getKnownWordShare(tokens) >= MIN_HEADED_KNOWN_WORD_SHARE
  );
}

/** Returns why `sections` have no ingredient list that the vocabulary covers, or null. */
export function findUnreadableCause(sections: Section[]): IncompleteCause | null {
  const words = sections.flatMap((section) => section.tokens.filter(isWord));
  if (words.some((word) => hasRole(word, 'foreignGrain'))) return 'unsupported_language';
  if (sections.some(isSelfContainedList)) return null;
  const lists = sections.filter((section) => section.kind === 'list');
  if (
    words.filter(isForeignWord).length > MAX_FOREIGN_WORD_SHARE * words.length ||
    lists.some(({ tokens }) => tokens.some(isNonLatinWord))
  ) {
    return 'unsupported_language';
  }
  const candidateTokens = sections
    .filter(({ kind }) => kind === 'list' || kind === 'other')
    .flatMap((section) => section.tokens);
  const isRecognized = getKnownWordShare(candidateTokens) >= MIN_KNOWN_WORD_SHARE;
  return lists.length > 0 && isRecognized ? null : 'no_ingredient_list';
}

/** Each known word has one vote, shared between the languages that have it. */
export function detectTokenLanguage(tokens: Token[]): Language | null {
  const countVotes = (language: Language): number =>
    sumBy(tokens, ({ term, start, end }) =>
      end - start > 1 && term?.languages.has(language) ? 1 / term.languages.size : 0,
    );
  const language = maxBy(LANGUAGES, countVotes);
  return countVotes(language) > tokens.filter(isForeignWord).length ? language : null;
}

/** Returns the supported language that most words of `text` belong to, or null. */
export function detectLanguage(text: string): Language | null {
  return detectTokenLanguage(tokenizeLabel(text));
}
