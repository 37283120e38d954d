import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_REGION_LENGTH } from '../database/schema/venues';
import type { ImportOptions } from '../features/venues/import/venueImport';

const USAGE = 'Usage: npm run import-venues -- <file> [--region <name>] [--prune]';
const FILE_EXTENSIONS = /(\.(osm|overpass|pbf|geojson|json))+$/i;

/** A relative file path is resolved from `workingDirectory`. */
export function parseImportArguments(args: string[], workingDirectory: string): ImportOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { region: { type: 'string' }, prune: { type: 'boolean', default: false } },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 file, received ${positionals.length}\n${USAGE}`);
  }

  const defaultRegion = basename(path).replace(FILE_EXTENSIONS, '');
  const region = (values.region ?? defaultRegion).trim().toLowerCase();
  if (region === '' || region.length > MAX_REGION_LENGTH) {
    throw new Error(`--region "${region}" must have 1 to ${MAX_REGION_LENGTH} characters`);
  }
  return { filePath: resolve(workingDirectory, path), region, shouldPrune: values.prune };
}
