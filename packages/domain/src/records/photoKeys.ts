import type { RecordVersion } from './collections';

/** Every field of every collection that references photos. The server purges all other photos. */
export const PHOTO_FIELD_NAMES = ['photoKey', 'sourcePhotoKey', 'labelPhotoKeys'] as const;

type PhotoFields = Pick<RecordVersion, 'id'> & {
  [Name in (typeof PHOTO_FIELD_NAMES)[number]]?: string | string[] | null;
};

export function getPhotoKeys(record: PhotoFields): string[] {
  return PHOTO_FIELD_NAMES.flatMap((name) => record[name] ?? []);
}
