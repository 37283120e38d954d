import { compact, sortBy } from 'es-toolkit';
import { formatList } from '../../text';
import { getCompiledTemplates } from '../catalog/compileCatalog';
import { getTotalMinutes, renderRecipe, type SelectedOption } from '../catalog/renderRecipe';
import type { RecipeContent } from '../content';
import { matchesTimeFilter } from '../filters';
import { fillSlots } from './fillSlots';
import { createInventory, type InventoryInput } from './inventory';
import { getDefaultStaples } from './pantryItems';
import { type Candidate, isCloseMatch, rankCandidates } from './ranking';

export type SuggestionRequest = Pick<InventoryInput, 'pantryItems' | 'settings'> &
  Partial<InventoryInput>;

export interface RecipeSuggestion {
  recipe: RecipeContent;
  /** The ingredients that come from the pantry items. Staples are not among them. */
  usedNames: string[];
  missingNames: string[];
  /** Indexes into `recipe.ingredients`. */
  stapleIndexes: number[];
  isCloseMatch: boolean;
  summary: string;
}

interface SuggestionResult {
  /** Different dishes, best first. */
  suggestions: RecipeSuggestion[];
  /** Names the pantry items that were left out because of gluten. */
  omittedNote: string | null;
}

const MAX_SUGGESTION_COUNT = 20;

function formatSummary(usedNames: string[], missingNames: string[]): string {
  return compact([
    usedNames.length > 0 && `Uses ${usedNames.length} of your ingredients.`,
    missingNames.length > 0 ? `To buy: ${formatList(missingNames)}.` : 'Nothing to buy.',
  ]).join(' ');
}

function toSuggestion(candidate: Candidate): RecipeSuggestion {
  const filledSlots = sortBy(candidate.filledSlots, [
    ({ selections }) => Number(selections[0]?.source === 'staple'),
  ]);
  const recipe = renderRecipe(candidate.template, filledSlots);
  const sources = filledSlots.flatMap(({ selections }) => selections.map(({ source }) => source));
  const getNames = (source: SelectedOption['source']): string[] =>
    recipe.ingredients.filter((_, index) => sources[index] === source).map(({ name }) => name);

  const usedNames = getNames('pantry');
  const missingNames = getNames('missing');
  return {
    recipe,
    usedNames,
    missingNames,
    stapleIndexes: sources.flatMap((source, index) => (source === 'staple' ? index : [])),
    isCloseMatch: isCloseMatch(candidate),
    summary: formatSummary(usedNames, missingNames),
  };
}

/** Adapts each catalog recipe to the user's foods and diet, and returns the best. */
export function suggestRecipes({
  pantryItems,
  settings,
  staples = getDefaultStaples(),
  filters = [],
}: SuggestionRequest): SuggestionResult {
  const inventory = createInventory({ pantryItems, settings, staples, filters });
  const candidates = getCompiledTemplates().flatMap(({ template, section, slots }) => {
    const filledSlots = fillSlots(slots, inventory, settings);
    if (!filledSlots || !matchesTimeFilter(getTotalMinutes(template, filledSlots), filters))
      return [];
    return { template, section, filledSlots };
  });

  const { omittedNames } = inventory;
  return {
    suggestions: rankCandidates(candidates, settings)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(toSuggestion),
    omittedNote:
      omittedNames.length > 0 ? `Left out because of gluten: ${formatList(omittedNames)}.` : null,
  };
}
