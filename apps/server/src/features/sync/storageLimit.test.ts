import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createChange, createEdit, createTombstone } from '../../../test/records';
import { useTestServer } from '../../../test/testServer';
import { users } from '../../database/schema/accounts';
import { MAX_STORED_BYTES } from './storageLimit';

const server = useTestServer();

/** `entry` is the record that takes the account to its limit. */
async function createFullAccount() {
  const user = await server.signIn();
  await server.database
    .update(users)
    .set({ storedByteCount: MAX_STORED_BYTES - 2000 })
    .where(eq(users.id, user.id));
  const entry = createChange('entries', { text: 'a'.repeat(2000) });
  await user.syncChanges([entry]);
  return { user, entry };
}

it.each([
  ['a new record', () => createChange('entries')],
  ['an edit', (entry) => createEdit(entry, { stoolType: 4 })],
  ['the tombstone of an unknown record', () => createTombstone(createChange('entries'))],
])('rejects %s and keeps the stored records', async (_name, createItem) => {
  const { user, entry } = await createFullAccount();

  const { results } = await user.syncChanges([createItem(entry)]);

  expect(results).toMatchObject([{ status: 'rejected', code: 'storage_limit_reached' }]);
  expect((await user.syncChanges()).changes).toEqual([entry]);
});

it('acknowledges a repeat of a stored version', async () => {
  const { user, entry } = await createFullAccount();

  expect((await user.syncChanges([entry])).results).toEqual([{ status: 'accepted' }]);
});

it('accepts a new record after a deletion', async () => {
  const { user, entry } = await createFullAccount();
  await user.syncChanges([createTombstone(entry)]);

  const { results } = await user.syncChanges([createChange('entries')]);

  expect(results).toEqual([{ status: 'accepted' }]);
});
