import { withAccountLock } from '../../database/accountLock';
import type { Database } from '../../database/connection';
import { photos } from '../../database/schema/media';
import { upsertRows } from '../../database/upsertRows';
import { ApiError } from '../../http/ApiError';
import type { MediaStore } from '../../services/media/MediaStore';
import { sanitizeJpeg } from './sanitizeJpeg';

export interface MediaDependencies {
  database: Database;
  mediaStore: MediaStore;
}

/** Stores `upload`, unless the user already has a photo under `photoKey`. */
export async function storePhoto(
  { database, mediaStore }: MediaDependencies,
  userId: string,
  photoKey: string,
  upload: Buffer,
): Promise<void> {
  const jpeg = await sanitizeJpeg(upload);
  // The lock keeps the write from racing a purge or the account's deletion.
  await withAccountLock(database, userId, async (transaction) => {
    const nowMs = Date.now();
    await upsertRows(transaction, photos, [
      { userId, photoKey, referencedAt: nowMs, checkedAt: nowMs },
    ]);
    if ((await mediaStore.findPhoto(userId, photoKey)) === null) {
      await mediaStore.writePhoto(userId, photoKey, jpeg);
    }
  });
}

export async function readPhoto(
  mediaStore: MediaStore,
  userId: string,
  photoKey: string,
): Promise<Buffer> {
  const jpeg = await mediaStore.findPhoto(userId, photoKey);
  if (jpeg === null) throw new ApiError('not_found', `photoKey ${photoKey} matches no photo`);
  return jpeg;
}
