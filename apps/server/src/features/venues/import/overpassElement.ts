import { compact } from 'es-toolkit';
import { z } from 'zod';
import { getCenter, getOwnLocation, type OsmElement } from './osmElement';

const pointSchema = z.object({ lat: z.number(), lon: z.number() });

/** `out geom(bbox)` writes null for each vertex outside the box. */
const geometrySchema = z.array(pointSchema.nullable()).default([]);

const cornersSchema = z
  .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
  .transform(({ minlat, minlon, maxlat, maxlon }) => [
    { lat: minlat, lon: minlon },
    { lat: maxlat, lon: maxlon },
  ]);

/** Accepts the output of `out body`, `out center`, `out bb` and `out geom`. */
export const overpassElementSchema = z
  .object({
    type: z.enum(['node', 'way', 'relation']),
    id: z.int(),
    ...pointSchema.partial().shape,
    center: pointSchema.optional(),
    bounds: cornersSchema.optional(),
    geometry: geometrySchema,
    nodes: z.array(z.int()).optional(),
    members: z
      .array(z.object({ type: z.string(), ref: z.int(), geometry: geometrySchema }))
      .default([]),
    tags: z.record(z.string(), z.unknown()).optional(),
  })
  .transform(({ center, bounds, geometry, nodes, ...element }): OsmElement => {
    const vertices = [...geometry, ...element.members.flatMap((member) => member.geometry)];
    const location = getOwnLocation(element) ?? center ?? getCenter(bounds ?? compact(vertices));
    return { ...element, ...location, refs: nodes };
  });
