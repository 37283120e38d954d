import { once } from 'es-toolkit';
import { tokenizeWords } from '../text';
import { splitCompound } from './compounds';
import { LEXICONS } from './lexicon';
import {
  UNSUPPORTED_LANGUAGE_GRAINS,
  UNSUPPORTED_LANGUAGE_NEGATORS,
  UNSUPPORTED_LANGUAGE_WORDS,
} from './lexicon/unsupportedLanguages';
import { VOCABULARIES } from './vocabulary';
import { type Language, LANGUAGES, type Role } from './vocabulary/types';

/** The meanings of a word or phrase, merged over all languages. */
export interface Term {
  roles: Set<Role>;
  languages: Set<Language>;
}

interface TermIndex {
  /** Keys are normalized compound parts joined by single spaces. */
  terms: Map<string, Term>;
  /** Every proper prefix of a key that has several parts. */
  phrasePrefixes: Set<string>;
}

function addPhrase(index: TermIndex, phrase: string, roles: Role[], language?: Language): void {
  let key = '';
  for (const part of tokenizeWords(phrase).flatMap((word) => splitCompound(word.text))) {
    if (key !== '') index.phrasePrefixes.add(key);
    key = key === '' ? part : `${key} ${part}`;
  }
  if (key === '') return;

  const term = index.terms.get(key) ?? { roles: new Set(), languages: new Set() };
  for (const role of roles) term.roles.add(role);
  if (language) term.languages.add(language);
  index.terms.set(key, term);
}

function addLanguage(index: TermIndex, language: Language): void {
  const { ingredients, statements } = VOCABULARIES[language];
  const groups = [
    { lists: ingredients, separator: ',', sharedRoles: ['food'] },
    { lists: statements, separator: ',', sharedRoles: [] },
    { lists: LEXICONS[language], separator: /\s+/, sharedRoles: [] },
  ] as const;
  for (const { lists, separator, sharedRoles } of groups) {
    for (const [role, list] of Object.entries(lists) as [Role, string][]) {
      const roles = [role, ...sharedRoles];
      for (const phrase of list.split(separator)) addPhrase(index, phrase, roles, language);
    }
  }
}

export const getTermIndex = once((): TermIndex => {
  const index: TermIndex = { terms: new Map(), phrasePrefixes: new Set() };
  for (const language of LANGUAGES) addLanguage(index, language);
  for (const list of Object.values(UNSUPPORTED_LANGUAGE_WORDS)) {
    for (const word of list.split(/\s+/)) addPhrase(index, word, ['foreign']);
  }
  for (const word of UNSUPPORTED_LANGUAGE_GRAINS.split(/\s+/)) {
    addPhrase(index, word, ['foreign', 'foreignGrain']);
  }
  for (const phrase of UNSUPPORTED_LANGUAGE_NEGATORS.split(',')) {
    addPhrase(index, phrase, ['foreign', 'negator']);
  }
  return index;
});
