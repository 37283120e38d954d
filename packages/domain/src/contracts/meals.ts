import { z } from 'zod';
import {
  analysisFieldsSchema,
  foodReferenceSchema,
  idSchema,
  recordVersionSchema,
} from '../records';

/** The `Idempotency-Key` header must equal the entry's `analysisRequestId`. */
export const analyzeMealRequestSchema = z.object({ entryId: idSchema });
export const analyzeMealResponseSchema = analysisFieldsSchema.extend(recordVersionSchema.shape);

export const pantryRequestSchema = z.object({ photoKey: idSchema });
export const pantryResponseSchema = z.object({ ingredients: z.array(foodReferenceSchema) });
export type PantryResponse = z.infer<typeof pantryResponseSchema>;
