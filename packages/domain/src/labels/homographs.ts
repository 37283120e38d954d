import { memoize } from 'es-toolkit';
import { normalizeText } from '../text';
import type { Token } from './tokens';
import { VOCABULARIES } from './vocabulary';
import type { Language } from './vocabulary/types';

const getHomographs = memoize(
  (language: Language) => new Set(normalizeText(VOCABULARIES[language].homographs).split(' ')),
);

/** True if `token` is a gluten term only in a language other than `language`. */
export function isHomograph(token: Token, language: Language): boolean {
  return getHomographs(language).has(token.text);
}
