import { pick } from 'es-toolkit';
import type { StoredVenue } from '../venueRepository';
import { getOwnLocation, type OsmElement } from './osmElement';
import type { OsmFile } from './osmFile';
import { locateShapes } from './shapeLocations';
import { getCategory, TAG_KEYS } from './tags';
import { mapElementToVenue, type MappingFailure } from './venueMapper';

/** Bounds memory. Each group of this many shapes costs up to two more passes over the file. */
const MAX_PENDING_SHAPE_COUNT = 50_000;

export type ReadFailure = MappingFailure | 'malformed element';

/** Yields, for each tagged element of the file, its venue or the reason why it has none. */
export async function* readVenues(
  file: OsmFile,
  importedAt: number,
): AsyncIterable<StoredVenue | ReadFailure> {
  const pendingShapes: OsmElement[] = [];

  async function* flushPendingShapes(): AsyncIterable<StoredVenue | ReadFailure> {
    for await (const shape of locateShapes(file, pendingShapes.splice(0))) {
      yield mapElementToVenue(shape, importedAt);
    }
  }

  for await (const batch of file.readElements()) {
    for (const element of batch) {
      if (element === null) yield 'malformed element';
      if (!element?.tags) continue;
      if (!getOwnLocation(element) && getCategory(element.tags)) {
        pendingShapes.push({ ...element, tags: pick(element.tags, TAG_KEYS) });
      } else {
        yield mapElementToVenue(element, importedAt);
      }
    }
    if (pendingShapes.length >= MAX_PENDING_SHAPE_COUNT) yield* flushPendingShapes();
  }
  yield* flushPendingShapes();
}
