import { z } from 'zod';

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const numberSchema = z.string().pipe(z.coerce.number());
const permissionNamesSchema = listSchema
  .pipe(z.array(z.enum(['camera', 'microphone', 'location', 'notifications'])))
  .default([]);

/** The query parameters that configure the preview's fakes. */
export const previewParametersSchema = z.object({
  apiPort: numberSchema.optional(),
  /** An email address to sign in with before the first render. */
  account: z.email().optional(),
  denied: permissionNamesSchema,
  undetermined: permissionNamesSchema,
  /** Disconnects after the sign-in of `account`. */
  offline: z.stringbool().default(false),
  /** The clock's initial time. */
  time: z.iso.datetime({ offset: true }).optional(),
  /** Whether the camera starts or reports an error. */
  camera: z.stringbool().default(true),
  /** The text that the camera sees. */
  label: z
    .string()
    .default(
      'Ingredients: Rice flour, sugar, barley malt extract, oat fibre, honey, maltodextrin, salt.',
    ),
  /** A barcode that the camera scans by itself. */
  barcode: z.string().optional(),
  /** The result of the photo picker's camera. */
  photo: z.enum(['meal', 'fridge', 'label']).default('meal'),
  /** Whether on-device OCR returns `label` or is unavailable. */
  deviceOcr: z.stringbool().default(false),
  transcript: z.string().default('Grilled salmon, rice and broccoli'),
  location: listSchema.pipe(z.tuple([numberSchema, numberSchema])).default([51.51, -0.13]),
  map: z.stringbool().default(true),
  purchase: z
    .enum(['purchased', 'canceled', 'pending', 'failed', 'unavailable'])
    .default('purchased'),
});

export type PreviewQuery = z.input<typeof previewParametersSchema>;
