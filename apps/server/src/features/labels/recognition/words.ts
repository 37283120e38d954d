import { isKnownWord } from '@platesift/domain/labels';
import { sumBy } from 'es-toolkit';
import type { OcrWord } from '../../../services/ocr/types';

export type Word = Pick<OcrWord, 'text' | 'confidence'>;

const MIN_CONFIDENCE = 60;
/** Marks that Tesseract reports for borders, creases and the edges of a packet. */
const STRAY_MARKS_PATTERN = /^[|~_\\—‘“"']+|[|~_\\—]+$/g;
/** Alone, this is a value in a nutrition table and not the start of an advisory. */
const TRACE_VALUE_PATTERN = /^traces?( traces?)*$/i;
const MEANINGFUL_WORD_PATTERN = /[\p{L}\d]|^[-&%/+:;,.()[\]]{1,2}$/u;

export function removeStrayMarks<Item extends Word>(words: Item[]): Item[] {
  return words
    .map((word) => ({ ...word, text: word.text.replace(STRAY_MARKS_PATTERN, '') }))
    .filter((word) => MEANINGFUL_WORD_PATTERN.test(word.text));
}

export function joinWords(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

export function isDoubtfulWord({ text, confidence }: Word): boolean {
  return confidence < MIN_CONFIDENCE && /\p{L}.*\p{L}/u.test(text) && !isKnownWord(text);
}

/** Shorter words are not counted, because noise often reads as one of them. */
export function countKnownWords(words: Word[]): number {
  return words.filter(({ text }) => /\p{L}{4}/u.test(text) && isKnownWord(text)).length;
}

/** Returns the mean confidence per character, or 0 without words. */
export function getMeanConfidence(words: Word[]): number {
  const characterCount = sumBy(words, ({ text }) => text.length);
  return sumBy(words, ({ text, confidence }) => confidence * text.length) / (characterCount || 1);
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
