import { type Coordinates, wrapLongitude } from '@platesift/domain/venues';
import type { OsmTags } from './tags';

/** What each file reader produces. The field names are those of the PBF parser. */
export interface OsmElement extends Partial<Coordinates> {
  /** `feature` is a GeoJSON feature without an OpenStreetMap id. */
  type: 'node' | 'way' | 'relation' | 'feature';
  id: number;
  tags?: OsmTags;
  /** The node ids of a way. */
  refs?: number[];
  members?: { type: string; ref: number }[];
}

/** A null item is an element whose structure is invalid. */
export type ElementBatches = AsyncIterable<(OsmElement | null)[]>;

export function getOwnLocation({ lat, lon }: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

function getMidrange(values: number[]): number {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return (min + max) / 2;
}

/** Returns the center of the bounding box, which is how Overpass defines `center`. */
export function getCenter(points: Coordinates[]): Coordinates | undefined {
  const [origin] = points;
  if (!origin || points.length === 1) return origin;
  // Offsets from one vertex stay small for a shape that crosses the antimeridian.
  const lonOffsets = points.map(({ lon }) => wrapLongitude(lon - origin.lon));
  return {
    lat: getMidrange(points.map(({ lat }) => lat)),
    lon: wrapLongitude(origin.lon + getMidrange(lonOffsets)),
  };
}
