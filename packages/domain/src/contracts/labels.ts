import { z } from 'zod';
import {
  idSchema,
  incompleteCauseSchema,
  labelTextSchema,
  MAX_LABEL_PHOTO_COUNT,
  MAX_PRODUCT_NAME_LENGTH,
  productRecordSummarySchema,
  productScanFieldsSchema,
} from '../records';
import { allowEmpty } from './emptyValues';

export const labelOutcomeSchema = z.enum([
  'contains',
  'may_contain',
  'unreadable',
  'likely_free',
  'no_gluten_ingredients',
]);
export type LabelOutcome = z.infer<typeof labelOutcomeSchema>;

export const readLabelRequestSchema = z.object({
  photoKeys: z.array(idSchema).min(1).max(MAX_LABEL_PHOTO_COUNT),
  barcode: allowEmpty(z.string().max(32).optional()),
});
export type ReadLabelRequest = z.infer<typeof readLabelRequestSchema>;

export const readLabelResponseSchema = productScanFieldsSchema
  .pick({
    verdict: true,
    ingredientsText: true,
    incompleteCause: true,
    uncertainRanges: true,
    ingredients: true,
    flagged: true,
  })
  .extend({ outcome: labelOutcomeSchema });
export type ReadLabelResponse = z.infer<typeof readLabelResponseSchema>;

/** The response of `GET /products/:barcode` and `PUT /products/:barcode/submission`. */
export const productResponseSchema = productRecordSummarySchema.extend({
  barcode: z.string(),
  /** Empty when no submission names the product. */
  name: z.string(),
  ingredientsText: labelTextSchema,
  incompleteCause: incompleteCauseSchema.nullable(),
});
export type ProductResponse = z.infer<typeof productResponseSchema>;

export const productSubmissionRequestSchema = z.object({
  name: allowEmpty(z.string().trim().max(MAX_PRODUCT_NAME_LENGTH).default('')),
  ingredientsText: labelTextSchema,
  hasConfirmedClaim: allowEmpty(z.boolean().default(false)),
});
export type ProductSubmissionRequest = z.infer<typeof productSubmissionRequestSchema>;
