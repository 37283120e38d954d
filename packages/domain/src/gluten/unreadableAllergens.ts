import { hasAnyRole, hasRole, isUnknownWord, isWord, type Section, type Token } from '../labels';

function isEntryBoundary(token: Token | undefined): boolean {
  return !isWord(token) || hasAnyRole(token, ['conjunction', 'declaration']);
}

/** True if an unknown word stands where an allergen should: "nuts, whcat and milk". */
function hasUnknownEntry(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      isUnknownWord(token) &&
      isEntryBoundary(tokens[index - 1]) &&
      isEntryBoundary(tokens[index + 1]),
  );
}

function isUnreadableAdvisory(tokens: Token[]): boolean {
  const cueIndex = tokens.findIndex((token) => hasRole(token, 'advisory'));
  // The text may stop inside the cue itself: "May cont".
  if (cueIndex < 0) return tokens.length <= 2 && tokens.slice(1).every(isUnknownWord);

  const subject = tokens.slice(cueIndex);
  const lastToken = tokens.at(-1);
  return (
    lastToken?.text === ',' ||
    hasRole(lastToken, 'conjunction') ||
    // "May contain nuts and other allergens".
    hasRole(tokens.findLast(isWord), 'declaration') ||
    !subject.some((token) => hasAnyRole(token, ['food', 'audience'])) ||
    hasUnknownEntry(subject)
  );
}

function isUnreadableDeclaration({ tokens, isLast }: Section): boolean {
  // Before other text, a lone "Allergy advice:" introduces the next statement.
  const isUnfinished = tokens.filter(isWord).length === 1 || hasRole(tokens.at(-1), 'conjunction');
  return (isLast && isUnfinished) || hasUnknownEntry(tokens);
}

/** True if an allergen statement names nothing, stops in mid-list or has an unreadable entry. */
export function hasUnreadableAllergens(section: Section): boolean {
  if (section.kind === 'advisory') return isUnreadableAdvisory(section.tokens);
  return section.kind === 'declaration' && isUnreadableDeclaration(section);
}
