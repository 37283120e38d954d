import { getCenter, getOwnLocation, type OsmElement } from './osmElement';
import type { OsmFile } from './osmFile';

/** Reads the file once, unless `ids` is empty, and keeps one value of each requested element. */
async function lookUpElements<Value>(
  file: OsmFile,
  type: OsmElement['type'],
  ids: number[],
  selectValue: (element: OsmElement) => Value,
): Promise<Map<number, Value | undefined>> {
  const valueById = new Map<number, Value | undefined>();
  for (const id of ids) valueById.set(id, undefined);
  if (valueById.size === 0) return valueById;

  for await (const batch of file.readElements()) {
    for (const element of batch) {
      if (element?.type === type && valueById.has(element.id)) {
        valueById.set(element.id, selectValue(element));
      }
    }
  }
  return valueById;
}

function getMemberIds({ members = [] }: OsmElement, type: OsmElement['type']): number[] {
  return members.filter((member) => member.type === type).map(({ ref }) => ref);
}

/**
 * Adds a location to ways and relations that only reference their nodes. Reading the file again
 * makes memory proportional to `shapes`, where an index would hold every node in the file.
 */
export async function* locateShapes(
  file: OsmFile,
  shapes: OsmElement[],
): AsyncIterable<OsmElement> {
  const wayIds = shapes.flatMap((shape) => getMemberIds(shape, 'way'));
  const nodeIdsByWayId = await lookUpElements(file, 'way', wayIds, (way) => way.refs);

  const getNodeIds = (shape: OsmElement): number[] =>
    shape.refs ?? [
      ...getMemberIds(shape, 'node'),
      ...getMemberIds(shape, 'way').flatMap((wayId) => nodeIdsByWayId.get(wayId) ?? []),
    ];
  const nodeIds = shapes.flatMap(getNodeIds);
  const locationByNodeId = await lookUpElements(file, 'node', nodeIds, getOwnLocation);

  for (const shape of shapes) {
    const vertices = getNodeIds(shape).flatMap((nodeId) => locationByNodeId.get(nodeId) ?? []);
    yield { ...shape, ...getCenter(vertices) };
  }
}
