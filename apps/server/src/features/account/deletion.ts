import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { withAccountLock } from '../../database/accountLock';
import { users } from '../../database/schema/accounts';
import { mediaPurges } from '../../database/schema/media';
import type { MediaDependencies } from '../media/photos';

/** A failure leaves the purge queued for `retryMediaPurges`. */
async function purgeMedia(
  { database, mediaStore }: MediaDependencies,
  userId: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  try {
    await mediaStore.deleteAllPhotos(userId);
    await database.delete(mediaPurges).where(eq(mediaPurges.userId, userId));
  } catch (error) {
    logger.error({ err: error }, 'Purging the photos of a deleted account failed');
  }
}

/**
 * Deletes the user's row and photos. Foreign keys delete all rows that the user owns, and detach
 * their tokens and product submissions, in the same transaction.
 */
export async function deleteAccount(
  dependencies: MediaDependencies,
  userId: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  await withAccountLock(dependencies.database, userId, async (transaction) => {
    await transaction.delete(users).where(eq(users.id, userId));
    await transaction.insert(mediaPurges).values({ userId });
  });
  await purgeMedia(dependencies, userId, logger);
}

export async function retryMediaPurges(
  dependencies: MediaDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  for (const { userId } of await dependencies.database.select().from(mediaPurges)) {
    await purgeMedia(dependencies, userId, logger);
  }
}
