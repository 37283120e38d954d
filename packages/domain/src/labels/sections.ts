import { dropWhile } from 'es-toolkit';
import type { TextRange } from '../text';
import { type Clause, splitClauses } from './clauses';
import { findNegatedTokens } from './negation';
import { GRAIN_ROLES } from './roleGroups';
import {
  getCoveringRange,
  hasAnyRole,
  hasRole,
  isFood,
  isProse,
  isSeparator,
  isUnknownWord,
  isWord,
  type Token,
  tokenizeLabel,
} from './tokens';
import type { Role } from './vocabulary/types';
import { hasFoodHead } from './wordLookup';

export type SectionKind =
  | 'heading'
  | 'list'
  | 'declaration'
  | 'advisory'
  | 'serving'
  // The product's name, marketing, nutrition, storage and addresses.
  | 'packaging'
  // Claims, and text that was not recognized.
  | 'other';

export interface Section extends TextRange {
  kind: SectionKind;
  tokens: Token[];
  /** The terms that the section states to be absent. */
  negatedTokens: Set<Token>;
  isLast: boolean;
  /** True for text above the first heading that is not an ingredient list. */
  isTitle: boolean;
}

interface ClauseContext {
  negatedTokens: Set<Token>;
  followsHeading: boolean;
  followsList: boolean;
  /** True after an advisory, and before one that continues the same sentence. */
  isAdjacentToAdvisory: boolean;
  isInNutritionTable: boolean;
}

const DECLARED_ROLES: Role[] = [...GRAIN_ROLES, 'genericCereal', 'allergen'];
const MIN_KNOWN_WORD_SHARE = 0.4;
const MIN_NUTRITION_ROW_COUNT = 3;
/** Under a heading, a list without a full stop may run on into packet text. */
const MAX_HEADED_PROSE_RATIO = 3;
/** The number of prose words that a cue such as "best before" counts as. */
const PACKAGING_CUE_WEIGHT = 3;
/** A colon, the two parts of a decimal number, and a unit. */
const MAX_WEIGHT_TOKEN_COUNT = 4;

/** Returns the share of recognized words in `tokens`. Single letters occur in any noise. */
export function getKnownWordShare(tokens: Token[]): number {
  const words = tokens.filter((token) => isWord(token) && token.end - token.start > 1);
  const knownWords = words.filter((word) => !isUnknownWord(word) || hasFoodHead(word.text));
  return words.length === 0 ? 0 : knownWords.length / words.length;
}

function isFollowedByWeight(tokens: Token[], index: number): boolean {
  const followingTokens = tokens.slice(index + 1, index + 1 + MAX_WEIGHT_TOKEN_COUNT);
  return /^(: )?\d[\d ]*m?g\b/.test(followingTokens.map((token) => token.text).join(' '));
}

function hasOnlyNutrientAmounts(tokens: Token[]): boolean {
  const foods = tokens.filter(isFood);
  const quantityCount = tokens.filter((token) => token.kind === 'quantity').length;
  return (
    Math.min(foods.length, quantityCount) >= MIN_NUTRITION_ROW_COUNT &&
    foods.every((food) => hasRole(food, 'nutrient'))
  );
}

/** Returns the foods that suggest an ingredient list, rather than a claim or a nutrition table. */
function findListedFoods({ tokens }: Clause, context: ClauseContext): Token[] {
  const isNutritionTable = context.isInNutritionTable || hasOnlyNutrientAmounts(tokens);
  return tokens.filter((token, index) => {
    if (!isFood(token) || context.negatedTokens.has(token)) return false;
    if (!hasRole(token, 'nutrient')) return true;
    if (hasRole(tokens[index - 1], 'nutritionClaim')) return false;
    return !isNutritionTable && !isFollowedByWeight(tokens, index);
  });
}

function classifyByWords(clause: Clause, context: ClauseContext): SectionKind {
  const foodCount = findListedFoods(clause, context).length;
  const hasCue =
    clause.cue !== null || clause.tokens.some((token) => hasRole(token, 'instruction'));
  const proseWords = clause.tokens.filter((token) => isProse(token) || hasRole(token, 'serving'));
  const proseCount = proseWords.length + (hasCue ? PACKAGING_CUE_WEIGHT : 0);

  const isHeaded = context.followsHeading && clause.cue === null;
  const isList = foodCount > (isHeaded ? proseCount / MAX_HEADED_PROSE_RATIO : proseCount);
  if (isList && getKnownWordShare(clause.tokens) >= MIN_KNOWN_WORD_SHARE) return 'list';
  return !isList && proseCount > foodCount ? 'packaging' : 'other';
}

function continuesIntoAdvisory({ tokens }: Clause, next: Clause | undefined): boolean {
  return (
    next?.cue === 'advisory' &&
    isWord(tokens.at(-1)) &&
    getCoveringRange(next.tokens).start >= getCoveringRange(tokens).end
  );
}

/** True for a sentence without a cue that mentions a grain as an allergen: "Not tested for gluten". */
function isAllergenRemark(clause: Clause, context: ClauseContext): boolean {
  const { cue, tokens } = clause;
  if (cue !== null || context.followsHeading) return false;
  const foods = findListedFoods(clause, context);
  return (
    foods.some((food) => hasAnyRole(food, GRAIN_ROLES)) &&
    foods.every((food) => hasAnyRole(food, DECLARED_ROLES)) &&
    !tokens.some((token) => hasRole(token, 'inclusion') || token.kind === 'quantity') &&
    (context.isAdjacentToAdvisory ||
      tokens.some((token) => isProse(token) || hasRole(token, 'denial')))
  );
}

function classifyClause(clause: Clause, context: ClauseContext): SectionKind {
  const { cue, tokens } = clause;
  if (cue === 'heading' || cue === 'advisory') return cue;
  if (cue === 'serving' && !context.followsHeading) return cue;
  const hasTrailingCue = tokens.some((token) => hasRole(token, 'trailingAdvisory'));
  if (cue === 'declaration') {
    // "Allergy advice: wheat may be present" declares nothing.
    if (hasTrailingCue && !tokens.some(isSeparator)) return 'advisory';
    // Some labels use "Contains:" as the heading of the whole list.
    const foods = findListedFoods(clause, context);
    const allergenCount = foods.filter((food) => hasAnyRole(food, DECLARED_ROLES)).length;
    return foods.length > 2 * allergenCount + 1 && tokens.some(isSeparator) ? 'list' : cue;
  }
  const isAdvisory = hasTrailingCue || isAllergenRemark(clause, context);
  return isAdvisory && context.followsList ? 'advisory' : classifyByWords(clause, context);
}

/** True for "rice, salt", but not for the name and claims of "Salted popcorn • Vegan". */
function enumeratesFoods({ tokens, negatedTokens }: Section): boolean {
  const followingTokens = dropWhile(tokens, (token) => !isSeparator(token));
  return followingTokens.some((token) => isFood(token) && !negatedTokens.has(token));
}

/** Food words above the heading name the product, unless they are enumerated. */
function markTitles(sections: Section[]): void {
  const headingIndex = sections.findIndex((section) => section.kind === 'heading');
  // "Noodles. Sauce ingredients: …" lists only a component, so the noodles are still assessed.
  const isComponentHeading = isFood(sections[headingIndex - 1]?.tokens.at(-1));
  for (const section of sections.slice(0, Math.max(headingIndex, 0))) {
    if (section.kind === 'list' && !enumeratesFoods(section)) {
      section.kind = isComponentHeading ? 'other' : 'packaging';
    }
    section.isTitle = section.kind === 'other' || section.kind === 'packaging';
  }
}

/** Separates a label's ingredient lists from its allergen statements and other packet text. */
export function parseSections(text: string): Section[] {
  let followsList = false;
  let followsAdvisory = false;
  let isInNutritionTable = false;
  const sections = splitClauses(tokenizeLabel(text)).map((clause, index, clauses): Section => {
    const { cue, tokens } = clause;
    if (cue === 'nutrition' || cue === 'heading') isInNutritionTable = cue === 'nutrition';
    const followsHeading = clauses[index - 1]?.cue === 'heading';
    const negatedTokens = findNegatedTokens(tokens, cue === 'advisory' || cue === 'declaration');
    const isAdjacentToAdvisory =
      followsAdvisory || continuesIntoAdvisory(clause, clauses[index + 1]);
    const context = {
      negatedTokens,
      followsHeading,
      followsList,
      isAdjacentToAdvisory,
      isInNutritionTable,
    };
    const kind = classifyClause(clause, context);
    followsList ||= kind === 'list';
    followsAdvisory = kind === 'advisory';
    return {
      ...getCoveringRange(tokens),
      kind,
      tokens,
      negatedTokens,
      isLast: index === clauses.length - 1,
      isTitle: false,
    };
  });
  markTitles(sections);
  return sections;
}
