import { venueSchema } from '@platesift/domain/records';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { OsmElement } from './osmElement';
import { type OsmTags, TAG_KEYS } from './tags';
import { mapElementToVenue } from './venueMapper';

const IMPORTED_AT = Date.parse('2027-01-08');

function mapTags(tags: OsmTags, fields: Partial<OsmElement> = {}) {
  const allTags = { amenity: 'cafe', name: 'Green Loaf', ...tags };
  return mapElementToVenue(
    { type: 'node', id: 1, lat: 51.5, lon: -0.1, tags: allTags, ...fields },
    IMPORTED_AT,
  );
}

it.each([
  [{ amenity: 'fast_food' }, 'restaurant'],
  [{ amenity: ' Cafe ' }, 'cafe'],
  [{ amenity: 'nightclub; restaurant' }, 'restaurant'],
  [{ amenity: 'cafe', shop: 'bakery' }, 'bakery'],
  [{ amenity: null, shop: 'pastry' }, 'bakery'],
  [{ amenity: 'pub' }, 'other'],
])('maps %o to the category %s', (tags, category) => {
  expect(mapTags(tags)).toMatchObject({ category });
});

it('removes control characters from a tag', () => {
  expect(mapTags({ name: 'Green\tLoaf\0' })).toMatchObject({ name: 'Green Loaf' });
});

it.each([
  ['only', 'only'],
  [' Yes', 'yes'],
  ['no', 'no'],
  ['yes;limited', 'limited'],
  ['only; no', 'no'],
  ['ask', 'unknown'],
  [undefined, 'unknown'],
])('maps diet:gluten_free=%s to %s', (value, glutenFreeStatus) => {
  expect(mapTags({ 'diet:gluten_free': value })).toMatchObject({ glutenFreeStatus });
});

it.each([
  ['2025-05-14', Date.parse('2025-05-14T12:00Z')],
  ['2025-05', Date.parse('2025-05-01T12:00Z')],
  ['2052-05-14', null],
  ['01/02/2024', null],
])('reads the check date %s', (value, glutenFreeCheckedAt) => {
  expect(mapTags({ 'check_date:diet:gluten_free': value })).toMatchObject({ glutenFreeCheckedAt });
});

it.each([
  [{ 'contact:phone': '+442079460101' }, '+44 20 7946 0101'],
  [{ phone: 'none;+44 (0)20 7946-0101;+44 20 7946 0102' }, '+44 20 7946 0101'],
  [{ phone: '+44 20 7946 0101 / +44 20 7946 0102' }, '+44 20 7946 0101'],
  [{ phone: '0044 20 7946 0101 ext. 5' }, '+44 20 7946 0101'],
  [{ phone: '020 7946 0101', 'addr:country': 'gb' }, '+44 20 7946 0101'],
  [{ phone: '020 7946 0101' }, '020 7946 0101'],
  [{ phone: '+44 12' }, null],
])('maps %o to the phone %s', (tags, phone) => {
  expect(mapTags(tags)).toMatchObject({ phone });
});

it.each([
  [{ 'contact:website': 'HTTP://Example.com/Menu' }, 'http://example.com/Menu'],
  [{ website: 'www.example.com' }, 'https://www.example.com/'],
  [{ website: 'ftp://example.com;https://example.org' }, 'https://example.org/'],
  [{ website: 'https://example.com, https://example.org' }, 'https://example.com/'],
  [{ website: 'javascript:alert(1)' }, null],
  [{ website: 'hello@example.com' }, null],
  [{ website: 'none' }, null],
])('maps %o to the website %s', (tags, website) => {
  expect(mapTags(tags)).toMatchObject({ website });
});

it.each([
  [{ lat: 51.5, lon: -0.1 }, '5 Street, City, 123'],
  [{ lat: 48.1, lon: 11.6 }, 'Street 5, City, 123'],
])('orders the address by local convention at %o', (location, address) => {
  const tags = {
    'addr:housenumber': 5,
    'contact:street': 'Street',
    'addr:city': 'City',
    'addr:postcode': '123',
  };

  expect(mapTags(tags, location)).toMatchObject({ address });
});

it.each([
  [{ amenity: 'dentist' }, {}, 'not a food or drink venue'],
  [{ name: ' ' }, {}, 'no name'],
  [{ name: 'a'.repeat(256) }, {}, 'name too long'],
  [{}, { lat: undefined }, 'no valid coordinates'],
  [{}, { lon: 530_000 }, 'no valid coordinates'],
])('gives the reason for an unusable element (%#)', (tags, fields, expected) => {
  expect(mapTags(tags, fields)).toBe(expected);
});

it('returns a valid venue for arbitrary optional tags', () => {
  const fragments = [
    ...['Mo-Fr', 'Su', 'PH', '09:00-17:00', '18:00-02:00', '24/7', 'off', 'Dec 25', '2025-05'],
    ...['+44', '020 7946', 'https://', 'example.com', 'yes', 'GB', ' ', ' ', ';', ',', '-', '"'],
  ];
  const values = fc.oneof(
    fc.array(fc.constantFrom(...fragments)).map((parts) => parts.join('')),
    fc.constantFrom(...fragments).map((fragment) => fragment.repeat(300)),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const keys = fc.constantFrom(...TAG_KEYS.filter((key) => key !== 'amenity' && key !== 'name'));
  const locations = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const schema = venueSchema.omit({ utcOffsets: true });

  fc.assert(
    fc.property(fc.dictionary(keys, values, { minKeys: 8 }), locations, (tags, location) => {
      expect(schema.safeParse(mapTags(tags, location)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
