import { z } from 'zod';

export const MAX_FOOD_NAME_LENGTH = 200;
export const MAX_INGREDIENT_COUNT = 500;
export const MAX_SYMPTOM_NAME_LENGTH = 40;

/** A UUID of any version. It is converted to lowercase, because ids are compared as strings. */
export const idSchema = z.guid('Invalid UUID').toLowerCase();

/** Milliseconds since the Unix epoch, up to the year 2200. */
export const timestampSchema = z.int().min(0).max(Date.UTC(2200, 0));

export const glutenRiskSchema = z.enum(['low', 'possible', 'high', 'unknown']);
export type GlutenRisk = z.infer<typeof glutenRiskSchema>;

export const riskAssessmentSchema = z.object({
  glutenRisk: glutenRiskSchema,
  riskReasons: z.array(z.string().max(1000)).max(MAX_INGREDIENT_COUNT),
});
export type RiskAssessment = z.infer<typeof riskAssessmentSchema>;

export const fodmapGroupSchema = z.enum([
  'fructans',
  'gos',
  'lactose',
  'fructose',
  'sorbitol',
  'mannitol',
]);
export type FodmapGroup = z.infer<typeof fodmapGroupSchema>;

export const foodReferenceSchema = z.object({
  /** Absent when the food catalog has no match for `name`. */
  foodId: z.string().max(80).optional(),
  name: z.string().min(1).max(MAX_FOOD_NAME_LENGTH),
  /** True when the user stated that this item is the gluten-free variant. */
  isGlutenFree: z.boolean().optional(),
});
export type FoodReference = z.infer<typeof foodReferenceSchema>;

export const macrosSchema = z.object({
  kcal: z.int().min(0).max(1_000_000),
  proteinG: z.number().min(0),
  carbsG: z.number().min(0),
  fatG: z.number().min(0),
});
export type Macros = z.infer<typeof macrosSchema>;

export const symptomNameSchema = z.string().min(1).max(MAX_SYMPTOM_NAME_LENGTH);
