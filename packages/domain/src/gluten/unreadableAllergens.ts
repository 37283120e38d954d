import {
  hasAnyRole,
  hasOmission,
  hasRole,
  isUnknownWord,
  isWord,
  type Section,
  type Token,
} from '../labels';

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

/** Returns the index of the cue that allergens must follow, or -1 for "made in our factory". */
function findAllergenCueIndex({ tokens, negatedTokens }: Section): number {
  const cueIndex = tokens.findIndex((token) => hasRole(token, 'advisory'));
  if (cueIndex >= 0) return cueIndex;
  const listsAllergens = tokens.some(
    (token) => hasAnyRole(token, ['allergen', 'advisoryEnding']) && !negatedTokens.has(token),
  );
  return listsAllergens ? tokens.findIndex((token) => hasRole(token, 'advisoryContext')) : -1;
}

function isUnreadableAdvisory(section: Section): boolean {
  const { tokens } = section;
  const cueIndex = findAllergenCueIndex(section);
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
export function hasUnreadableAllergens(text: string, section: Section): boolean {
  if (section.kind !== 'advisory' && section.kind !== 'declaration') return false;
  if (hasOmission(text, section)) return true;
  return section.kind === 'advisory'
    ? isUnreadableAdvisory(section)
    : isUnreadableDeclaration(section);
}
