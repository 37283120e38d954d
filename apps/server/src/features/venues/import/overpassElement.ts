import { compact } from 'es-toolkit';
import { z } from 'zod';
import { jsonNumberSchema } from './jsonNumber';
import { getCenter, getOwnLocation, type OsmElement } from './osmElement';

const elementIdSchema = jsonNumberSchema.pipe(z.int());
const pointSchema = z.object({ lat: jsonNumberSchema, lon: jsonNumberSchema });

/** `out geom(bbox)` writes null for each vertex outside the box. */
const geometrySchema = z.array(pointSchema.nullable()).default([]);

const cornersSchema = z
  .object({
    minlat: jsonNumberSchema,
    minlon: jsonNumberSchema,
    maxlat: jsonNumberSchema,
    maxlon: jsonNumberSchema,
  })
  .transform(({ minlat, minlon, maxlat, maxlon }) => [
    { lat: minlat, lon: minlon },
    { lat: maxlat, lon: maxlon },
  ]);

/** Accepts the output of `out body`, `out center`, `out bb` and `out geom`. */
export const overpassElementSchema = z
  .object({
    type: z.enum(['node', 'way', 'relation']),
    id: elementIdSchema,
    ...pointSchema.partial().shape,
    center: pointSchema.optional(),
    bounds: cornersSchema.optional(),
    geometry: geometrySchema,
    nodes: z.array(elementIdSchema).optional(),
    members: z
      .array(z.object({ type: z.string(), ref: elementIdSchema, geometry: geometrySchema }))
      .default([]),
    tags: z.record(z.string(), z.unknown()).optional(),
  })
  .transform(({ center, bounds, geometry, nodes, ...element }): OsmElement => {
    const vertices = [...geometry, ...element.members.flatMap((member) => member.geometry)];
    const location = getOwnLocation(element) ?? center ?? getCenter(bounds ?? compact(vertices));
    return { ...element, ...location, refs: nodes };
  });
