import { COLLECTION_NAMES, getPhotoKeys } from '@platesift/domain/records';
import { difference, intersection } from 'es-toolkit';
import type { PhotoStore } from '../stores/photoStore';
import type { RecordStore } from '../stores/recordStore';
import type { ValueStore } from '../stores/valueStore';

/** Returns the pending photos that a record references. A draft's photo is not uploaded. */
export function listPhotosToUpload(photos: PhotoStore, records: RecordStore): string[] {
  const { pendingKeys } = photos.state.getState();
  if (pendingKeys.length === 0) return [];

  const state = records.state.getState();
  const referencedKeys = COLLECTION_NAMES.flatMap((name) =>
    [...state[name].records.values()].flatMap(getPhotoKeys),
  );
  return intersection(pendingKeys, referencedKeys);
}

export async function uploadPendingPhotos(photos: PhotoStore, records: RecordStore): Promise<void> {
  for (const photoKey of listPhotosToUpload(photos, records)) await photos.uploadPhoto(photoKey);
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
  for (const photoKey of difference(pendingKeys, listPhotosToUpload(photos, records))) {
    if (!serializedValues.includes(photoKey)) await photos.releasePhoto(photoKey);
  }
}
