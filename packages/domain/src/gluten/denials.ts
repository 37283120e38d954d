import {
  hasAnyRole,
  hasRole,
  isUnknownWord,
  type Item,
  NEGATOR_ROLES,
  type Token,
} from '../labels';

/** Bounds the search for the "not" of "not vegan, halal or gluten-free". */
const MAX_ENUMERATION_LENGTH = 6;

const NEGATIVE_ANSWER_PATTERN = /^\s*[:?=–—-]\s*(no|non|nein|nee|false)[ \t]*([.,;\r\n]|$)/i;
const PARTIAL_PERCENTAGE_PATTERN = /^9\d([.,]\d+)?\s*%\s*gluten/i;

/** These negate a verb in French, Spanish and Italian, but only a noun in English: "no MSG". */
const NEGATIVE_PARTICLES = new Set(['no', 'non', 'ne']);
const DISJUNCTIONS = new Set(['or', 'nor', 'oder', 'noch']);

/** True if `tokens` have a `denial`, or a particle as in "non garantiamo che sia senza glutine". */
export function hasDenial(tokens: Token[]): boolean {
  const claimIndex = tokens.findLastIndex(
    (token) =>
      hasAnyRole(token, ['claim', ...NEGATOR_ROLES]) && !NEGATIVE_PARTICLES.has(token.text),
  );
  return tokens.some((token, index) => {
    if (hasRole(token, 'denial')) return true;
    if (!NEGATIVE_PARTICLES.has(token.text) || index >= claimIndex) return false;
    return index + 1 === claimIndex || isUnknownWord(tokens[index + 1]);
  });
}

/** True for the last item of "not, however, gluten-free" and "not vegan, halal or gluten-free". */
function continuesDenial(item: Item): boolean {
  const isAlternative = item.tokens.some((token) => DISJUNCTIONS.has(token.text));
  let member = item.previous;
  for (let count = 0; member && count < MAX_ENUMERATION_LENGTH; count += 1) {
    if (hasDenial(isAlternative ? member.tokens : member.tokens.slice(-1))) return true;
    member = member.previous;
  }
  return false;
}

/** True for "gluten-free (not guaranteed)", but not for "(not suitable for vegans)". */
function hasDenyingRemark({ children }: Item): boolean {
  const tokens = children[0]?.tokens ?? [];
  const hasOtherSubject = (token: Token): boolean =>
    token.kind === 'quantity' || hasAnyRole(token, ['food', 'audience']);
  return hasDenial(tokens) && !tokens.some(hasOtherSubject);
}

/** True if the words in or around `item` reverse the claim that it has. */
export function isDenied(text: string, item: Item): boolean {
  return (
    hasDenial(item.tokens) ||
    continuesDenial(item) ||
    hasDenyingRemark(item) ||
    NEGATIVE_ANSWER_PATTERN.test(text.slice(item.end))
  );
}

/** True for "99% gluten-free". */
export function startsWithPartialPercentage(text: string, item: Item): boolean {
  return PARTIAL_PERCENTAGE_PATTERN.test(text.slice(item.start, item.end));
}
