import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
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
