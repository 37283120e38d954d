import { COLLECTION_NAMES, getPhotoKeys, PHOTO_FIELD_NAMES } from '@platesift/domain/records';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, getTableColumns, inArray, lte } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { pick } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { withAccountLock } from '../../database/accountLock';
import type { Executor } from '../../database/connection';
import { photos } from '../../database/schema/media';
import { syncTables } from '../sync/recordStore';
import type { MediaDependencies } from './photos';

const CHECK_INTERVAL_MS = millisecondsInDay;
const UNREFERENCED_LIFETIME_MS = 7 * millisecondsInDay;

async function readReferencedKeys(executor: Executor, userId: string): Promise<string[]> {
  const records = await Promise.all(
    COLLECTION_NAMES.map((collection) => syncTables[collection]).map((table) =>
      executor
        .select({ id: table.id, ...pick(getTableColumns<MySqlTable>(table), PHOTO_FIELD_NAMES) })
        .from(table)
        .where(eq(table.userId, userId)),
    ),
  );
  return records.flat().flatMap(getPhotoKeys);
}

function purgeUserPhotos(
  { database, mediaStore }: MediaDependencies,
  userId: string,
): Promise<void> {
  return withAccountLock(database, userId, async (transaction) => {
    const nowMs = Date.now();
    const isOwned = eq(photos.userId, userId);
    const isReferenced = inArray(photos.photoKey, await readReferencedKeys(transaction, userId));
    await transaction.update(photos).set({ referencedAt: nowMs }).where(and(isOwned, isReferenced));
    await transaction.update(photos).set({ checkedAt: nowMs }).where(isOwned);

    const isExpired = and(isOwned, lte(photos.referencedAt, nowMs - UNREFERENCED_LIFETIME_MS));
    for (const { photoKey } of await transaction.select().from(photos).where(isExpired)) {
      await mediaStore.deletePhoto(userId, photoKey);
    }
    await transaction.delete(photos).where(isExpired);
  });
}

/** Deletes the photos that no record has referenced for `UNREFERENCED_LIFETIME_MS`. */
export async function purgeUnreferencedPhotos(
  dependencies: MediaDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  const owners = await dependencies.database
    .selectDistinct({ userId: photos.userId })
    .from(photos)
    .where(lte(photos.checkedAt, Date.now() - CHECK_INTERVAL_MS));
  for (const { userId } of owners) {
    await purgeUserPhotos(dependencies, userId).catch((error: unknown) =>
      logger.error({ err: error }, 'Purging the unreferenced photos of an account failed'),
    );
  }
}
