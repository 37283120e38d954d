import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeMailer } from '../dev/fakeMailer';
import { LOCAL_SETTINGS } from '../dev/localSettings';
import { type AppDependencies, createApp } from '../src/app';
import { createFileMediaStore } from '../src/services/media/fileMediaStore';
import { createOcrPool } from '../src/services/ocr/ocrPool';
import { fakeFoodPhotoRecognizer } from './fakeFoodPhotoRecognizer';
import { createTestDatabase } from './testDatabase';
import { signInUser } from './testUser';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Creates the app with its own database and media directory, which `close` deletes. */
export async function createTestApp(overrides: Partial<AppDependencies> = {}) {
  const { database, url: databaseUrl, drop: dropDatabase } = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'platesift-test-media-'));
  const mailer = createFakeMailer();
  const dependencies: AppDependencies = {
    ...LOCAL_SETTINGS,
    database,
    mailer,
    mediaStore: createFileMediaStore(mediaDirectory),
    ocrPool: createOcrPool(),
    foodPhotoRecognizer: fakeFoodPhotoRecognizer,
    logOptions: { level: process.env.LOG_LEVEL ?? 'silent', stream: process.stderr },
    ...overrides,
  };
  const app = await createApp(dependencies);

  return {
    app,
    dependencies,
    database,
    databaseUrl,
    mailer,
    mediaDirectory,
    signIn: (email?: string) => signInUser(app, mailer, email),
    async close() {
      await app.close();
      await dependencies.ocrPool.close();
      await dropDatabase();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
