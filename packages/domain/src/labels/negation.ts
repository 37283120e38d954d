import { NEGATOR_ROLES, SOURCE_ROLES } from './roleGroups';
import { hasAnyRole, hasRole, isFood, isProse, isSeparator, isWord, type Token } from './tokens';
import type { Role } from './vocabulary/types';

/** Bounds the work for each negation. Real "free from" lists are shorter. */
const MAX_SCOPE_TOKEN_COUNT = 32;
const MAX_MEMBER_WORD_COUNT = 3;

const NEGATABLE_ROLES: Role[] = [...SOURCE_ROLES, 'allergen', 'nutrient'];

function isConjunction(token: Token): boolean {
  return hasRole(token, 'conjunction');
}

function isNegatable(token: Token | undefined): boolean {
  return hasAnyRole(token, NEGATABLE_ROLES);
}

/** Splits an enumeration at its commas and conjunctions. It ends at any other punctuation. */
function splitMembers(tokens: Token[]): Token[][] {
  const members: Token[][] = [[]];
  for (const token of tokens) {
    if (isSeparator(token) || isConjunction(token)) members.push([]);
    else if (isWord(token) || token.kind === 'quantity') members.at(-1)?.push(token);
    else break;
  }
  return members.filter((member) => member.length > 0);
}

/** True for "wheat" and "de blé", but not for "wheat flour", "wheat 20%" or "made with wheat". */
function isAllergenName(member: Token[]): boolean {
  const [name, next, ...remainingTokens] = hasRole(member[0], 'connector')
    ? member.slice(1)
    : member;
  // Prose after the name is the next statement, on a packet that omits its full stops.
  return (
    isNegatable(name) && (next === undefined || (isProse(next) && !remainingTokens.some(isFood)))
  );
}

function isOtherShortName(member: Token[]): boolean {
  return (
    member.length <= MAX_MEMBER_WORD_COUNT &&
    !member.some((token) => hasAnyRole(token, SOURCE_ROLES))
  );
}

/**
 * Returns the terms negated by "free from" or "no" at `index`. An enumeration is negated only if it
 * cannot be the rest of an ingredient list, as it is in "chocolate without milk, wheat, salt".
 */
function findPrefixScope(tokens: Token[], index: number, followsFood: boolean): Token[] {
  const isListNegator = hasRole(tokens[index], 'listNegator');
  const hasLeadIn = isListNegator && [':', '-'].includes(tokens[index + 1]?.text ?? '');
  const startIndex = index + (hasLeadIn ? 2 : 1);
  const scope = tokens.slice(startIndex, startIndex + MAX_SCOPE_TOKEN_COUNT);
  const members = splitMembers(scope);

  const isSentence = !followsFood && scope.some(isConjunction);
  const isAllergenList = isListNegator && (!followsFood || !isWord(tokens[index - 1]));
  const isEnumeration =
    (isAllergenList && members.every(isAllergenName)) ||
    (isSentence &&
      members.every(
        (member) => isAllergenName(member) || (isListNegator && isOtherShortName(member)),
      ));
  if (isEnumeration) return members.flat().filter(isFood);
  // Only a food that is no gluten source may be apart from its negator: "senza derivati del latte".
  const [firstMember = []] = members;
  return isWord(scope[0]) && isOtherShortName(firstMember)
    ? firstMember.filter(isFood).slice(0, 1)
    : scope.slice(0, 1).filter(isNegatable);
}

/** Returns the "gluten" of "gluten and dairy free stock", if it starts an entry of a list. */
function findPairedGluten(tokens: Token[], suffixIndex: number): Token[] {
  const index = suffixIndex - 3;
  const isPaired =
    hasRole(tokens[index], 'gluten') &&
    hasRole(tokens[index + 1], 'conjunction') &&
    (index === 0 || isSeparator(tokens[index - 1]));
  return isPaired ? tokens.slice(index, index + 1) : [];
}

/** Returns the terms negated by "free" at `index`, as in "wheat, gluten and dairy free". */
function findSuffixScope(
  tokens: Token[],
  index: number,
  firstFoodIndex: number,
  isAllergenStatement: boolean,
): Token[] {
  const previous = tokens[index - 1];
  if (!previous || !isNegatable(previous)) return [];
  const nearestTerms = [previous, ...(isAllergenStatement ? [] : findPairedGluten(tokens, index))];
  if (index - firstFoodIndex > MAX_SCOPE_TOKEN_COUNT) return nearestTerms;

  const scope = tokens.slice(firstFoodIndex, index);
  const isEnumeration =
    !tokens.slice(index + 1, index + 1 + MAX_MEMBER_WORD_COUNT).some(isFood) &&
    scope.some(isConjunction) &&
    scope.every(
      (token) =>
        isNegatable(token) || isConjunction(token) || (!isAllergenStatement && isSeparator(token)),
    );
  return isEnumeration ? scope.filter(isFood) : nearestTerms;
}

/** True for the "gluten" of the table row "Gluten: none". */
function hasZeroValue(tokens: Token[], index: number): boolean {
  return (
    hasRole(tokens[index], 'gluten') &&
    tokens[index + 1]?.kind === 'colon' &&
    ['nil', 'none'].includes(tokens[index + 2]?.text ?? '') &&
    !isWord(tokens[index + 3])
  );
}

/** Returns the food terms that one sentence states to be absent. */
export function findNegatedTokens(tokens: Token[], isAllergenStatement: boolean): Set<Token> {
  const firstFoodIndex = tokens.findIndex(isFood);
  return new Set(
    tokens.flatMap((token, index) => {
      if (hasZeroValue(tokens, index)) return [token];
      if (hasRole(token, 'negatingSuffix')) {
        return findSuffixScope(tokens, index, firstFoodIndex, isAllergenStatement);
      }
      const isPrefix = hasAnyRole(token, NEGATOR_ROLES);
      return isPrefix ? findPrefixScope(tokens, index, firstFoodIndex < index) : [];
    }),
  );
}
