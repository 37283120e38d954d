import { randomUUID } from 'node:crypto';
import { nearbyVenuesQuerySchema } from '@platesift/domain/contracts/venues';
import { fieldsSchemaByCollection } from '@platesift/domain/records';
import { withAccountLock } from '../../src/database/accountLock';
import type { Database } from '../../src/database/connection';
import { findOrCreateUser } from '../../src/features/account/users';
import { writeChanges } from '../../src/features/sync/changeStore';
import { findNearbyVenues } from '../../src/features/venues/nearbyVenues';
import { createDemoRecords } from './demoRecords';

export const DEMO_EMAIL = 'demo@platesift.test';
/** The center of the sample venues in London. */
const VENUE_QUERY = nearbyVenuesQuerySchema.parse({ lat: '51.5122', lon: '-0.1281' });

/** Writes the demo records once, so a developer's later edits survive a restart. */
export async function seedDemoAccount(database: Database, nowMs: number): Promise<void> {
  const { id: userId, profile } = await findOrCreateUser(database, DEMO_EMAIL);
  if (profile) return;

  const { venues } = await findNearbyVenues(database, VENUE_QUERY);
  const changes = createDemoRecords({ nowMs, venues }).map(({ collection, id, fields }) => ({
    collection,
    id,
    updatedAt: nowMs,
    mutationId: randomUUID(),
    deleted: false,
    fields: fieldsSchemaByCollection[collection].parse(fields),
  }));
  await withAccountLock(database, userId, (transaction, user) =>
    writeChanges(transaction, user, changes),
  );
}
