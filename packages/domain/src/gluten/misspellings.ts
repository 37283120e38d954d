import { uniqBy } from 'es-toolkit';
import { getDisplayText, isUnknownWord, type Language, type Section, type Token } from '../labels';
import { findMisspelledTerm, type MinEditableLengths } from './fuzzyMatching';
import type { Classification, LabelNote } from './types';

/** OCR produces many short fragments, so it needs longer terms than typed text does. */
const OCR_MIN_LENGTHS: MinEditableLengths = { common: 5, rare: 7 };
const TYPED_MIN_LENGTHS: MinEditableLengths = { common: 4, rare: 5 };

/** Detects a gluten term that OCR misspelled or split in two. */
export function classifyMisreading(
  token: Token,
  nextToken: Token | undefined,
  language: Language,
): Classification | null {
  const term = findMisspelledTerm(token, nextToken, language, OCR_MIN_LENGTHS);
  return term ? { kind: 'misreading', grain: term.grain } : null;
}

/** Returns a note for each mistyped gluten term. The user can correct it, so it is not flagged. */
export function findTypingErrors(
  text: string,
  sections: Section[],
  language: Language,
): LabelNote[] {
  const tokens = sections
    .filter(({ kind }) => kind !== 'packaging' && kind !== 'serving')
    .flatMap((section) => section.tokens);
  const notes = tokens.flatMap((token, index) => {
    const nextToken = tokens[index + 1];
    const term = findMisspelledTerm(token, nextToken, language, TYPED_MIN_LENGTHS);
    if (!term) return [];
    const range = {
      start: token.start,
      end: (isUnknownWord(token) ? token : (nextToken ?? token)).end,
    };
    const explanation = `Did you mean “${term.word}”? Check the spelling on the packet.`;
    return { ...range, term: getDisplayText(text, range), explanation };
  });
  return uniqBy(notes, ({ explanation }) => explanation);
}
