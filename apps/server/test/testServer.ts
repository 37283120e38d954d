import { afterEach, beforeAll, onTestFinished, vi } from 'vitest';
import { type AppDependencies, createApp } from '../src/app';
import { connectDatabase } from '../src/database/connection';
import { createTestApp, type TestApp } from './testApp';

type Overrides = Partial<AppDependencies>;

/** Gives the tests of one file an app. The returned object is filled in before the first test. */
export function useTestServer(overrides: Overrides | (() => Overrides | Promise<Overrides>) = {}) {
  const server = {} as TestApp;
  beforeAll(async () => {
    const dependencies = typeof overrides === 'function' ? await overrides() : overrides;
    Object.assign(server, await createTestApp(dependencies));
    return server.close;
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
  return server;
}

/** Creates another instance on the database and media directory of `server`, for one test. */
export async function createSecondInstance(server: TestApp, overrides: Overrides = {}) {
  const database = overrides.database ?? connectDatabase(server.databaseUrl);
  const app = await createApp({ ...server.dependencies, ...overrides, database });
  onTestFinished(async () => {
    await app.close();
    await database.$client.end();
  });
  return app;
}

/** Moves `Date.now()` forwards until the end of the test. Timers are not affected. */
export function advanceClock(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
}
