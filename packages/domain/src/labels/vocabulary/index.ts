import type { Language, Vocabulary } from './types';
import { DUTCH_VOCABULARY } from './dutch';
import { ENGLISH_VOCABULARY } from './english';
import { FRENCH_VOCABULARY } from './french';
import { GERMAN_VOCABULARY } from './german';
import { ITALIAN_VOCABULARY } from './italian';
import { SPANISH_VOCABULARY } from './spanish';

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: ENGLISH_VOCABULARY,
  fr: FRENCH_VOCABULARY,
  de: GERMAN_VOCABULARY,
  es: SPANISH_VOCABULARY,
  it: ITALIAN_VOCABULARY,
  nl: DUTCH_VOCABULARY,
};
