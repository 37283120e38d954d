import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createChange,
  createEdit,
  createTombstone,
  DEVICE_COLLECTIONS,
} from '../../../test/records';
import { readAllTables } from '../../../test/testDatabase';
import { useTestServer } from '../../../test/testServer';

const server = useTestServer();
const ACCEPTED = { status: 'accepted' };

/** Pushes each batch for a new user. Returns the last push's results and the stored versions. */
async function pushBatches(...batches) {
  const user = await server.signIn();
  let results;
  for (const batch of batches) ({ results } = await user.syncChanges(batch));
  return { results, stored: (await user.syncChanges()).changes };
}

describe('storage', () => {
  it.each(DEVICE_COLLECTIONS)('returns a record of %s unchanged', async (collection) => {
    const change = createChange(collection);

    expect(await pushBatches([change])).toEqual({ results: [ACCEPTED], stored: [change] });
  });

  it.each([
    ['emoji and non-Latin text', '🍝 寿司 щи', '🍝 寿司 щи'],
    ['SQL syntax', `'); -- ? ?? \\ "`, `'); -- ? ?? \\ "`],
    ['JSON', '{"a": [1]}', '{"a": [1]}'],
    ['NUL and trailing spaces', 'a\0b  ', 'a\0b  '],
    ['a lone surrogate', 'cut \ud83c', 'cut \ufffd'],
  ])('stores %s in text and JSON columns', async (_name, text, expectedText) => {
    const change = createChange('entries', { text, confirmedIngredients: [{ name: text }] });

    const { stored } = await pushBatches([change]);

    expect(stored[0].fields).toMatchObject({
      text: expectedText,
      confirmedIngredients: [{ name: expectedText }],
    });
  });

  it('ignores fields that are named like sync columns', async () => {
    const otherUser = await server.signIn();
    const change = createChange('entries');

    const fields = { ...change.fields, userId: otherUser.id, revision: 0 };
    const { stored } = await pushBatches([{ ...change, userId: otherUser.id, fields }]);

    expect(stored).toEqual([change]);
  });

  it('keeps no content of a deleted record', async () => {
    const change = createChange('entries', { text: 'private note' });

    await pushBatches([change], [{ ...createTombstone(change), fields: change.fields }]);

    expect(JSON.stringify(await readAllTables(server.database))).not.toContain('private note');
  });
});

describe('conflicts', () => {
  const original = createChange('entries');
  const edit = createEdit(original, { text: 'edited' });
  const tombstone = createTombstone(original);

  it.each([
    ['record', original],
    ['tombstone', tombstone],
  ])('accepts a repeated %s without a new revision', async (_name, change) => {
    const user = await server.signIn();
    const { cursor } = await user.syncChanges([change]);

    const response = await user.syncChanges([change], cursor);

    expect(response).toMatchObject({ results: [ACCEPTED], changes: [], cursor });
  });

  describe.each([
    ['a later edit', edit, original],
    [
      'the greater mutationId at equal times',
      { ...edit, mutationId: 'ffffffff-ffff-4fff-bfff-ffffffffffff' },
      edit,
    ],
    ['a tombstone older than the edit', tombstone, createEdit(edit, {}, edit.updatedAt + 1000)],
  ])('%s', (_name, winner, loser) => {
    const superseded = { status: 'superseded', current: winner };

    it('replaces the stored version', async () => {
      const outcome = await pushBatches([loser], [winner]);

      expect(outcome).toEqual({ results: [ACCEPTED], stored: [winner] });
    });

    it('is returned to the device that pushes the other version', async () => {
      const outcome = await pushBatches([winner], [loser]);

      expect(outcome).toEqual({ results: [superseded], stored: [winner] });
    });

    it('wins within one batch', async () => {
      const outcome = await pushBatches([winner, loser]);

      expect(outcome).toEqual({ results: [ACCEPTED, superseded], stored: [winner] });
    });
  });

  it('separates equal ids in different collections', async () => {
    const scan = { ...createChange('scans'), id: original.id };

    expect((await pushBatches([tombstone], [scan])).stored).toEqual([tombstone, scan]);
  });
});

describe('validation', () => {
  it.each([
    ['null', null, 'change is null'],
    ['an unknown collection', { ...createChange('entries'), collection: 'users' }, 'collection'],
    ['a malformed id', { ...createChange('entries'), id: '1' }, 'change.id'],
    ['missing fields', { ...createChange('entries'), fields: undefined }, 'fields is undefined'],
    ['too much text', createChange('entries', { text: 'a'.repeat(2001) }), 'fields.text'],
    [
      'an oversized record',
      createChange('scans', { ingredients: Array(27).fill('a'.repeat(10_000)) }),
      '262144 bytes',
    ],
    ['an analysis', { ...createChange('entries'), collection: 'analyses' }, 'Only the server'],
    ['a second profile', { ...createChange('profiles'), id: randomUUID() }, 'must have id'],
    ['a deleted profile', createTombstone(createChange('profiles')), 'cannot be deleted'],
  ])('rejects %s and stores the rest of the batch', async (_name, item, expectedText) => {
    const validChange = createChange('entries');
    const message = expect.stringContaining(expectedText);

    expect(await pushBatches([item, validChange])).toEqual({
      results: [{ status: 'rejected', code: 'invalid_record', message }, ACCEPTED],
      stored: [validChange],
    });
  });
});
