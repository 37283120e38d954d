import { readFile } from 'node:fs/promises';
import { COLLECTION_NAMES, fieldsSchemaByCollection } from '@platesift/domain/records';
import { createConnection } from 'mysql2/promise';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLocalDatabase, createRandomDatabaseName } from '../../dev/localDatabase';
import { createChange } from '../../test/records';
import { readAllTables } from '../../test/testDatabase';
import { createSecondInstance, useTestServer } from '../../test/testServer';
import { createClient, signInUser } from '../../test/testUser';
import { connectDatabase, createConnectionOptions } from './connection';
import { migrateDatabase } from './migrations';

const server = useTestServer();

/** Runs `script` in an empty database, migrates it and starts an app on it. */
async function startAppOnScript(script) {
  const { database, url, drop } = await createLocalDatabase(createRandomDatabaseName());
  onTestFinished(drop);
  const connection = await createConnection({
    ...createConnectionOptions(url),
    multipleStatements: true,
  });
  await connection.query(script).finally(() => connection.end());
  await migrateDatabase(database);
  return createSecondInstance(server, { database: connectDatabase(url) });
}

it('applies each migration once when instances start together', async () => {
  const { database, drop } = await createLocalDatabase(createRandomDatabaseName());
  onTestFinished(drop);

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  expect(await readAllTables(database)).toEqual(await readAllTables(server.database));
});

it('stores emoji in a database that was created as latin1', async () => {
  const app = await startAppOnScript('ALTER DATABASE CHARACTER SET latin1');
  const user = await signInUser(app, server.mailer);
  const entry = createChange('entries', { text: '🍝 寿司' });

  await user.syncChanges([entry]);

  expect((await user.syncChanges()).changes).toEqual([entry]);
});

it('opens a database of format version 1', async () => {
  const fixtureUrl = new URL('../../test/fixtures/database-v1.sql', import.meta.url);
  const app = await startAppOnScript(await readFile(fixtureUrl, 'utf8'));
  const user = createClient(app, 'version-1-token');
  vi.setSystemTime(Date.UTC(2027, 0, 9));

  const { changes } = await user.syncChanges();

  const records = changes.filter((change) => !change.deleted);
  expect(new Set(records.map((record) => record.collection))).toEqual(new Set(COLLECTION_NAMES));
  expect(
    records.map(({ collection, fields }) => fieldsSchemaByCollection[collection].parse(fields)),
  ).toContainEqual(expect.objectContaining({ text: 'pasta with pesto 🍝' }));
  expect(await user.readUser()).toMatchObject({ tier: 'premium', profile: { dietType: 'strict' } });
  expect((await user.get('/products/4006381333931')).json().verdict).toBe('contains');
});
