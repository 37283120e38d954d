import type { GlutenFreeStatus, VenueCategory } from '@platesift/domain/records';
import { collapseWhitespace } from '@platesift/domain/text';
import { compact } from 'es-toolkit';

/** The OpenStreetMap keys that the import reads. Readers may discard all others. */
export const TAG_KEYS = [
  'amenity',
  'shop',
  'name',
  'name:en',
  'diet:gluten_free',
  'check_date:diet:gluten_free',
  'opening_hours',
  'phone',
  'contact:phone',
  'mobile',
  'contact:mobile',
  'website',
  'contact:website',
  'url',
  'addr:full',
  'addr:housename',
  'addr:housenumber',
  'addr:street',
  'addr:place',
  'addr:city',
  'addr:postcode',
  'addr:country',
  'contact:housenumber',
  'contact:street',
  'contact:city',
  'contact:postcode',
] as const;

type TagKey = (typeof TAG_KEYS)[number];

/** Values are `unknown` because GIS tools write numbers and nulls in GeoJSON properties. */
export type OsmTags = Partial<Record<TagKey, unknown>>;

/** The first match applies, so a café that is also a bakery gets the tips about flour. */
const CATEGORY_RULES: { key: TagKey; values: string[]; category: VenueCategory }[] = [
  { key: 'amenity', values: ['restaurant'], category: 'restaurant' },
  { key: 'shop', values: ['bakery', 'pastry'], category: 'bakery' },
  { key: 'amenity', values: ['cafe'], category: 'cafe' },
  { key: 'amenity', values: ['fast_food', 'food_court'], category: 'restaurant' },
  { key: 'amenity', values: ['pub', 'bar', 'ice_cream'], category: 'other' },
];

/** Weakest claim first: of several values, such as "yes;limited", the weakest applies. */
const GLUTEN_FREE_VALUES: GlutenFreeStatus[] = ['no', 'unknown', 'limited', 'yes', 'only'];

/** Returns the text of the first of `keys` that has any. */
export function getTagText(tags: OsmTags, ...keys: TagKey[]): string | undefined {
  return keys
    .map((key) => tags[key])
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map((value) => collapseWhitespace(String(value).replace(/\p{Cc}/gu, ' ')).normalize())
    .find((text) => text !== '');
}

/** Returns the semicolon-separated values of all `keys`, in order. */
export function getTagValues(tags: OsmTags, ...keys: TagKey[]): string[] {
  const values = keys.flatMap((key) => getTagText(tags, key)?.split(';') ?? []);
  return compact(values.map((value) => value.trim()));
}

function getKeywords(tags: OsmTags, key: TagKey): string[] {
  return (
    getTagText(tags, key)
      ?.toLowerCase()
      .split(/ ?[;,] ?/) ?? []
  );
}

/** Returns undefined for an element that is not a food or drink venue. */
export function getCategory(tags: OsmTags): VenueCategory | undefined {
  return CATEGORY_RULES.find(
    ({ key, values }) =>
      key in tags && getKeywords(tags, key).some((keyword) => values.includes(keyword)),
  )?.category;
}

export function getGlutenFreeStatus(tags: OsmTags): GlutenFreeStatus {
  const keywords = getKeywords(tags, 'diet:gluten_free');
  return GLUTEN_FREE_VALUES.find((status) => keywords.includes(status)) ?? 'unknown';
}
