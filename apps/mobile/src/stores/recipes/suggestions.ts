import { createRecipeFields, suggestRecipes } from '@platesift/domain/recipes';
import {
  type DietSettings,
  idSchema,
  type RecipeFields,
  recipeFieldsSchema,
} from '@platesift/domain/records';
import { z } from 'zod';
import type { Session } from '../../runtime/session';
import { PANTRY_DRAFT, PANTRY_STAPLES, SUBMITTED_PANTRY_ITEMS } from '../pantry/pantryDraft';
import type { StoredValueDefinition } from '../valueStore';
import { RECIPE_FILTERS } from './preferences';

const suggestionSchema = z.object({
  /** Saving keeps this id, so diary entries and timers still refer to the recipe. */
  recipeId: idSchema,
  /** Null after saving: the id then belongs to a record, and cannot be reused after its deletion. */
  draft: recipeFieldsSchema.nullable(),
  summary: z.string(),
  isCloseMatch: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const suggestionBatchSchema = z.object({
  suggestions: z.array(suggestionSchema),
  omittedNote: z.string().nullable(),
});
type SuggestionBatch = z.infer<typeof suggestionBatchSchema>;

/** The latest suggestions. They are not records, so they never sync. */
export const SUGGESTION_BATCH: StoredValueDefinition<SuggestionBatch> = {
  key: 'recipeSuggestions',
  schema: suggestionBatchSchema,
  defaultValue: { suggestions: [], omittedNote: null },
};

/** Replaces the stored batch with suggestions for the pantry draft, and resolves to them. */
export async function generateSuggestions(
  session: Session,
  settings: DietSettings,
): Promise<Suggestion[]> {
  const { values, clock } = session;
  const { items, photoKey } = values.getValue(PANTRY_DRAFT);
  const result = suggestRecipes({
    pantryItems: items,
    settings,
    staples: values.getValue(PANTRY_STAPLES) ?? undefined,
    filters: values.getValue(RECIPE_FILTERS),
  });
  const options = { settings, nowMs: clock.getNowMs(), sourcePhotoKey: photoKey };
  const suggestions = result.suggestions.map(({ recipe, summary, isCloseMatch }) => ({
    recipeId: session.createId(),
    draft: { ...createRecipeFields(recipe, options), saved: false },
    summary,
    isCloseMatch,
  }));
  await values.setValue(SUGGESTION_BATCH, { suggestions, omittedNote: result.omittedNote });
  await values.setValue(SUBMITTED_PANTRY_ITEMS, items);
  return suggestions;
}

export function findSuggestionDraft(
  { suggestions }: SuggestionBatch,
  recipeId: string,
): RecipeFields | undefined {
  return suggestions.find((suggestion) => suggestion.recipeId === recipeId)?.draft ?? undefined;
}

export function setSuggestionDraft(
  { values }: Session,
  recipeId: string,
  draft: RecipeFields | null,
): Promise<void> {
  const batch = values.getValue(SUGGESTION_BATCH);
  const suggestions = batch.suggestions.map((suggestion) =>
    suggestion.recipeId === recipeId ? { ...suggestion, draft } : suggestion,
  );
  return values.setValue(SUGGESTION_BATCH, { ...batch, suggestions });
}
