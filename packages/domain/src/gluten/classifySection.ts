import { groupBy } from 'es-toolkit';
import { getCoveringRange, hasRole, isProse, type Item, type Section } from '../labels';
import type { TextRange } from '../text';
import { type ClassifiedTerm, classifyItem, type ItemContext } from './classifyItem';
import type { Classification, FindingKind } from './types';
import { hasUnreadableAllergens } from './unreadableAllergens';

type LabelContext = Omit<ItemContext, 'section' | 'firstIngredientIndex'>;

export interface ClassifiedRange {
  highlightRange: TextRange;
  /** The whole ingredient or statement. */
  ingredientRange: TextRange;
  classifications: Classification[];
}

/** A longer "serving suggestion" has probably run into the ingredient list. */
const MAX_SERVING_TOKEN_COUNT = 20;
/** A longer item is a list without its commas, in which only the flagged words are highlighted. */
const MAX_INGREDIENT_TOKEN_COUNT = 14;
const MAX_QUOTED_PARENT_LENGTH = 80;

/** The kinds that keep their meaning inside an advisory. */
const STATEMENT_KINDS: FindingKind[] = ['gluten_warning', 'misreading'];

/** In packet text, "flour" is an ingredient only between commas or after a cue like "made with". */
function findFirstIngredientIndex(
  { tokens }: Item,
  isEnumerated: boolean,
  section: Section,
): number {
  if (section.kind !== 'packaging' && section.kind !== 'serving') return 0;
  if (isEnumerated && !tokens.some(isProse)) return 0;
  const cueIndex = tokens.findIndex((token) => hasRole(token, 'inclusion'));
  return cueIndex < 0 || section.isTitle || section.kind === 'serving' ? Infinity : cueIndex;
}

/** True for "not suitable for vegans or coeliacs". */
function warnsCeliacs({ tokens }: Section): boolean {
  return (
    tokens.some((token) => hasRole(token, 'celiac')) &&
    tokens.some((token) => hasRole(token, 'denial'))
  );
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

function createItemRanges(item: Item, terms: ClassifiedTerm[]): ClassifiedRange[] {
  if (terms.length === 0) return [];
  if (item.tokens.length <= MAX_INGREDIENT_TOKEN_COUNT) {
    return [
      { highlightRange: item, ingredientRange: getIngredientRange(item), classifications: terms },
    ];
  }
  // The parts of a compound word have one range.
  return Object.values(groupBy(terms, ({ range }) => range.start)).map((classifications) => {
    const range = getCoveringRange(classifications.map((term) => term.range));
    return { highlightRange: range, ingredientRange: range, classifications };
  });
}

function createStatementRange(
  text: string,
  section: Section,
  terms: Classification[],
): ClassifiedRange {
  const explicitClassifications: Classification[] = hasGlutenReference(section)
    ? [...terms, { kind: 'source', grain: null }]
    : terms;
  const classifications = explicitClassifications.map(
    section.kind === 'advisory' ? convertToAdvisory : convertToDeclaration,
  );
  if (warnsCeliacs(section)) classifications.push({ kind: 'gluten_warning', grain: null });
  if (hasUnreadableAllergens(text, section)) {
    classifications.push({ kind: 'unreadable_advisory', grain: null });
  }
  return { highlightRange: section, ingredientRange: section, classifications };
}

/** Returns one range for each flagged ingredient, or one for a whole allergen statement. */
export function classifySection(
  section: Section,
  items: Item[],
  context: LabelContext,
): ClassifiedRange[] {
  const { kind, tokens } = section;
  // OCR can interleave a serving suggestion with the column beside it, so its text is still read.
  const isServingSuggestion = kind === 'serving' && tokens.length <= MAX_SERVING_TOKEN_COUNT;
  if (isServingSuggestion && !context.isFromOcr) return [];

  function findTerms(item: Item, index: number): ClassifiedTerm[] {
    const isEnumerated = items.length > 2 && index > 0;
    const firstIngredientIndex = findFirstIngredientIndex(item, isEnumerated, section);
    return classifyItem(item, { ...context, section, firstIngredientIndex });
  }

  if (kind === 'advisory' || kind === 'declaration') {
    return [createStatementRange(context.text, section, items.flatMap(findTerms))];
  }
  const itemRanges = items.flatMap((item, index) => createItemRanges(item, findTerms(item, index)));
  return [...itemRanges, createStatementRange(context.text, section, [])];
}
