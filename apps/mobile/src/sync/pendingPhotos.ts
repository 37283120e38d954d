import { COLLECTION_NAMES, type CollectionName, getPhotoKeys } from '@platesift/domain/records';
import { difference, intersection } from 'es-toolkit';
import type { LocalRecord } from '../stores/localRecord';
import type { PhotoStore } from '../stores/photoStore';
import type { RecordStore } from '../stores/recordStore';
import type { ValueStore } from '../stores/valueStore';

/** Returns the pending photos that a record references. A draft's photo is not among them. */
export function listReferencedPhotos(
  photos: PhotoStore,
  records: RecordStore,
  isIncluded: (record: LocalRecord<CollectionName>) => boolean = () => true,
): string[] {
  const { pendingKeys } = photos.state.getState();
  if (pendingKeys.length === 0) return [];

  const state = records.state.getState();
  const referencedKeys = COLLECTION_NAMES.flatMap((name) =>
    [...state[name].records.values()].filter(isIncluded).flatMap(getPhotoKeys),
  );
  return intersection(pendingKeys, referencedKeys);
}

/** Skips the photos of dirty records: the server purges a photo whose record it does not hold. */
export async function uploadPendingPhotos(photos: PhotoStore, records: RecordStore): Promise<void> {
  const photoKeys = listReferencedPhotos(photos, records, (record) => !record.dirty);
  for (const photoKey of photoKeys) await photos.uploadPhoto(photoKey);
}

/**
 * Releases the pending photos that no record or stored draft references. It is safe only at
 * launch, when no screen holds a `photoKey` in memory.
 */
export async function releaseUnreferencedPhotos(
  photos: PhotoStore,
  records: RecordStore,
  values: ValueStore,
): Promise<void> {
  const { pendingKeys } = photos.state.getState();
  const serializedValues = JSON.stringify(values.state.getState());
  for (const photoKey of difference(pendingKeys, listReferencedPhotos(photos, records))) {
    if (!serializedValues.includes(photoKey)) await photos.releasePhoto(photoKey);
  }
}
