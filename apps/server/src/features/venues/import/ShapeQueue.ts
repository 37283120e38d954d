import { pick, uniq } from 'es-toolkit';
import { getCenter, getOwnLocation, type OsmElement } from './osmElement';
import type { OsmFile } from './osmFile';
import { TAG_KEYS } from './tags';

/** Bounds memory. Each full queue costs up to two more passes over the file. */
const MAX_SHAPE_COUNT = 35_000;
const MAX_NODE_COUNT_PER_WAY = 4;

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

/** A few evenly spaced nodes locate a building closely enough for a map pin. */
function sampleNodeIds({ refs = [] }: OsmElement): number[] {
  const nodeIds = uniq(refs);
  const step = Math.ceil(nodeIds.length / MAX_NODE_COUNT_PER_WAY);
  return nodeIds.filter((_, index) => index % step === 0);
}

/** Collects ways and relations that only reference their nodes, and locates them in groups. */
export class ShapeQueue {
  /** Held outside the JavaScript heap, which V8 lets grow to several times its live size. */
  private serializedShapes: Buffer[] = [];

  get isFull(): boolean {
    return this.serializedShapes.length >= MAX_SHAPE_COUNT;
  }

  addShape(shape: OsmElement): void {
    const tags = pick(shape.tags ?? {}, TAG_KEYS);
    this.serializedShapes.push(Buffer.from(JSON.stringify({ ...shape, tags })));
  }

  /**
   * Empties the queue and yields its shapes with their locations. Reading `file` again keeps
   * memory proportional to the queue, where an index would hold every node in the file.
   */
  async *locateShapes(file: OsmFile): AsyncIterable<OsmElement> {
    const wayIds = this.collectIds((shape) => getMemberIds(shape, 'way'));
    const nodeIdsByWayId = await lookUpElements(file, 'way', wayIds, sampleNodeIds);

    const getNodeIds = (shape: OsmElement): number[] => [
      ...sampleNodeIds(shape),
      ...getMemberIds(shape, 'node'),
      ...getMemberIds(shape, 'way').flatMap((wayId) => nodeIdsByWayId.get(wayId) ?? []),
    ];
    const nodeIds = this.collectIds(getNodeIds);
    const locationByNodeId = await lookUpElements(file, 'node', nodeIds, getOwnLocation);

    for (const json of this.serializedShapes.splice(0)) {
      const shape: OsmElement = JSON.parse(json.toString());
      const vertices = getNodeIds(shape).flatMap((nodeId) => locationByNodeId.get(nodeId) ?? []);
      yield { ...shape, ...getCenter(vertices) };
    }
  }

  private collectIds(getIds: (shape: OsmElement) => number[]): number[] {
    return this.serializedShapes.flatMap((json) => getIds(JSON.parse(json.toString())));
  }
}
