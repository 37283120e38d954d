import {
  GRAIN_ROLES,
  hasAnyRole,
  hasRole,
  IMPLIED_SOURCE_ROLES,
  isHomograph,
  type Item,
  type Language,
  type Section,
  type Token,
} from '../labels';
import type { TextRange } from '../text';
import { getIngredientClaim, hasDeniedClaim } from './claims';
import { isProcessedDerivative, isWheatStarch } from './derivatives';
import { classifyImpliedSource } from './impliedSources';
import { classifyMisreading } from './misspellings';
import { type Classification, GRAINS } from './types';

export interface ItemContext {
  text: string;
  section: Section;
  hasProductClaim: boolean;
  eatsGlutenFreeOats: boolean;
  /** Before this token, "pasta" or "biscuit" is the product's name or marketing. */
  firstIngredientIndex: number;
  language: Language;
  isFromOcr: boolean;
}

export interface ClassifiedTerm extends Classification {
  range: TextRange;
}

const GLUTEN_WARNING: Classification = { kind: 'gluten_warning', grain: null };

function classifyGrain(item: Item, index: number, context: ItemContext): Classification | null {
  const grain = GRAINS.find((candidate) => hasRole(item.tokens[index], candidate)) ?? null;
  const hasClaim = (): boolean =>
    getIngredientClaim(item, index, context.section) === 'gluten_free';
  if (grain === 'oats') {
    const isAccepted = context.eatsGlutenFreeOats && (context.hasProductClaim || hasClaim());
    return isAccepted ? null : { kind: 'oats', grain };
  }
  const isDerivative = isProcessedDerivative(item) || (isWheatStarch(item, index) && hasClaim());
  return { kind: isDerivative ? 'processed_derivative' : 'source', grain };
}

function classifyFood(item: Item, index: number, context: ItemContext): Classification | null {
  const claim = getIngredientClaim(item, index, context.section);
  const classification = claim === 'gluten_free' ? null : classifyImpliedSource(item, index);
  if (!classification) return null;
  const isWheatRuledOut = claim === 'wheat_free' && classification.grain === 'wheat';
  if (classification.kind === 'implied_source' && !isWheatRuledOut) return classification;
  return context.hasProductClaim ? null : { kind: 'unspecified_source', grain: null };
}

function classifyToken(
  token: Token,
  index: number,
  item: Item,
  context: ItemContext,
): Classification | null {
  if (context.section.negatedTokens.has(token) || isHomograph(token, context.language)) return null;
  if (context.section.kind !== 'list' && hasRole(item.tokens[index + 1], 'addressSuffix'))
    return null;
  if (hasRole(token, 'glutenWarning')) return GLUTEN_WARNING;
  if (hasAnyRole(token, GRAIN_ROLES)) return classifyGrain(item, index, context);
  if (index < context.firstIngredientIndex) return null;
  if (hasAnyRole(token, IMPLIED_SOURCE_ROLES)) return classifyFood(item, index, context);
  if (!context.isFromOcr) return null;
  return classifyMisreading(token, item.tokens[index + 1], context.language);
}

/** Returns every gluten finding in one item, as if the item were an ingredient. */
export function classifyItem(item: Item, context: ItemContext): ClassifiedTerm[] {
  const terms = item.tokens.flatMap((token, index): ClassifiedTerm[] => {
    const classification = classifyToken(token, index, item, context);
    return classification ? [{ ...classification, range: token }] : [];
  });
  if (hasDeniedClaim(context.text, item, context.section))
    terms.push({ ...GLUTEN_WARNING, range: item });
  return terms;
}
