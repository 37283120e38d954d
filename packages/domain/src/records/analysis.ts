import { z } from 'zod';
import {
  foodReferenceSchema,
  idSchema,
  macrosSchema,
  MAX_INGREDIENT_COUNT,
  riskAssessmentSchema,
  timestampSchema,
} from './common';

/** Only the server writes an analysis. Its record id is the id of its diary entry. */
export const analysisFieldsSchema = z.object({
  analysisRequestId: idSchema,
  /** An unrecognized food is an item without `foodId`. */
  ingredients: z.array(foodReferenceSchema).max(MAX_INGREDIENT_COUNT),
  /** Recognized in the photo. They count only after the user confirms them. */
  suggestedIngredients: z.array(foodReferenceSchema).max(MAX_INGREDIENT_COUNT),
  ...riskAssessmentSchema.shape,
  kcal: macrosSchema.shape.kcal.nullable(),
  proteinG: macrosSchema.shape.proteinG.nullable(),
  carbsG: macrosSchema.shape.carbsG.nullable(),
  fatG: macrosSchema.shape.fatG.nullable(),
  model: z.string().max(200),
  createdAt: timestampSchema,
});
export type AnalysisFields = z.infer<typeof analysisFieldsSchema>;

export type AnalysisState = 'none' | 'pending' | 'done' | 'failed';

/** The macro fields of an analysis without an estimate. */
export const UNKNOWN_MACROS = { kcal: null, proteinG: null, carbsG: null, fatG: null };
