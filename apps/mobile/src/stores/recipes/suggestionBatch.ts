import { idSchema, type RecipeFields, recipeFieldsSchema } from '@platesift/domain/records';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import type { Session } from '../../runtime/session';
import type { StoredValueDefinition } from '../valueStore';

const suggestionSchema = z.object({
  /** The id of a record or of a draft. Saving a draft keeps its id. */
  recipeId: idSchema,
  summary: z.string(),
  isCloseMatch: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const suggestionBatchSchema = z.object({
  suggestions: z.array(suggestionSchema),
  /** The suggested recipes that are not records. */
  draftById: z.record(idSchema, recipeFieldsSchema),
  omittedNote: z.string().nullable(),
});

/** The latest suggestions, which never sync. */
export const SUGGESTION_BATCH: StoredValueDefinition<z.infer<typeof suggestionBatchSchema>> = {
  key: 'recipeSuggestions',
  schema: suggestionBatchSchema,
  defaultValue: { suggestions: [], draftById: {}, omittedNote: null },
};

export function setSuggestionDraft(
  { values }: Session,
  recipeId: string,
  draft: RecipeFields,
): Promise<void> {
  const batch = values.getValue(SUGGESTION_BATCH);
  const draftById = { ...batch.draftById, [recipeId]: draft };
  return values.setValue(SUGGESTION_BATCH, { ...batch, draftById });
}

export function deleteSuggestionDraft({ values }: Session, recipeId: string): Promise<void> {
  const batch = values.getValue(SUGGESTION_BATCH);
  const draftById = omit(batch.draftById, [recipeId]);
  return values.setValue(SUGGESTION_BATCH, { ...batch, draftById });
}
