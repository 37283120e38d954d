import { SOURCE_ROLES } from './roleGroups';
import { getTermIndex, type Term } from './termIndex';
import type { Role } from './vocabulary/types';

const MIN_STEM_LENGTH = 3;
const MIN_COMPOUND_HEAD_LENGTH = 4;
const MAX_COMPOUND_LENGTH = 40;
const MIN_LEADING_SOURCE_LENGTH = 5;

/** The roles that an inflected or compound form keeps. The cues of statements match exactly. */
const INHERITED_ROLES: Role[] = [
  ...SOURCE_ROLES,
  'groundProduct',
  'glutenFreeCrop',
  'seedCrop',
  'modifier',
  'food',
  'descriptor',
  'prose',
];

const INFLECTIONS = [
  { suffix: 's', baseSuffixes: [''], languages: ['en', 'fr', 'es', 'de', 'nl'] },
  { suffix: 'es', baseSuffixes: [''], languages: ['en', 'fr', 'es', 'de'] },
  { suffix: 'ies', baseSuffixes: ['y'], languages: ['en'] },
  { suffix: 'x', baseSuffixes: [''], languages: ['fr'] },
  { suffix: 'e', baseSuffixes: [''], languages: ['fr', 'de', 'nl'] },
  { suffix: 'n', baseSuffixes: [''], languages: ['de', 'nl'] },
  { suffix: 'en', baseSuffixes: [''], languages: ['de', 'nl'] },
  { suffix: 'er', baseSuffixes: [''], languages: ['de'] },
  { suffix: 'em', baseSuffixes: [''], languages: ['de'] },
  { suffix: 'a', baseSuffixes: ['o'], languages: ['es', 'it'] },
  { suffix: 'as', baseSuffixes: ['o'], languages: ['es'] },
  { suffix: 'i', baseSuffixes: ['o', 'e'], languages: ['it'] },
  { suffix: 'e', baseSuffixes: ['a', 'o'], languages: ['it'] },
] as const;

function findInflectedTerm(word: string): Term | undefined {
  const { terms } = getTermIndex();
  for (const { suffix, baseSuffixes, languages } of INFLECTIONS) {
    if (!word.endsWith(suffix) || word.length - suffix.length < MIN_STEM_LENGTH) continue;
    for (const baseSuffix of baseSuffixes) {
      const term = terms.get(word.slice(0, -suffix.length) + baseSuffix);
      if (term && languages.some((language) => term.languages.has(language))) return term;
    }
  }
  return undefined;
}

function findSimpleTerm(word: string): Term | undefined {
  return getTermIndex().terms.get(word) ?? findInflectedTerm(word);
}

function isCompoundingTerm(term: Term | undefined): term is Term {
  return term !== undefined && (term.languages.has('de') || term.languages.has('nl'));
}

function isSource({ roles }: Term): boolean {
  return SOURCE_ROLES.some((role) => roles.has(role));
}

function isUnflaggedFood(term: Term): boolean {
  return term.roles.has('food') && !isSource(term);
}

/** Returns the last part of a German or Dutch compound whose parts are all known. */
function findCompoundHead(word: string): Term | undefined {
  if (word.length > MAX_COMPOUND_LENGTH) return undefined;
  const partStarts = [0];
  for (let end = MIN_STEM_LENGTH; end < word.length - 1; end += 1) {
    const endsKnownPart = partStarts.some((start) => {
      const part = word.slice(start, end);
      if (part.length < MIN_STEM_LENGTH) return false;
      // A first part may drop its final "e": "Kirschsaft".
      const term = findSimpleTerm(part) ?? findSimpleTerm(`${part}e`);
      return term?.roles.has('food') || isCompoundingTerm(term);
    });
    if (!endsKnownPart) continue;
    const head = findSimpleTerm(word.slice(end));
    const isLongHead = word.length - end >= MIN_COMPOUND_HEAD_LENGTH;
    if (isCompoundingTerm(head) && (isLongHead || isUnflaggedFood(head))) return head;
    partStarts.push(end);
  }
  return undefined;
}

/** Returns the source that starts a compound of known words: "Teriyakisauce", "Browniestücke". */
function findLeadingSource(word: string): Term | undefined {
  if (word.length > MAX_COMPOUND_LENGTH) return undefined;
  // The longest first part decides, so "bloemkoolroosjes" starts with "bloemkool", not "bloem".
  for (let end = word.length - MIN_STEM_LENGTH; end >= MIN_LEADING_SOURCE_LENGTH; end -= 1) {
    const term = getTermIndex().terms.get(word.slice(0, end));
    const head = term && (findSimpleTerm(word.slice(end)) ?? findCompoundHead(word.slice(end)));
    if (!term || !isCompoundingTerm(head)) continue;
    return isSource(term) && !head.roles.has('flavoring') ? term : undefined;
  }
  return undefined;
}

/** True for a German or Dutch compound that ends in a food, even if its first part is unknown. */
export function hasFoodHead(word: string): boolean {
  const lastStart = Math.min(word.length, MAX_COMPOUND_LENGTH) - MIN_COMPOUND_HEAD_LENGTH;
  for (let start = MIN_STEM_LENGTH; start <= lastStart; start += 1) {
    const head = findSimpleTerm(word.slice(start));
    if (isCompoundingTerm(head) && head.roles.has('food')) return true;
  }
  return false;
}

/** Looks up a normalized word: exactly, as an inflected form, or as a compound of known words. */
export function findWordTerm(word: string): Term | undefined {
  const exactTerm = getTermIndex().terms.get(word);
  if (exactTerm) return exactTerm;
  const baseTerm = findInflectedTerm(word) ?? findLeadingSource(word) ?? findCompoundHead(word);
  if (!baseTerm) return undefined;
  const roles = INHERITED_ROLES.filter((role) => baseTerm.roles.has(role));
  return roles.length > 0 ? { roles: new Set(roles), languages: baseTerm.languages } : undefined;
}
