import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

// Enum columns take their values from the domain package, so a domain change can need a migration.
it('has a migration for every change of the schema', async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'platesift-migrations-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  await cp(join(SERVER_DIRECTORY, 'migrations'), outputDirectory, { recursive: true });

  const { stdout } = await promisify(execFile)(
    'npx',
    [
      'drizzle-kit',
      'generate',
      '--dialect=mysql',
      '--schema=./src/database/schema/*.ts',
      `--out=${relative(SERVER_DIRECTORY, outputDirectory)}`,
    ],
    { cwd: SERVER_DIRECTORY },
  );

  expect(stdout).toContain('No schema changes');
});
