import { hasRole, isProse, type Item, type Section } from '../labels';
import type { TextRange } from '../text';
import { classifyItem, type ItemContext } from './classifyItem';
import type { Classification, FindingKind } from './types';
import { hasUnreadableAllergens } from './unreadableAllergens';

export type LabelContext = Omit<ItemContext, 'section' | 'includesImpliedSources'>;

export interface ClassifiedRange {
  highlightRange: TextRange;
  /** The whole ingredient or statement. */
  ingredientRange: TextRange;
  classifications: Classification[];
}

/** A longer "serving suggestion" has probably run into the ingredient list. */
const MAX_SERVING_TOKEN_COUNT = 20;
const MAX_QUOTED_PARENT_LENGTH = 80;

/** The kinds that keep their meaning inside an advisory. */
const STATEMENT_KINDS: FindingKind[] = ['gluten_warning', 'misreading'];

/** In packet text, "biscuit" is an ingredient only between commas, with no prose beside it. */
function isEnumerated(item: Item, index: number, items: Item[]): boolean {
  return items.length > 2 && index > 0 && !item.tokens.some(isProse);
}

/** "Including cereals containing gluten" names gluten, except in "see ingredients in bold". */
function hasGlutenReference({ tokens }: Section): boolean {
  return (
    tokens.some((token) => hasRole(token, 'allergenReference')) &&
    !tokens.some((token) => hasRole(token, 'emphasis'))
  );
}

function convertToAdvisory({ kind, grain }: Classification): Classification {
  return { kind: STATEMENT_KINDS.includes(kind) ? kind : 'advisory', grain };
}

function convertToDeclaration({ kind, grain }: Classification): Classification {
  return { kind: kind === 'source' ? 'declaration' : kind, grain };
}

/** A lone word in brackets is quoted with its parent: "glucose syrup (wheat)". */
function getIngredientRange(item: Item): TextRange {
  const { parent } = item;
  if (item.tokens.length > 2 || !parent?.subListEnd || parent.children.length > 1) return item;
  const range = { start: parent.start, end: parent.subListEnd };
  return range.end > item.end && range.end - range.start <= MAX_QUOTED_PARENT_LENGTH ? range : item;
}

/** Returns one range for each ingredient of a section, or one for a whole allergen statement. */
export function classifySection(
  section: Section,
  items: Item[],
  context: LabelContext,
): ClassifiedRange[] {
  const { kind, tokens } = section;
  // OCR can interleave a serving suggestion with the column beside it, so its text is still read.
  const isServingSuggestion = kind === 'serving' && tokens.length <= MAX_SERVING_TOKEN_COUNT;
  if (isServingSuggestion && context.ocrLanguage === null) return [];

  const isPacketText = kind === 'packaging' || kind === 'serving';
  const itemRanges = items.map((item, index) => {
    const includesImpliedSources = !isPacketText || isEnumerated(item, index, items);
    return {
      highlightRange: item,
      ingredientRange: getIngredientRange(item),
      classifications: classifyItem(item, { ...context, section, includesImpliedSources }),
    };
  });

  const isStatement = kind === 'advisory' || kind === 'declaration';
  const named = isStatement ? itemRanges.flatMap((range) => range.classifications) : [];
  if (hasGlutenReference(section)) named.push({ kind: 'source', grain: null });
  const classifications = named.map(kind === 'advisory' ? convertToAdvisory : convertToDeclaration);
  if (hasUnreadableAllergens(section)) {
    classifications.push({ kind: 'unreadable_advisory', grain: null });
  }
  const statementRange = { highlightRange: section, ingredientRange: section, classifications };
  return isStatement ? [statementRange] : [...itemRanges, statementRange];
}
