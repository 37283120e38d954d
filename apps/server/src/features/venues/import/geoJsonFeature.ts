import { createHash } from 'node:crypto';
import type { Coordinates } from '@platesift/domain/venues';
import { compact, isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { jsonNumberSchema } from './jsonNumber';
import { getCenter, type OsmElement } from './osmElement';

type ElementId = Pick<OsmElement, 'type' | 'id'>;

const positionSchema = z
  .tuple([jsonNumberSchema, jsonNumberSchema], z.unknown())
  .transform(([lon, lat]) => ({ lat, lon }));

/** Returns every position of a GeoJSON geometry of any type. */
function getPoints(geometry: unknown): Coordinates[] {
  if (isPlainObject(geometry)) return getPoints(geometry.coordinates ?? geometry.geometries);
  if (!Array.isArray(geometry)) return [];
  if (typeof geometry[0] === 'object') return geometry.flatMap(getPoints);
  return compact([positionSchema.safeParse(geometry).data]);
}

/** Parses Overpass Turbo's "way/12" and osmium's "w12" or "a24". */
function parseElementId(value: unknown): ElementId | undefined {
  if (typeof value !== 'string') return undefined;
  const [, prefix, digits] = /^(node|way|relation|[nwra])\/?(\d{1,15})$/.exec(value.trim()) ?? [];
  const id = Number(digits);
  switch (prefix?.charAt(0)) {
    case 'n':
      return { type: 'node', id };
    case 'w':
      return { type: 'way', id };
    case 'r':
      return { type: 'relation', id };
    case 'a':
      // An osmium area id is twice the way id, or twice the relation id plus one.
      return { type: id % 2 === 0 ? 'way' : 'relation', id: Math.floor(id / 2) };
    default:
      return undefined;
  }
}

/** The id is stable while the name and location are, so a repeated import adds no duplicate. */
function createContentId(name: unknown, location: Coordinates | undefined): ElementId {
  const hash = createHash('sha256').update(JSON.stringify([name, location]));
  return { type: 'feature', id: hash.digest().readUIntBE(0, 6) };
}

export const geoJsonFeatureSchema = z
  .object({
    id: z.unknown().optional(),
    properties: z.record(z.string(), z.unknown()),
    geometry: z
      .unknown()
      .transform(getPoints)
      .refine((points) => points.length > 0)
      .nullish(),
  })
  .transform(({ id, properties, geometry }): OsmElement => {
    const tags = isPlainObject(properties.tags) ? properties.tags : properties;
    const location = getCenter(geometry ?? []);
    const idCandidates = [
      id,
      properties['@id'],
      properties.id,
      `${properties['@type']}/${properties['@id']}`,
    ];
    const elementId =
      idCandidates.map(parseElementId).find(Boolean) ?? createContentId(tags.name, location);
    return { ...elementId, ...location, tags };
  });
