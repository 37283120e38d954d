import { count, eq, sum } from 'drizzle-orm';
import { withAccountLock } from '../../database/accountLock';
import type { Database, Executor } from '../../database/connection';
import { photos } from '../../database/schema/media';
import { upsertRows } from '../../database/upsertRows';
import { ApiError } from '../../http/ApiError';
import type { MediaStore } from '../../services/media/MediaStore';
import { sanitizeJpeg } from './sanitizeJpeg';

const MAX_PHOTO_COUNT = 50_000;
const MAX_TOTAL_PHOTO_BYTES = 10 * 1024 ** 3;

export interface MediaDependencies {
  database: Database;
  mediaStore: MediaStore;
}

async function assertPhotoCapacity(transaction: Executor, userId: string): Promise<void> {
  const [usage] = await transaction
    .select({ photoCount: count(), byteCount: sum(photos.byteCount).mapWith(Number) })
    .from(photos)
    .where(eq(photos.userId, userId));
  if (usage && (usage.photoCount >= MAX_PHOTO_COUNT || usage.byteCount >= MAX_TOTAL_PHOTO_BYTES)) {
    throw new ApiError(
      'storage_limit_reached',
      `The limit is ${MAX_PHOTO_COUNT} photos or ${MAX_TOTAL_PHOTO_BYTES} bytes per account`,
    );
  }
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
    const storedJpeg = await mediaStore.findPhoto(userId, photoKey);
    if (storedJpeg === null) await assertPhotoCapacity(transaction, userId);

    const nowMs = Date.now();
    const byteCount = (storedJpeg ?? jpeg).length;
    await upsertRows(transaction, photos, [
      { userId, photoKey, byteCount, referencedAt: nowMs, checkedAt: nowMs },
    ]);
    if (storedJpeg === null) await mediaStore.writePhoto(userId, photoKey, jpeg);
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
