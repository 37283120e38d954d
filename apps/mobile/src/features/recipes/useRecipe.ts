import type { RecipeFields } from '@platesift/domain/records';
import { useRecord } from '@/features/session/useRecords';
import { useStoredValue } from '@/features/session/useStoredValue';
import type { LocalRecord } from '@/stores/localRecord';
import { findSuggestionDraft, SUGGESTION_BATCH } from '@/stores/recipes/suggestions';

/** A recipe record or an unsaved suggestion. */
export type StoredRecipe = RecipeFields & Pick<LocalRecord<'recipes'>, 'id' | 'syncErrorCode'>;

export function useRecipe(recipeId: string): StoredRecipe | undefined {
  const record = useRecord('recipes', recipeId);
  const draft = findSuggestionDraft(useStoredValue(SUGGESTION_BATCH), recipeId);
  return record ?? (draft && { ...draft, id: recipeId });
}
