import { expect, it } from 'vitest';
import { parseImportArguments } from './importArguments';

it('resolves the file from the working directory', () => {
  expect(parseImportArguments(['../a.json', '--prune'], '/srv/app').filePath).toBe('/srv/a.json');
});

it.each([
  [['extracts/helsinki.osm.pbf'], 'helsinki'],
  [['London.overpass.JSON'], 'london'],
  [['st.louis.geojson'], 'st.louis'],
  [['export.json', '--region', ' Wales '], 'wales'],
])('reads the region of %j as "%s"', (args, expected) => {
  expect(parseImportArguments(args, '/').region).toBe(expected);
});

it.each([
  [[], 'Expected 1 file, received 0'],
  [['a.json', 'b.json'], 'Expected 1 file, received 2'],
  [['a.json', '--region', ' '], '--region "" must have'],
  [['a.json', '--purge'], "Unknown option '--purge'"],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseImportArguments(args, '/')).toThrow(expectedMessage);
});
