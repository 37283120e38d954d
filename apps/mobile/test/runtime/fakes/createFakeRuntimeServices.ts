import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { memoize } from 'es-toolkit';
import { FakeClock } from './FakeClock';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakeStorage } from './FakeStorage';
import { FakeTokenStore } from './FakeTokenStore';

/** The services of one device. A restart is a new runtime on the same services. */
export function createFakeRuntimeServices(apiUrl: string, nodeHttpAdapter: AxiosAdapter) {
  const network = new FakeNetwork(nodeHttpAdapter);
  const reportedErrors: unknown[] = [];

  return {
    apiUrl,
    httpAdapter: network.httpAdapter,
    network,
    storage: new FakeStorage(),
    tokenStore: new FakeTokenStore(),
    openPhotoFiles: memoize<(userId: string) => FakePhotoFiles>(() => new FakePhotoFiles()),
    clock: new FakeClock(),
    createId: () => randomUUID(),
    reportedErrors,
    reportError: (error: unknown) => void reportedErrors.push(error),
  };
}

export type FakeRuntimeServices = ReturnType<typeof createFakeRuntimeServices>;
