import { isKnownWord } from '@platesift/domain/labels';
import { sumBy } from 'es-toolkit';
import type { OcrWord } from '../../../services/ocr/types';

export type Word = Pick<OcrWord, 'text' | 'confidence'>;

const MIN_CONFIDENCE = 60;
const HIGH_CONFIDENCE = 85;
const MIN_LEGIBLE_KNOWN_WORD_SHARE = 0.3;
/** Noise often reads as a shorter word. */
const LONG_WORD_PATTERN = /\p{L}{4}/u;
/** Marks that Tesseract reports for borders, creases and the edges of a packet. */
const NOISE_MARKS_PATTERN = /^[|~_\\—‘“"']+|[|~_\\—]+$/g;
/** Without an allergen, "traces" is a value in a nutrition table and not an advisory. */
const TRACE_VALUE_PATTERN = /^traces?( traces?| (?!of|d[e'’])[\p{L}\d]\S{0,2})*$/iu;
const MEANINGFUL_WORD_PATTERN = /[\p{L}\d]|^[-&%/+:;,.()[\]]{1,2}$/u;

/** A leading bar is either a border or a misread "I" or "l", as in "|ngredients". */
function cleanWordText(text: string): string {
  const strippedText = text.replace(NOISE_MARKS_PATTERN, '');
  if (!/^[|\\]\p{L}/u.test(text) || isKnownWord(strippedText)) return strippedText;
  return [`I${strippedText}`, `l${strippedText}`].find(isKnownWord) ?? strippedText;
}

export function removeNoiseMarks<Item extends Word>(words: Item[]): Item[] {
  return words
    .map((word) => ({ ...word, text: cleanWordText(word.text) }))
    .filter((word) => MEANINGFUL_WORD_PATTERN.test(word.text));
}

export function joinWords(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

function isUnknownWord({ text }: Word): boolean {
  return /\p{L}.*\p{L}/u.test(text) && !isKnownWord(text);
}

export function isUncertainWord(word: Word): boolean {
  return word.confidence < MIN_CONFIDENCE && isUnknownWord(word);
}

export function countKnownWords(words: Word[]): number {
  return words.filter(({ text }) => LONG_WORD_PATTERN.test(text) && isKnownWord(text)).length;
}

export function countConfidentWords(words: Word[]): number {
  return words.filter(
    ({ text, confidence }) => LONG_WORD_PATTERN.test(text) && confidence >= HIGH_CONFIDENCE,
  ).length;
}

/** Returns the mean confidence per character, or 0 without words. */
export function getMeanConfidence(words: Word[]): number {
  const characterCount = sumBy(words, ({ text }) => text.length);
  return sumBy(words, ({ text, confidence }) => confidence * text.length) / (characterCount || 1);
}

/** True if a second reading is unlikely to differ. */
export function isReliable(words: Word[]): boolean {
  return (
    getMeanConfidence(words) >= HIGH_CONFIDENCE &&
    !words.some((word) => word.confidence < HIGH_CONFIDENCE && isUnknownWord(word))
  );
}

export function isLegible(words: Word[]): boolean {
  return (
    getMeanConfidence(words) >= MIN_CONFIDENCE ||
    countKnownWords(words) > words.length * MIN_LEGIBLE_KNOWN_WORD_SHARE
  );
}

/** False for what Tesseract reads in pictures, barcodes and texture. */
export function isText(words: Word[]): boolean {
  const text = joinWords(words);
  if (TRACE_VALUE_PATTERN.test(text)) return false;
  const hasCharacters = /[\p{L}\d].*[\p{L}\d%.]/u.test(text);
  return (
    countKnownWords(words) > 0 || (hasCharacters && getMeanConfidence(words) >= MIN_CONFIDENCE)
  );
}
