import { z } from 'zod';
import { analysisFieldsSchema } from './analysis';
import { idSchema, timestampSchema } from './common';
import { diaryEntryFieldsSchema } from './diaryEntry';
import { productScanFieldsSchema } from './productScan';
import { profileFieldsSchema } from './profile';
import { recipeFieldsSchema, shoppingItemFieldsSchema } from './recipe';
import { savedVenueFieldsSchema } from './savedVenue';

export const fieldsSchemaByCollection = {
  entries: diaryEntryFieldsSchema,
  analyses: analysisFieldsSchema,
  profiles: profileFieldsSchema,
  scans: productScanFieldsSchema,
  recipes: recipeFieldsSchema,
  shoppingItems: shoppingItemFieldsSchema,
  savedVenues: savedVenueFieldsSchema,
};

export const collectionNameSchema = z.object(fieldsSchemaByCollection).keyof();
export type CollectionName = z.infer<typeof collectionNameSchema>;
export const COLLECTION_NAMES = collectionNameSchema.options;

export const recordVersionSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  /** Random for each edit. It orders versions that have the same `updatedAt`. */
  mutationId: idSchema,
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

export type RecordFields<Name extends CollectionName> = z.infer<
  (typeof fieldsSchemaByCollection)[Name]
>;
export type SyncedRecord<Name extends CollectionName> = RecordFields<Name> & RecordVersion;

export type DiaryEntry = SyncedRecord<'entries'>;
export type Analysis = SyncedRecord<'analyses'>;
export type Profile = SyncedRecord<'profiles'>;
export type ProductScan = SyncedRecord<'scans'>;
export type Recipe = SyncedRecord<'recipes'>;
export type ShoppingItem = SyncedRecord<'shoppingItems'>;
export type SavedVenue = SyncedRecord<'savedVenues'>;

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
