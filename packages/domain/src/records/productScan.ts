import { z } from 'zod';
import { idSchema, MAX_INGREDIENT_COUNT, timestampSchema } from './common';

export const MAX_LABEL_TEXT_LENGTH = 10_000;
export const MAX_LABEL_PHOTO_COUNT = 3;
export const MAX_PRODUCT_NAME_LENGTH = 120;
export const MAX_UNCERTAIN_RANGE_COUNT = 500;

export const verdictSchema = z.enum(['likely_free', 'may_contain', 'contains', 'unknown']);
export type Verdict = z.infer<typeof verdictSchema>;

/** The reason why a label text is not known to be the complete ingredient list. */
export const incompleteCauseSchema = z.enum([
  // Detected in the text.
  'no_ingredient_list',
  'unsupported_language',
  'misspelled_term',
  // Detected in the photo by the server's OCR.
  'no_text',
  'illegible',
  'start_missing',
  'end_missing',
  'cropped',
  'low_confidence',
  'gap',
  // The server was unreachable: the device read the photo, or nothing did.
  'device_ocr',
  'not_read',
  // The photo lacks a warning that the user's previous scan of the product had.
  'warning_missing',
  // Barcode lookups.
  'unknown_product',
  'unconfirmed_record',
  'outdated_record',
]);
export type IncompleteCause = z.infer<typeof incompleteCauseSchema>;

/** Character offsets into `ingredientsText`; `end` is exclusive. */
export const uncertainRangeSchema = z.object({
  kind: z.enum(['word', 'gap']),
  start: z.int().min(0),
  end: z.int().min(0),
});
export type UncertainRange = z.infer<typeof uncertainRangeSchema>;

/** The state of the shared product record when the barcode was scanned. */
export const productRecordSummarySchema = z.object({
  verdict: verdictSchema,
  sourceScanCount: z.int().min(0),
  hasConflict: z.boolean(),
  updatedAt: timestampSchema,
});
export type ProductRecordSummary = z.infer<typeof productRecordSummarySchema>;

export const labelTextSchema = z.string().max(MAX_LABEL_TEXT_LENGTH);

export const productScanFieldsSchema = z.object({
  barcode: z
    .string()
    .regex(/^(\d{8}|\d{13})$/)
    .nullable(),
  labelPhotoKeys: z.array(idSchema).max(MAX_LABEL_PHOTO_COUNT),
  productName: z.string().max(MAX_PRODUCT_NAME_LENGTH).nullable(),
  ingredientsText: labelTextSchema,
  source: z.enum(['ocr', 'typed', 'product_record']),
  incompleteCause: incompleteCauseSchema.nullable(),
  uncertainRanges: z.array(uncertainRangeSchema).max(MAX_UNCERTAIN_RANGE_COUNT),
  /** True when the user confirmed a gluten-free claim that is outside `ingredientsText`. */
  hasConfirmedClaim: z.boolean(),
  productRecord: productRecordSummarySchema.nullable(),
  // The assessment at the last edit. Screens assess `ingredientsText` again with current rules.
  ingredients: z.array(labelTextSchema).max(MAX_INGREDIENT_COUNT),
  flagged: z
    .array(z.object({ ingredient: labelTextSchema, reason: z.string().max(1000) }))
    .max(MAX_INGREDIENT_COUNT),
  verdict: verdictSchema,
  scannedAt: timestampSchema,
});
export type ProductScanFields = z.infer<typeof productScanFieldsSchema>;
