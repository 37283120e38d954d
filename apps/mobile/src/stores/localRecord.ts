import { errorCodeSchema } from '@platesift/domain/contracts/errors';
import {
  type CollectionName,
  fieldsSchemaByCollection,
  type RecordFields,
  recordVersionSchema,
} from '@platesift/domain/records';
import { z } from 'zod';

/** The progress of an analysis that this device requested for a diary entry. */
const analysisJobSchema = z.object({
  /** The job is obsolete when this differs from the entry's `analysisRequestId`. */
  requestId: z.string(),
  state: z.enum(['pending', 'failed', 'quota_exceeded']),
  failureCount: z.int(),
});
export type AnalysisJob = z.infer<typeof analysisJobSchema>;

export const localVersionSchema = recordVersionSchema.extend({
  /** True until the server acknowledges this version. */
  dirty: z.boolean(),
});
export type LocalVersion = z.infer<typeof localVersionSchema>;

const metadataSchema = localVersionSchema.extend({
  /** Present when the server rejected this version. */
  syncErrorCode: errorCodeSchema.optional(),
  analysisJob: analysisJobSchema.optional(),
});

/** A record with its version and the fields that never leave the device. */
export type LocalRecord<Name extends CollectionName> = RecordFields<Name> &
  z.infer<typeof metadataSchema>;

export const localRecordSchemaByCollection: {
  [Name in CollectionName]: z.ZodType<LocalRecord<Name>>;
} = {
  entries: fieldsSchemaByCollection.entries.extend(metadataSchema.shape),
  analyses: fieldsSchemaByCollection.analyses.extend(metadataSchema.shape),
  profiles: fieldsSchemaByCollection.profiles.extend(metadataSchema.shape),
  scans: fieldsSchemaByCollection.scans.extend(metadataSchema.shape),
  recipes: fieldsSchemaByCollection.recipes.extend(metadataSchema.shape),
  shoppingItems: fieldsSchemaByCollection.shoppingItems.extend(metadataSchema.shape),
  savedVenues: fieldsSchemaByCollection.savedVenues.extend(metadataSchema.shape),
};
