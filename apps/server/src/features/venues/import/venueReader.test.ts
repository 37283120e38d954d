import { Readable } from 'node:stream';
import { venueSchema } from '@platesift/domain/records';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeOverpassJson, encodePbf } from '../../../../test/osmFiles';
import { readJsonElements } from './jsonReader';
import type { OsmElement } from './osmElement';
import { readPbfElements } from './pbfReader';
import { readVenues } from './venueReader';

const TAGS = { amenity: 'cafe', name: 'Café 🌾', opening_hours: 'Mo-Fr 09:00-17:00' };
const ELEMENTS: OsmElement[] = [
  { type: 'node', id: 1, lat: 51.5, lon: -0.13, tags: TAGS },
  { type: 'node', id: 2, lat: 51.6, lon: -0.14 },
  { type: 'way', id: 3, refs: [1, 2], tags: TAGS },
  { type: 'relation', id: 4, members: [{ type: 'way', ref: 3 }], tags: TAGS },
];
const GEO_JSON = JSON.stringify({
  features: [{ id: 'node/1', properties: TAGS, geometry: { coordinates: [-0.13, 51.5] } }],
});
const FILE_ERROR_PATTERN = /^(The (PBF )?file is truncated|Unrecognized or empty JSON)/;

/** Generates `content` with up to three short byte ranges replaced. */
function createMutationArbitrary(content: Buffer) {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0159-.e"[]{},')));
  const mutation = fc.tuple(fc.nat(content.length), fc.nat(2), fc.array(byte, { maxLength: 2 }));
  return fc.noBias(fc.array(mutation, { minLength: 1, maxLength: 3 })).map((mutations) => {
    const bytes = [...content];
    for (const [index, deleteCount, insertedBytes] of mutations) {
      bytes.splice(index, deleteCount, ...insertedBytes);
    }
    return Buffer.from(bytes);
  });
}

it.each([
  ['Overpass JSON', readJsonElements, encodeOverpassJson(ELEMENTS)],
  ['GeoJSON', readJsonElements, GEO_JSON],
  ['PBF', readPbfElements, encodePbf(ELEMENTS)],
])('reads valid venues or reports a file error for mutated %s', async (_, readBatches, content) => {
  const schema = venueSchema.omit({ utcOffsets: true });

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(Buffer.from(content)), async (bytes) => {
      const file = { readElements: () => readBatches(Readable.from(bytes)) };

      const results = await Readable.from(readVenues(file, 0))
        .toArray()
        .catch((error) => {
          expect(error.message).toMatch(FILE_ERROR_PATTERN);
          return [];
        });

      const venues = results.filter((result) => typeof result !== 'string');
      expect(schema.array().safeParse(venues).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
