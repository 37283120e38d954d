// The development server. `--temporary` gives scripts a database that is dropped on exit.
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { type AppDependencies, createApp } from '../src/app';
import { createFileMediaStore } from '../src/services/media/fileMediaStore';
import { startRecognition } from '../src/services/recognition';
import { closeOnSignal } from '../src/shutdown';
import { registerControlRoutes } from '../test/controlRoutes';
import { DEMO_EMAIL, seedDemoAccount } from './demo/seedDemoAccount';
import { createFakeMailer, registerLastCodeRoute } from './fakeMailer';
import { createRandomDatabaseName, DATABASE_SERVER_URL, openLocalDatabase } from './localDatabase';
import { LOCAL_SETTINGS } from './localSettings';
import { seedSampleVenues } from './sampleVenues';

const NEW_USER_EMAIL = 'new@platesift.test';
/** Only the browser preview may call the API: any other page could read sign-in codes from it. */
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  methods: ['GET', 'POST', 'PUT', 'DELETE'],
  exposedHeaders: ['retry-after'],
};

function getDatabaseName(isTemporary: boolean): string {
  if (isTemporary) return createRandomDatabaseName();
  const nameInUrl = new URL(DATABASE_SERVER_URL).pathname.slice(1);
  return process.env.DATABASE_NAME || nameInUrl || 'platesift_dev';
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { temporary: { type: 'boolean', default: false } } });
  const { HOST: host = '0.0.0.0', PORT: port = '3000' } = process.env;
  const databaseName = getDatabaseName(values.temporary);
  const mediaDirectory = join(tmpdir(), `${databaseName}-media`);

  const { database, drop: dropDatabase } = await openLocalDatabase(databaseName);
  await seedSampleVenues(database, Date.now());
  await seedDemoAccount(database, Date.now());

  const mailer = createFakeMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const recognition = await startRecognition(null);
  const dependencies: AppDependencies = {
    ...LOCAL_SETTINGS,
    ...recognition.services,
    database,
    mailer,
    mediaStore: createFileMediaStore(mediaDirectory),
    logOptions: { level: 'warn' },
  };
  const app = await createApp(dependencies, (root) => root.register(cors, PREVIEW_CORS_OPTIONS));
  registerLastCodeRoute(app, mailer);
  if (values.temporary) registerControlRoutes(app, database);

  closeOnSignal(app, async () => {
    await recognition.close();
    if (!values.temporary) return database.$client.end();
    await rm(mediaDirectory, { recursive: true, force: true });
    await dropDatabase();
  });
  console.log(`API listening at ${await app.listen({ host, port: Number(port) })}`);
  console.log(`Sign in as ${DEMO_EMAIL} (with history) or ${NEW_USER_EMAIL}. Codes appear here.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
