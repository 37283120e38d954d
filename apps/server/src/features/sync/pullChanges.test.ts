import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createChange, createChanges, createEdit, createTombstone } from '../../../test/records';
import { useTestServer } from '../../../test/testServer';

const server = useTestServer();

async function pullPages(user, cursor = 0) {
  const page = await user.syncChanges([], cursor);
  return [page.changes, ...(page.hasMore ? await pullPages(user, page.cursor) : [])];
}

it('returns the changes after the cursor in the order they were written', async () => {
  const user = await server.signIn();
  const [edited, deleted, unchanged] = createChanges('entries', 3);
  const { cursor } = await user.syncChanges([edited, deleted, unchanged]);
  const laterChanges = [createTombstone(deleted), createChange('scans'), createEdit(edited, {})];
  await user.syncChanges(laterChanges);

  expect(await pullPages(user, cursor)).toEqual([laterChanges]);
});

it("returns another device's changes but not the request's own", async () => {
  const user = await server.signIn();
  const [otherChange, ownChange] = createChanges('entries', 2);
  await user.syncChanges([otherChange]);

  const { changes, cursor } = await user.syncChanges([ownChange]);

  expect(changes).toEqual([otherChange]);
  expect(await pullPages(user, cursor)).toEqual([[]]);
});

it('ends a page at 500 changes', async () => {
  const user = await server.signIn();
  const firstBatch = createChanges('entries', 300);
  const secondBatch = createChanges('shoppingItems', 300);
  await user.syncChanges(firstBatch);
  await user.syncChanges(secondBatch);

  const pages = await pullPages(user);

  expect(pages.map((page) => page.length)).toEqual([500, 100]);
  expect(pages.flat()).toEqual([...firstBatch, ...secondBatch]);
});

it('ends a page with the record that reaches 1 MiB', async () => {
  const user = await server.signIn();
  const ingredients = range(24).map(() => 'a'.repeat(10_000));
  await user.syncChanges(range(6).map(() => createChange('scans', { ingredients })));

  expect((await pullPages(user)).map((page) => page.length)).toEqual([5, 1]);
});

it('skips no change while four devices write concurrently', async () => {
  const user = await server.signIn();
  const changes = createChanges('entries', 60);
  const pulledIds = [];
  let cursor = 0;
  async function pullPage() {
    const page = await user.syncChanges([], cursor);
    pulledIds.push(...page.changes.map(({ id }) => id));
    cursor = page.cursor;
  }

  for (const start of range(0, changes.length, 4)) {
    const pushes = changes.slice(start, start + 4).map((change) => user.syncChanges([change]));
    await Promise.all([...pushes, Promise.race(pushes).then(pullPage)]);
  }
  await pullPage();

  expect(pulledIds.sort()).toEqual(changes.map(({ id }) => id).sort());
});
