import type { Language, Lexicon } from '../vocabulary/types';
import { DUTCH_LEXICON } from './dutch';
import { ENGLISH_LEXICON } from './english';
import { FRENCH_LEXICON } from './french';
import { GERMAN_LEXICON } from './german';
import { ITALIAN_LEXICON } from './italian';
import { SPANISH_LEXICON } from './spanish';

export const LEXICONS: Record<Language, Lexicon> = {
  en: ENGLISH_LEXICON,
  fr: FRENCH_LEXICON,
  de: GERMAN_LEXICON,
  es: SPANISH_LEXICON,
  it: ITALIAN_LEXICON,
  nl: DUTCH_LEXICON,
};
