import { compact, trim } from 'es-toolkit';
import { collapseWhitespace } from '../text';

/** Splits typed text such as "onion, garlic." into its non-empty names. */
export function splitNames(text: string): string[] {
  return compact(text.split(/[,;\n]/).map((name) => trim(collapseWhitespace(name), ['.', ' '])));
}
