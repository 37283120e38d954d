import type { RecipeFields } from '@platesift/domain/records';
import { useRecords } from '@/features/session/useRecords';
import { useStoredValue } from '@/features/session/useStoredValue';
import { type Suggestion, SUGGESTION_BATCH } from '@/stores/recipes/suggestionBatch';

interface LatestSuggestions {
  /** Omits a suggestion whose record was deleted. */
  suggestions: (Suggestion & { recipe: RecipeFields })[];
  omittedNote: string | null;
}

export function useSuggestions(): LatestSuggestions {
  const records = useRecords('recipes');
  const { suggestions, draftById, omittedNote } = useStoredValue(SUGGESTION_BATCH);

  return {
    suggestions: suggestions.flatMap((suggestion) => {
      const recipe = records.get(suggestion.recipeId) ?? draftById[suggestion.recipeId];
      return recipe ? { ...suggestion, recipe } : [];
    }),
    omittedNote,
  };
}
