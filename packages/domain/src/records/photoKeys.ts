import { compact } from 'es-toolkit';
import type { CollectionName, RecordFields } from './collections';

/** Returns the keys of all photos that a record of any collection references. */
export function getPhotoKeys(fields: RecordFields<CollectionName>): string[] {
  if ('labelPhotoKeys' in fields) return fields.labelPhotoKeys;
  if ('sourcePhotoKey' in fields) return compact([fields.photoKey, fields.sourcePhotoKey]);
  if ('photoKey' in fields) return compact([fields.photoKey]);
  return [];
}
