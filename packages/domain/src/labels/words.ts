import { tokenizeWords, type WordToken } from '../text';
import { splitCompound } from './compounds';
import { getTermIndex } from './termIndex';
import { findWordTerm } from './wordLookup';

const MAX_JOINED_WORD_LENGTH = 40;
const MIN_SPACED_LETTER_COUNT = 3;

/** Numbers with an optional unit, E numbers, and vitamins such as B12. */
const QUANTITY_PATTERN = /^(\d+(g|mg|mcg|kg|ml|cl|l|oz|kj|kcal)?|e\d{3,4}[a-z]{0,3}|[bdk]\d\d?)$/;

// Underscores and asterisks are emphasis marks, which may end beside the hyphen.
const HYPHEN_PATTERN = /^[\s_*]*[-‐‑¬][\s_*]*$/;

export function isQuantity(word: string): boolean {
  return QUANTITY_PATTERN.test(word);
}

function hasOnlyKnownParts(word: string): boolean {
  const parts = splitCompound(word);
  return getTermIndex().terms.has(parts.join(' ')) || parts.every(findWordTerm);
}

/** Removes a percentage or footnote number that touches a word: "wheat12", "30sugar". */
function removeAdjacentDigits(word: WordToken): WordToken {
  const letters = /^\d*(\D{3,})\d*$/.exec(word.text)?.[1];
  if (letters === undefined || letters === word.text || isQuantity(word.text)) return word;
  return splitCompound(letters).some(findWordTerm) ? { ...word, text: letters } : word;
}

/** True if joining gives a known word or stem that spans the break: "bar-ley", "Wei-zenmehl". */
function isBrokenWord(first: string, second: string): boolean {
  if (first.length + second.length > MAX_JOINED_WORD_LENGTH) return false;
  let partEnd = 0;
  for (const part of splitCompound(first + second)) {
    partEnd += part.length;
    if (partEnd === first.length) return false;
    if (partEnd < first.length) continue;
    if (getTermIndex().terms.has(part)) return true;
    // A derived form has fewer roles than its pieces, so it never replaces a known piece.
    return !findWordTerm(first) && !findWordTerm(second) && findWordTerm(part) !== undefined;
  }
  return false;
}

function isHyphenated(text: string, first: WordToken, second: WordToken): boolean {
  const gap = text.slice(first.end, second.start);
  return HYPHEN_PATTERN.test(gap) || (text[first.end - 1] === '\u00ad' && gap.trim() === '');
}

/** Joins each run of single letters that spells a known word: "W H E A T". */
function joinSpacedLetters(text: string, words: WordToken[]): WordToken[] {
  const runs: WordToken[][] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const areLetters = word.text.length === 1 && previous?.text.length === 1;
    if (areLetters && text.slice(previous.end, word.start).trim() === '') runs.at(-1)?.push(word);
    else runs.push([word]);
  });
  return runs.flatMap((run) => {
    if (run.length < MIN_SPACED_LETTER_COUNT) return run;
    const joinedWord = run.reduce((word, { text, end }) => ({
      ...word,
      text: word.text + text,
      end,
    }));
    return splitCompound(joinedWord.text).some(findWordTerm) ? joinedWord : run;
  });
}

/** Returns the words of a label, with hyphenated line breaks and spaced letters joined. */
export function readLabelWords(text: string): WordToken[] {
  const words: WordToken[] = [];
  for (const word of joinSpacedLetters(text, tokenizeWords(text)).map(removeAdjacentDigits)) {
    const previous = words.at(-1);
    if (previous && isHyphenated(text, previous, word) && isBrokenWord(previous.text, word.text)) {
      previous.text += word.text;
      previous.end = word.end;
    } else {
      words.push(word);
    }
  }
  return words;
}

/** True if `word` has a letter and consists of label words, quantities and E numbers. */
export function isKnownWord(word: string): boolean {
  return (
    /\p{L}/u.test(word) &&
    readLabelWords(word).every(({ text }) => isQuantity(text) || hasOnlyKnownParts(text))
  );
}
