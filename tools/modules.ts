import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

/** Returns the base names of the TypeScript modules in `directoryUrl`, without tests. */
export async function listModuleNames(directoryUrl: URL): Promise<string[]> {
  const fileNames = await readdir(directoryUrl);
  return fileNames
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => basename(fileName, '.ts'));
}
