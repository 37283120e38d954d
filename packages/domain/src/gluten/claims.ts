import { takeRightWhile, takeWhile } from 'es-toolkit';
import {
  ADVISORY_ROLES,
  hasAnyRole,
  hasRole,
  isFood,
  isUnknownWord,
  type Item,
  NEGATOR_ROLES,
  type Role,
  type Section,
  type Token,
} from '../labels';
import { hasDenial, isDenied, startsWithPartialPercentage } from './denials';

/** The largest distance between a claim and its food, as in "gluten free white sliced bread". */
const MAX_CLAIM_DISTANCE = 5;
const MAX_FOOTNOTE_MARK_LENGTH = 8;

/** With one of these, a claim describes the factory, the ingredients or another product, or is uncertain. */
const RESTRICTING_ROLES: Role[] = [...ADVISORY_ROLES, 'heading', 'serving', 'claimRestriction'];

function isClaimToken(token: Token, section: Section): boolean {
  return hasRole(token, 'claim') || (hasRole(token, 'gluten') && section.negatedTokens.has(token));
}

function isWheatFreeToken(token: Token, section: Section): boolean {
  return hasRole(token, 'wheat') && section.negatedTokens.has(token);
}

function hasOtherFood(item: Item, section: Section): boolean {
  return item.tokens.some((token) => isFood(token) && !section.negatedTokens.has(token));
}

function mayNameIngredient(token: Token): boolean {
  return isUnknownWord(token) || hasAnyRole(token, ['descriptor', 'modifier']);
}

/** True for "gluten-free tamari" and, in a list, for "gluten-free mix" and "binder (gluten-free)". */
function describesIngredient(item: Item, section: Section): boolean {
  const parentTokens = item.parent?.tokens.slice(-MAX_CLAIM_DISTANCE) ?? [];
  return (
    hasOtherFood(item, section) ||
    parentTokens.some(isFood) ||
    (section.kind === 'list' && [...parentTokens, ...item.tokens].some(mayNameIngredient))
  );
}

/** True for "not gluten-free", "we cannot guarantee that it is gluten-free" and "Gluten-free: no". */
export function hasDeniedClaim(text: string, item: Item, section: Section): boolean {
  const hasClaim = item.tokens.some(
    (token) => isClaimToken(token, section) || isWheatFreeToken(token, section),
  );
  if (!hasClaim) return false;
  return (
    isDenied(text, item) ||
    (startsWithPartialPercentage(text, item) && !describesIngredient(item, section))
  );
}

/** Returns the words that describe the food at `index`, including a remark in brackets. */
function getDescription(item: Item, index: number, section: Section): Token[] {
  const isSameFood = (token: Token): boolean => !hasAnyRole(token, ['conjunction', 'preposition']);
  const precedingTokens = item.tokens.slice(Math.max(index - MAX_CLAIM_DISTANCE, 0), index);
  const followingTokens = takeWhile(
    item.tokens.slice(index + 1, index + 1 + MAX_CLAIM_DISTANCE),
    isSameFood,
  );
  // In "flour gluten-free oats", which lacks a comma, the claim belongs to the oats.
  const claimIndex = followingTokens.findIndex((token) => isClaimToken(token, section));
  const precedesOtherFood = followingTokens.slice(claimIndex + 1).some(isFood);

  const remark = item.children[0];
  const hasRemark =
    remark !== undefined &&
    index + followingTokens.length === item.tokens.length - 1 &&
    remark.tokens.length <= MAX_CLAIM_DISTANCE &&
    !hasOtherFood(remark, section);
  return [
    ...takeRightWhile(precedingTokens, isSameFood),
    ...(precedesOtherFood ? [] : followingTokens),
    ...(hasRemark ? remark.tokens : []),
  ];
}

/** Returns what the food at `index` of `item` is described as being free from. */
export function getIngredientClaim(
  item: Item,
  index: number,
  section: Section,
): 'gluten_free' | 'wheat_free' | null {
  const description = getDescription(item, index, section);
  if (hasDenial(description)) return null;
  if (description.some((token) => isClaimToken(token, section))) return 'gluten_free';
  return description.some((token) => isWheatFreeToken(token, section)) ? 'wheat_free' : null;
}

/** True for "*gluten-free", which covers only the ingredients that have the same mark. */
function isFootnote(text: string, item: Item): boolean {
  const precedingText = text.slice(Math.max(item.start - MAX_FOOTNOTE_MARK_LENGTH, 0), item.start);
  return /[*†‡°]\s*$/.test(precedingText) && text[item.end] !== '*';
}

/** True for "these sausages are gluten-free", but not for "this dish has a gluten-free sauce". */
function hasProductSubject({ tokens }: Item, claimIndex: number): boolean {
  const verb = tokens.slice(0, claimIndex).findLast((token) => !hasAnyRole(token, NEGATOR_ROLES));
  return hasRole(tokens[0], 'demonstrative') && hasRole(verb, 'copula');
}

/** True if `item` claims that the whole product is gluten-free. */
export function isProductClaim(text: string, item: Item, section: Section): boolean {
  const claimIndex = item.tokens.findIndex((token) => isClaimToken(token, section));
  if (claimIndex < 0 || hasRole(item.tokens[claimIndex - 1], 'preposition')) return false;
  const isQuestion = section.tokens.at(-1)?.text === '?';
  if (section.kind === 'serving' || isQuestion || hasDeniedClaim(text, item, section)) return false;
  // A nutrition table's "Gluten Nil" row has no punctuation to separate it from the next row.
  if (hasRole(item.tokens[claimIndex], 'nutrition')) return true;
  if (item.tokens.some((token) => hasAnyRole(token, RESTRICTING_ROLES))) return false;
  const namesProduct = section.isTitle || hasProductSubject(item, claimIndex);
  if (namesProduct && !item.parent && !isFootnote(text, item)) return true;
  return !describesIngredient(item, section) && !isFootnote(text, item);
}
