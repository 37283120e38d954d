import { z } from 'zod';
import {
  fodmapGroupSchema,
  foodReferenceSchema,
  symptomNameSchema,
  timestampSchema,
} from './common';

/** Each account has one profile, so all devices write the same record id. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000000';
export const MAX_EXCLUDED_INGREDIENT_COUNT = 200;
export const MAX_TRACKED_SYMPTOM_COUNT = 50;

export const dietTypeSchema = z.enum(['strict', 'reducing', 'none']);
export type DietType = z.infer<typeof dietTypeSchema>;

export const celiacStatusSchema = z.enum(['diagnosed', 'tested_negative', 'not_tested']);
export type CeliacStatus = z.infer<typeof celiacStatusSchema>;

export const ibsPatternSchema = z.enum(['constipation', 'diarrhea', 'mixed', 'unknown']);
export type IbsPattern = z.infer<typeof ibsPatternSchema>;

export const dietSettingsSchema = z.object({
  dietType: dietTypeSchema,
  celiacStatus: celiacStatusSchema.nullable(),
  eatsGlutenFreeOats: z.boolean(),
  hasIbs: z.boolean(),
  ibsPattern: ibsPatternSchema.nullable(),
  /** Applies only when `hasIbs` is true. */
  fodmapGroups: z.array(fodmapGroupSchema).max(fodmapGroupSchema.options.length),
  excludedIngredients: z.array(foodReferenceSchema).max(MAX_EXCLUDED_INGREDIENT_COUNT),
});
export type DietSettings = z.infer<typeof dietSettingsSchema>;

export const DEFAULT_DIET_SETTINGS: DietSettings = {
  dietType: 'strict',
  celiacStatus: null,
  eatsGlutenFreeOats: false,
  hasIbs: false,
  ibsPattern: null,
  fodmapGroups: [],
  excludedIngredients: [],
};

export const profileFieldsSchema = dietSettingsSchema.extend({
  trackedSymptoms: z.array(symptomNameSchema).max(MAX_TRACKED_SYMPTOM_COUNT),
  hideCalories: z.boolean(),
  autoAnalyzeMeals: z.boolean(),
  disclaimerAcceptedAt: timestampSchema,
  healthDataConsentAt: timestampSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
