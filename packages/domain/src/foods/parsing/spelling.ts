import { groupBy, once, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { isTransposition } from '../../text';
import { getLexicon } from './lexicon';
import type { Token } from './tokens';

const MIN_WORD_LENGTH = 4;
const MIN_TRANSPOSITION_LENGTH = 5;
const MIN_EDIT_LENGTH = 6;
const MIN_ANAGRAM_LENGTH = 8;
const PHONETIC_GROUPS = ['aeiouy', 'ckq', 'csz'];
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

function getOuterLetters(word: string): string {
  return word.charAt(0) + word.charAt(word.length - 1);
}

const getWordsByOuterLetters = once((): Partial<Record<string, string[]>> => {
  const { stems, ignoredWords } = getLexicon();
  return groupBy(uniq([...stems, ...ignoredWords.keys()]), getOuterLetters);
});

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** False when one letter replaces an unrelated one, as in the brand name "Cinnabon". */
function isPlausibleEdit(word: string, candidate: string): boolean {
  if (word.length !== candidate.length) return true;
  const index = [...word].findIndex((letter, position) => letter !== candidate[position]);
  const typedLetter = word.charAt(index);
  const candidateLetter = candidate.charAt(index);
  return (
    KEYBOARD_ROWS.includes(typedLetter + candidateLetter) ||
    KEYBOARD_ROWS.includes(candidateLetter + typedLetter) ||
    PHONETIC_GROUPS.some((group) => group.includes(typedLetter) && group.includes(candidateLetter))
  );
}

/**
 * Stricter than an edit distance, which would turn gluten foods outside the catalog into safe
 * ones: "baton" into "bacon", or "popper" into "pepper".
 */
function isMisspelling(word: string, candidate: string): boolean {
  if (Math.abs(word.length - candidate.length) > 2) return false;
  const editCount = distance(word, candidate);
  if (editCount > 2) return false;
  return (
    (editCount === 1 &&
      candidate.length >= MIN_EDIT_LENGTH &&
      word[1] === candidate[1] &&
      isPlausibleEdit(word, candidate)) ||
    (candidate.length >= MIN_TRANSPOSITION_LENGTH && isTransposition(word, candidate)) ||
    (candidate.length >= MIN_ANAGRAM_LENGTH && sortLetters(word) === sortLetters(candidate)) ||
    collapseDoubleLetters(word) === collapseDoubleLetters(candidate)
  );
}

/** Returns `token` unchanged if it is a known word or resembles none. */
export function correctSpelling(token: Token): Token {
  const { root, stems, ignoredWords } = getLexicon();
  const { text, stem } = token;
  if (stem.length < MIN_WORD_LENGTH || stems.has(stem) || ignoredWords.has(text)) return token;

  const candidates = (getWordsByOuterLetters()[getOuterLetters(stem)] ?? []).filter(
    (candidate) => candidate !== stem && isMisspelling(stem, candidate),
  );
  const glutenCandidate = candidates.find((candidate) => {
    const lexeme = root.children?.get(candidate)?.lexeme;
    return lexeme?.kind === 'food' && lexeme.food.glutenClass !== 'none';
  });
  const correction = glutenCandidate ?? candidates[0];
  return correction ? { ...token, text: correction, stem: correction } : token;
}
