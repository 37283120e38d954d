import type { StoredVenue } from '../venueRepository';
import { getOwnLocation, type OsmElement } from './osmElement';
import type { OsmFile } from './osmFile';
import { ShapeQueue } from './ShapeQueue';
import { getCategory } from './tags';
import { mapElementToVenue, type MappingFailure } from './venueMapper';

export type ReadFailure = MappingFailure | 'malformed element';

/** Defers each venue without coordinates of its own until its nodes have been looked up. */
async function* readTaggedElements(file: OsmFile): AsyncIterable<OsmElement | null> {
  const queue = new ShapeQueue();
  for await (const batch of file.readElements()) {
    for (const element of batch) {
      if (element?.tags && !getOwnLocation(element) && getCategory(element.tags)) {
        queue.addShape(element);
      } else if (element === null || element.tags) {
        yield element;
      }
    }
    if (queue.isFull) yield* queue.locateShapes(file);
  }
  yield* queue.locateShapes(file);
}

/** Yields, for each tagged element of the file, its venue or the reason why it has none. */
export async function* readVenues(
  file: OsmFile,
  importedAt: number,
): AsyncIterable<StoredVenue | ReadFailure> {
  for await (const element of readTaggedElements(file)) {
    yield element ? mapElementToVenue(element, importedAt) : 'malformed element';
  }
}
