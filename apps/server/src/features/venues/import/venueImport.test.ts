import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { encodeOverpassJson, encodePbf } from '../../../../test/osmFiles';
import { createTestDatabase } from '../../../../test/testDatabase';
import { venues } from '../../../database/schema/venues';
import type { OsmElement } from './osmElement';
import { type ImportOptions, importVenues } from './venueImport';

const TAGS = { amenity: 'cafe', name: 'Café 🌾' };
const CENTER = { lat: 51, lon: 3 };
const CORNERS = [
  { lat: 50, lon: 2 },
  { lat: 52, lon: 2 },
  { lat: 52, lon: 4 },
];

const { database, drop } = await createTestDatabase();
const directory = await mkdtemp(join(tmpdir(), 'platesift-test-venues-'));

beforeEach(() => database.delete(venues).execute());
afterAll(() => Promise.all([drop(), rm(directory, { recursive: true })]));

async function importContent(content: string | Buffer, options: Partial<ImportOptions> = {}) {
  const filePath = join(directory, 'extract');
  await writeFile(filePath, content);
  return importVenues(database, { filePath, region: 'north', shouldPrune: false, ...options });
}

function readRows() {
  return database.select().from(venues).orderBy(venues.providerId);
}

function createNode(id: number): OsmElement {
  return { type: 'node', id, ...CENTER, tags: TAGS };
}

function encodeNodes(...ids: number[]) {
  return encodeOverpassJson(ids.map(createNode));
}

function encodeGeoJson(feature: object) {
  const geometry = {
    type: 'MultiPolygon',
    coordinates: [[CORNERS.map(({ lat, lon }) => [lon, lat])]],
  };
  return JSON.stringify({
    features: [{ type: 'Feature', properties: TAGS, geometry, ...feature }],
  });
}

describe('formats', () => {
  it.each([
    { center: CENTER },
    { id: '1', center: { lat: '51.0', lon: '3' } },
    { geometry: [...CORNERS, null] },
    { bounds: { minlat: 50, minlon: 2, maxlat: 52, maxlon: 4 } },
    { type: 'relation', members: [{ type: 'way', ref: 9, geometry: CORNERS }] },
  ])('locates an Overpass shape with %j', async (shape) => {
    await importContent(
      JSON.stringify({ elements: [{ type: 'way', id: 1, tags: TAGS, ...shape }] }),
    );

    expect(await readRows()).toMatchObject([{ ...CENTER, name: TAGS.name }]);
  });

  it.each([
    ['Overpass JSON', encodeOverpassJson],
    ['PBF', encodePbf],
  ])('resolves the node references of ways and relations in %s', async (_, encodeElements) => {
    await importContent(
      encodeElements([
        { type: 'relation', id: 1, members: [{ type: 'way', ref: 2 }], tags: TAGS },
        { type: 'way', id: 1, refs: [1, 2], tags: TAGS },
        { type: 'way', id: 2, refs: [1, 2, 3, 1] },
        ...CORNERS.map((corner, index): OsmElement => ({ type: 'node', id: index + 1, ...corner })),
      ]),
    );

    expect(await readRows()).toMatchObject([
      { providerId: 'relation/1', ...CENTER },
      { providerId: 'way/1', lat: 51, lon: 2 },
    ]);
  });

  it.each([
    [{ id: 'way/12' }, 'way/12'],
    [{ id: 'n12' }, 'node/12'],
    [{ id: 'a24' }, 'way/12'],
    [{ id: 'a25' }, 'relation/12'],
    [{ properties: { ...TAGS, '@id': 'way/12' } }, 'way/12'],
    [{ properties: { ...TAGS, '@type': 'way', '@id': 12 } }, 'way/12'],
  ])('identifies the GeoJSON feature %j as %s', async (feature, providerId) => {
    await importContent(encodeGeoJson(feature));

    expect(await readRows()).toMatchObject([{ providerId, ...CENTER }]);
  });

  it('accepts a byte order mark', async () => {
    expect(await importContent(`\uFEFF\r\n${encodeNodes(1)}`)).toMatchObject({ added: 1 });
  });
});

describe('counts', () => {
  it.each([
    ['an element', encodeNodes(1)],
    ['a feature without an id', encodeGeoJson({})],
  ])('updates %s on a repeated import', async (_, content) => {
    await importContent(content);

    expect(await importContent(content)).toMatchObject({ added: 0, updated: 1 });
    expect(await readRows()).toHaveLength(1);
  });

  it.each([
    [null, 'no valid coordinates'],
    [{ type: 'Point', coordinates: ['n/a', 51] }, 'malformed element'],
  ])('reports the GeoJSON geometry %j as "%s"', async (geometry, reason) => {
    await expect(importContent(encodeGeoJson({ geometry }))).rejects.toThrow(`${reason}: 1`);
  });

  it('reports the reason for each skipped element', async () => {
    const elements = [
      createNode(1),
      createNode(1),
      { ...createNode(2), tags: { amenity: 'cafe' } },
      { ...createNode(3), lat: 'north' },
      { type: 'way', id: 4, nodes: [404], tags: TAGS },
    ];

    const { skipped } = await importContent(JSON.stringify({ elements }));

    expect(skipped).toEqual({
      'repeated in the file': 1,
      'no name': 1,
      'malformed element': 1,
      'no valid coordinates': 1,
    });
  });
});

describe('existing venues', () => {
  const manyNodes = range(1, 1500).map(createNode);
  const pbf = encodePbf(manyNodes);

  beforeEach(async () => {
    await importContent(encodeNodes(1, 2));
    await importContent(encodeNodes(3), { region: 'south' });
  });

  it.each([
    [true, ['node/1', 'node/3']],
    [false, ['node/1', 'node/2', 'node/3']],
  ])('with shouldPrune = %s, keeps %j', async (shouldPrune, expected) => {
    await importContent(encodeNodes(1), { shouldPrune });

    expect((await readRows()).map(({ providerId }) => providerId)).toEqual(expected);
  });

  it.each([
    ['truncated JSON', encodeOverpassJson(manyNodes).slice(0, -2), 'truncated'],
    ['a truncated PBF', pbf.subarray(0, -10), 'truncated'],
    ['a corrupt PBF', Buffer.from(pbf).fill(0, 200, 300), 'corrupt'],
    [
      'a partial Overpass result',
      JSON.stringify({ elements: manyNodes, remark: 'runtime error: Query timed out' }),
      'Query timed out',
    ],
    ['a malformed element', JSON.stringify({ elements: [createNode(1), {}] }), '1 malformed'],
    ['other JSON', '{"name":"platesift"}', 'expected Overpass "elements"'],
    ['a file without venues', encodePbf([{ type: 'node', id: 1 }]), 'no usable venue'],
    ['XML', '<?xml version="1.0"?><osm/>', 'XML'],
    ['CSV', 'name,lat,lon', 'Unrecognized file format'],
    ['an empty file', '', 'empty'],
  ])('stay unchanged after %s', async (_, content, expectedMessage) => {
    const expectedRows = await readRows();

    await expect(importContent(content, { shouldPrune: true })).rejects.toThrow(expectedMessage);

    expect(await readRows()).toEqual(expectedRows);
  });
});
