import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const sourceDirectory = join(import.meta.dirname, 'src');
const outputDirectory = join(import.meta.dirname, 'dist');

const sourcePaths = await readdir(sourceDirectory, { recursive: true });
const workerPaths = sourcePaths.filter((path) => path.endsWith('.worker.ts'));
const entryPaths = ['main.ts', 'cli/importVenues.ts', ...workerPaths];

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: entryPaths.map((path) => join(sourceDirectory, path)),
  outdir: outputDirectory,
  // The output is flat, because a module looks for its worker in its own directory.
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  packages: 'external',
  // The domain package is TypeScript source, so it is the one package that is bundled.
  alias: { '@platesift/domain': join(import.meta.dirname, '../../packages/domain/src') },
  logLevel: 'info',
});
