import { memoize } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { isUnknownWord, type Language, type Token } from '../labels';
import type { Classification, Grain } from './types';

interface Target {
  word: string;
  shape: string;
  grain: Grain | null;
}

/** The words whose misreadings are detected, normalized. Rarer terms would add false positives. */
const TARGET_WORDS: Record<Language, Record<Grain, string[]>> = {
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

/** Shorter words are one edit away from too many others, so only their shape is compared. */
const MIN_EDITABLE_LENGTH = 5;

function getShape(word: string): string {
  return CONFUSIONS.reduce((shape, [pattern, letter]) => shape.replace(pattern, letter), word);
}

const getTargets = memoize((language: Language): Target[] => {
  const entries = [...Object.entries(TARGET_WORDS.en), ...Object.entries(TARGET_WORDS[language])];
  const wordsByGrain = [...entries, [null, GLUTEN_WORDS]] as [Grain | null, string[]][];
  return wordsByGrain.flatMap(([grain, words]) =>
    words.map((word) => ({ word, shape: getShape(word), grain })),
  );
});

function findSimilarTarget(word: string, language: Language): Target | undefined {
  const shape = getShape(word);
  const hasCompounds = language === 'de' || language === 'nl';
  return getTargets(language).find((target) => {
    if (shape === target.shape) return true;
    if (target.word.length < MIN_EDITABLE_LENGTH) return false;
    if (hasCompounds && shape.startsWith(target.shape)) return true;
    return Math.abs(word.length - target.word.length) <= 1 && distance(word, target.word) <= 1;
  });
}

/** Detects a gluten term that OCR misspelled or split in two. A known word is never a misspelling. */
export function classifyMisreading(
  token: Token,
  nextToken: Token | undefined,
  language: Language,
): Classification | null {
  const joinedText = nextToken && token.text + nextToken.text;
  const target =
    getTargets(language).find(({ word }) => word === joinedText) ??
    (isUnknownWord(token) ? findSimilarTarget(token.text, language) : undefined);
  return target ? { kind: 'misreading', grain: target.grain } : null;
}
