import { tokenizeWords } from '../text';
import { findWordTerm } from './wordLookup';

const SEPARATOR = '–';
/** Sub-lists and decimal numbers, whose punctuation does not separate top-level ingredients. */
const INTERNAL_PUNCTUATION_PATTERN = /\([^()]*\)|\d[.,]\d/g;

function isSingleIngredient(line: string): boolean {
  return (
    !/[,;•·]|\.\s*\S/.test(line.replace(INTERNAL_PUNCTUATION_PATTERN, '')) &&
    tokenizeWords(line).some(({ text }) => findWordTerm(text)?.roles.has('food'))
  );
}

/**
 * Replaces each line break that separates ingredients with a dash, which keeps all offsets. These
 * are the breaks in text without punctuation, and between three or more one-ingredient lines.
 */
export function markSeparatingLineBreaks(text: string): string {
  if (!/[,;•·.]/.test(text)) return text.replaceAll('\n', SEPARATOR);

  const lines = text.split('\n');
  const isIngredient = lines.map(isSingleIngredient);
  const followsIngredient = (index: number): boolean =>
    Boolean(isIngredient[index] && isIngredient[index - 1]) &&
    !lines[index - 1]?.trimEnd().endsWith('.');
  return lines.reduce((markedText, line, index) => {
    const isSeparated =
      followsIngredient(index) && (followsIngredient(index - 1) || followsIngredient(index + 1));
    return markedText + (isSeparated ? SEPARATOR : '\n') + line;
  });
}
