import { isKnownWord } from '@platesift/domain/labels';
import { uniq } from 'es-toolkit';
import type { Word } from './words';

/** A shorter word is one letter away from too many others. */
const CORRECTABLE_WORD_PATTERN = /\p{L}{5,}(?![\p{L}-])/gu;

/** What Tesseract reads in small print, and the letters that were printed. */
const CONFUSIONS: Record<string, string[]> = {
  i: ['l'],
  l: ['i', 't'],
  t: ['l'],
  f: ['l'],
  o: ['a'],
  c: ['e'],
  m: ['rn'],
  I: ['L'],
  J: ['I'],
  D: ['O'],
  Q: ['O'],
};

function correctWord(word: string): string {
  if (isKnownWord(word)) return word;
  const letters = [...word];
  const variants = letters.flatMap((letter, index) =>
    (CONFUSIONS[letter] ?? []).map((printed) => letters.with(index, printed).join('')),
  );
  const [correction = word, ...otherCorrections] = uniq(variants).filter(isKnownWord);
  return otherCorrections.length === 0 ? correction : word;
}

/** Replaces an unknown word if exactly one known word differs from it by a confusable letter. */
export function correctSpelling<Reading extends { words: Word[] }>(reading: Reading): Reading {
  const words = reading.words.map((word) => ({
    ...word,
    text: word.text.replace(CORRECTABLE_WORD_PATTERN, correctWord),
  }));
  return { ...reading, words };
}
