import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves one core idle. The upper bound limits memory and database connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { test: { name: 'domain', root: 'packages/domain', testTimeout: 60_000 } },
      'apps/server',
      {
        test: {
          name: 'tools',
          root: 'tools',
          exclude: ['smoke/**', '**/node_modules/**'],
          testTimeout: 120_000,
        },
      },
      { test: { name: 'smoke', root: 'tools/smoke', testTimeout: 180_000, hookTimeout: 900_000 } },
    ],
  },
});
