import { memoize, uniqBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import {
  getTermIndex,
  isUnknownWord,
  isWord,
  type Language,
  type Role,
  SOURCE_ROLES,
  type Token,
} from '../labels';
import { isTransposition } from '../text';
import { type Grain, GRAINS } from './types';

interface Target {
  word: string;
  shape: string;
  grain: Grain | null;
  frequency: 'common' | 'rare';
}

/** The shortest terms that match at one edit. Shorter ones are that close to too many words. */
export type MinEditableLengths = Record<Target['frequency'], number>;

const MIN_TRANSPOSITION_LENGTH = 4;
const MIN_COMPOUND_STEM_LENGTH = 5;

/** The most frequent gluten terms, normalized. */
const COMMON_WORDS: Record<Language, Record<Grain, string[]>> = {
  en: {
    wheat: ['wheat', 'spelt', 'durum', 'semolina', 'couscous', 'triticale', 'bulgur', 'flour'],
    barley: ['barley', 'malt', 'malted'],
    rye: ['rye'],
    oats: ['oat', 'oats', 'oatmeal'],
  },
  fr: {
    wheat: ['ble', 'froment', 'epeautre'],
    barley: ['orge'],
    rye: ['seigle'],
    oats: ['avoine'],
  },
  de: { wheat: ['weizen', 'dinkel'], barley: ['gerste', 'malz'], rye: ['roggen'], oats: ['hafer'] },
  es: {
    wheat: ['trigo', 'espelta'],
    barley: ['cebada', 'malta'],
    rye: ['centeno'],
    oats: ['avena'],
  },
  it: {
    wheat: ['frumento', 'grano', 'farro'],
    barley: ['orzo', 'malto'],
    rye: ['segale'],
    oats: ['avena'],
  },
  nl: { wheat: ['tarwe'], barley: ['gerst', 'mout'], rye: ['rogge'], oats: ['haver'] },
};
const GLUTEN_WORDS = ['gluten', 'glutine'];

/** Characters that OCR confuses, each group with one representative. */
const CONFUSIONS: [RegExp, string][] = [
  [/rn/g, 'm'],
  [/vv/g, 'w'],
  [/[0ce6]/g, 'o'],
  [/[1it]/g, 'l'],
  [/v/g, 'y'],
  [/5/g, 's'],
];

function getShape(word: string): string {
  return CONFUSIONS.reduce((shape, [pattern, letter]) => shape.replace(pattern, letter), word);
}

function getGrain(roles: Set<Role>): Grain {
  return GRAINS.find((grain) => roles.has(grain)) ?? (roles.has('barleyFood') ? 'barley' : 'wheat');
}

function createTarget(word: string, grain: Grain | null, frequency: Target['frequency']): Target {
  return { word, shape: getShape(word), grain, frequency };
}

/** English terms occur on labels in every language. */
const getTargets = memoize((language: Language): Target[] => {
  const commonTargets = GRAINS.flatMap((grain) =>
    [...COMMON_WORDS.en[grain], ...COMMON_WORDS[language][grain]].map((word) =>
      createTarget(word, grain, 'common'),
    ),
  );
  const glutenTargets = GLUTEN_WORDS.map((word) => createTarget(word, null, 'common'));
  const rareTargets = [...getTermIndex().terms]
    .filter(([, { languages }]) => languages.has('en') || languages.has(language))
    .filter(([, { roles }]) => SOURCE_ROLES.some((role) => roles.has(role)))
    .map(([word, { roles }]) => createTarget(word, getGrain(roles), 'rare'));
  return uniqBy([...commonTargets, ...glutenTargets, ...rareTargets], ({ word }) => word);
});

function findSimilarTarget(
  word: string,
  language: Language,
  minLengths: MinEditableLengths,
): Target | undefined {
  const shape = getShape(word);
  const hasCompounds = language === 'de' || language === 'nl';
  return getTargets(language).find((target) => {
    const { length } = target.word;
    const isStem = hasCompounds && length >= MIN_COMPOUND_STEM_LENGTH;
    if (
      target.frequency === 'common' &&
      (isStem ? shape.startsWith(target.shape) : shape === target.shape)
    )
      return true;
    if (Math.abs(word.length - length) > 1) return false;
    const editCount = distance(word, target.word);
    if (editCount === 1) return length >= minLengths[target.frequency];
    return (
      editCount === 2 && length >= MIN_TRANSPOSITION_LENGTH && isTransposition(word, target.word)
    );
  });
}

/**
 * Returns the gluten term that `token` misspells, alone or together with `nextToken`. A known word
 * is never a misspelling.
 */
export function findMisspelledTerm(
  token: Token,
  nextToken: Token | undefined,
  language: Language,
  minLengths: MinEditableLengths,
): Target | undefined {
  const findTarget = (word: string): Target | undefined =>
    findSimilarTarget(word, language, minLengths);
  const target = isUnknownWord(token) ? findTarget(token.text) : undefined;
  if (target || !nextToken || !isWord(token) || !isWord(nextToken)) return target;

  const joinedWord = token.text + nextToken.text;
  return (
    getTargets(language).find(
      ({ word, frequency }) => frequency === 'common' && word === joinedWord,
    ) ??
    ([token, nextToken].some(isUnknownWord)
      ? findTarget(`${token.text} ${nextToken.text}`)
      : undefined)
  );
}
