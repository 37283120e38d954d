import { deburr } from 'es-toolkit';

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the form in which names are compared and searched: lowercase, without diacritics. */
export function normalizeText(text: string): string {
  return collapseWhitespace(deburr(text).toLowerCase());
}
