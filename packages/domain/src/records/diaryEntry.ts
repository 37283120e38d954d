import { z } from 'zod';
import {
  foodReferenceSchema,
  idSchema,
  macrosSchema,
  MAX_INGREDIENT_COUNT,
  riskAssessmentSchema,
  symptomNameSchema,
  timestampSchema,
} from './common';

export const MAX_ENTRY_TEXT_LENGTH = 2000;

export const entryTypeSchema = z.enum(['meal', 'drink', 'reaction', 'note']);
export type EntryType = z.infer<typeof entryTypeSchema>;

export const reactionSchema = z.object({
  symptom: symptomNameSchema,
  severity: z.int().min(1).max(5),
  onsetAt: timestampSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;

export const diaryEntryFieldsSchema = z.object({
  type: entryTypeSchema,
  occurredAt: timestampSchema,
  /** Minutes east of UTC at `occurredAt`. It fixes the entry's local day after travel. */
  utcOffsetMinutes: z.int().min(-900).max(900),
  text: z.string().max(MAX_ENTRY_TEXT_LENGTH),
  photoKey: idSchema.nullable(),
  voiceTranscript: z.string().max(MAX_ENTRY_TEXT_LENGTH).nullable(),
  reactions: z.array(reactionSchema).max(100),
  /** Bristol stool scale. */
  stoolType: z.int().min(1).max(7).nullable(),
  /** Edited by the user or copied from another record. Takes precedence over an analysis. */
  confirmedIngredients: z.array(foodReferenceSchema).max(MAX_INGREDIENT_COUNT).nullable(),
  /** Copied from a recipe or an earlier entry. Takes precedence over an analysis. */
  copiedMacros: macrosSchema.nullable(),
  /** Copied from a scan, whose advisories ("may contain") are not among its ingredients. */
  copiedRisk: riskAssessmentSchema.nullable(),
  recipeId: idSchema.nullable(),
  /** Changes with `text` or `photoKey`. Null when no analysis was requested for this input. */
  analysisRequestId: idSchema.nullable(),
});
export type DiaryEntryFields = z.infer<typeof diaryEntryFieldsSchema>;
