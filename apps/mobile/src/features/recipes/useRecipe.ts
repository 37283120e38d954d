import type { RecipeFields } from '@platesift/domain/records';
import { useRecord } from '@/features/session/useRecords';
import { useStoredValue } from '@/features/session/useStoredValue';
import type { LocalRecord } from '@/stores/localRecord';
import { SUGGESTION_BATCH } from '@/stores/recipes/suggestionBatch';

/** A recipe record or an unsaved suggestion. */
export type StoredRecipe = RecipeFields & Pick<LocalRecord<'recipes'>, 'id' | 'syncErrorCode'>;

export function useRecipe(recipeId: string): StoredRecipe | undefined {
  const record = useRecord('recipes', recipeId);
  const draft = useStoredValue(SUGGESTION_BATCH).draftById[recipeId];
  return record ?? (draft && { ...draft, id: recipeId });
}
