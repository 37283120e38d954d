import { COLLECTION_NAMES } from '@platesift/domain/records';
import fixture from './fixtures/storage-v1.json';
import { TestDevice } from './TestDevice';

// Never edit the fixture: every later release must be able to open it.
const { userId } = fixture.credentials;

function listFixtureData(keyPrefix: string) {
  return Object.entries(fixture.items)
    .filter(([key]) => key.startsWith(`users/${userId}/${keyPrefix}`))
    .map(([, item]) => item.data);
}

async function openFixture() {
  const device = new TestDevice('version-1@platesift.test');
  device.network.setConnected(false);
  device.services.tokenStore.secret = JSON.stringify(fixture.credentials);
  for (const [key, item] of Object.entries(fixture.items)) {
    device.storage.items.set(key, JSON.stringify(item));
  }
  const httpAdapter = jest.spyOn(device.services, 'httpAdapter');
  await device.runtime.loadStoredData();
  return { device, httpAdapter };
}

describe('format version 1', () => {
  it.each(COLLECTION_NAMES)('opens every field of collection %s', async (name) => {
    const { device } = await openFixture();
    const shards = listFixtureData(`records/${name}/`) as Record<
      'records' | 'tombstones',
      object[]
    >[];

    const { records, tombstones } = device.recordState[name];

    expect(records.size).toBeGreaterThan(0);
    expect([...records.values()]).toMatchObject(shards.flatMap((shard) => shard.records));
    expect([...tombstones.values()]).toMatchObject(shards.flatMap((shard) => shard.tombstones));
  });

  it('opens the account', async () => {
    const { device } = await openFixture();

    expect([device.session.account.state.getState()]).toMatchObject(
      listFixtureData('values/account'),
    );
  });

  it('opens the appearance', async () => {
    const { device } = await openFixture();

    expect(device.runtime.appearance.state.getState()).toBe('dark');
  });

  it('resumes syncing from the checkpoint with the dirty tombstone and record', async () => {
    const { device, httpAdapter } = await openFixture();

    await device.runSync();

    const [request] = httpAdapter.mock.calls.find(([{ url }]) => url === '/sync')!;
    expect(JSON.parse(request.data)).toMatchObject({
      cursor: 1799398983338,
      changes: [{ deleted: true }, { fields: { text: 'Unsynced note' } }],
    });
  });
});
