import { describe, expect, it } from 'vitest';
import { backUpAccount } from '../../../test/accountBackup';
import { createChanges } from '../../../test/records';
import { getOutcome } from '../../../test/responses';
import { useTestServer } from '../../../test/testServer';

const server = useTestServer();

describe.each([0, 3])('after a restore and %i new changes', (changeCount) => {
  async function createRestoredAccount() {
    const user = await server.signIn();
    const { cursor: backupCursor } = await user.syncChanges(createChanges('entries', 2));
    const restoreAccount = await backUpAccount(server.database, user.id);
    const { cursor: lostCursor } = await user.syncChanges(createChanges('entries', 2));
    await restoreAccount();
    const newChanges = createChanges('entries', changeCount);
    await user.syncChanges(newChanges);
    return { user, backupCursor, lostCursor, newChanges };
  }

  it('refuses the cursor of a lost write', async () => {
    const { user, lostCursor } = await createRestoredAccount();

    const response = await user.post('/sync', { cursor: lostCursor, changes: [] });

    expect(getOutcome(response)).toBe('409 unknown_cursor');
  });

  it('returns the new changes to a cursor that the backup contains', async () => {
    const { user, backupCursor, newChanges } = await createRestoredAccount();

    expect((await user.syncChanges([], backupCursor)).changes).toEqual(newChanges);
  });
});
