import { z } from 'zod';
import { collectionNameSchema, recordVersionSchema, timestampSchema } from '../records';
import { errorResponseSchema } from './errors';

export const MAX_SYNC_BATCH_SIZE = 500;
export const MAX_SYNC_BODY_BYTES = 8 * 1024 * 1024;

/** One version of one record. `fields` is absent in a tombstone and validated by collection. */
export const syncChangeSchema = recordVersionSchema.extend({
  collection: collectionNameSchema,
  deleted: z.boolean(),
  fields: z.unknown().optional(),
});
export type SyncChange = z.infer<typeof syncChangeSchema>;

export const syncRequestSchema = z.object({
  /** The last revision that the device has stored; 0 before its first sync. */
  cursor: z.int().min(0),
  /** Items are validated one by one, so that an invalid item does not block the batch. */
  changes: z.array(z.unknown()).max(MAX_SYNC_BATCH_SIZE),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted') }),
  z.object({ status: z.literal('superseded'), current: syncChangeSchema }),
  errorResponseSchema.extend({ status: z.literal('rejected') }),
]);
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncResponseSchema = z.object({
  /** One result for each item of the request's `changes`, in the same order. */
  results: z.array(syncResultSchema),
  /** Versions after the request's cursor, by revision. May omit those this request wrote. */
  changes: z.array(syncChangeSchema),
  cursor: z.int().min(0),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
