import { randomUUID } from 'node:crypto';
import { fieldsSchemaByCollection } from '@platesift/domain/records';
import { withAccountLock } from '../../src/database/accountLock';
import type { Database } from '../../src/database/connection';
import { findOrCreateUser } from '../../src/features/account/users';
import { writeChanges } from '../../src/features/sync/changeStore';
import { createDemoRecords } from './demoRecords';

export const DEMO_EMAIL = 'demo@platesift.test';

/** Writes the demo records once, so a developer's later edits survive a restart. */
export async function seedDemoAccount(database: Database, nowMs: number): Promise<void> {
  const { id: userId, profile } = await findOrCreateUser(database, DEMO_EMAIL);
  if (profile) return;

  const changes = createDemoRecords({ nowMs }).map(({ collection, id, fields }) => ({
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
