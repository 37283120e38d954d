import type { IncompleteCause } from '../records';
import { findPairedBrackets } from './clauses';
import type { Section } from './sections';
import { hasAnyRole, hasRole, isSeparator, type Token } from './tokens';

/** An ellipsis is often typed with only two full stops. */
const ELLIPSIS_PATTERN = /…|\.\s*\./;
const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{Nd}]*/u;

function getLeadingPunctuation(text: string): string {
  return LEADING_PUNCTUATION_PATTERN.exec(text)?.[0] ?? '';
}

/** True if `section` has a term such as "etc.", or has or is followed by an ellipsis. */
export function hasOmission(text: string, { tokens, start, end }: Section): boolean {
  return (
    tokens.some((token) => hasRole(token, 'omission')) ||
    ELLIPSIS_PATTERN.test(text.slice(start, end) + getLeadingPunctuation(text.slice(end)))
  );
}

/** True for "milk and", "amido di" and "seasoning (salt,". A trailing comma alone is a common typo. */
function endsInMidPhrase(tokens: Token[]): boolean {
  const lastToken = tokens.at(-1);
  if (isSeparator(lastToken) || lastToken?.kind === 'open') {
    const pairedBrackets = findPairedBrackets(tokens);
    return tokens.some((token) => token.kind === 'open' && !pairedBrackets.has(token));
  }
  // The letters of vitamins D and E are also a connector and a conjunction.
  const isVitamin =
    lastToken?.text.length === 1 && tokens.some((token) => token.text.startsWith('vit'));
  return !isVitamin && hasAnyRole(lastToken, ['conjunction', 'connector', 'preposition']);
}

/** Returns which part of an ingredient list the text itself shows to be missing, or null. */
export function findTruncationCause(text: string, sections: Section[]): IncompleteCause | null {
  if (ELLIPSIS_PATTERN.test(getLeadingPunctuation(text))) return 'start_missing';
  const isTruncated = sections
    .filter(({ kind, isTitle }) => !isTitle && ['heading', 'list', 'other'].includes(kind))
    .some(
      (section) =>
        hasOmission(text, section) || (section.isLast && endsInMidPhrase(section.tokens)),
    );
  return isTruncated ? 'end_missing' : null;
}
