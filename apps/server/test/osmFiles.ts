import { deflateSync } from 'node:zlib';
import { chunk, uniq } from 'es-toolkit';
import Pbf from 'pbf';
import type { OsmElement } from '../src/features/venues/import/osmElement';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const GROUP_FIELD_BY_TYPE: Record<string, number> = { node: 1, way: 3, relation: 4 };
const MEMBER_TYPES = ['node', 'way', 'relation'];
const ELEMENTS_PER_BLOCK = 8000;

function encodeMessage(writeFields: (message: Pbf) => void) {
  const message = new Pbf();
  writeFields(message);
  return Buffer.from(message.finish());
}

function getDeltas(values: number[]) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeElement(element: OsmElement, stringIndexes: Map<unknown, number>) {
  const { type, id, tags = {}, lat = 0, lon = 0, refs = [], members = [] } = element;
  const getIndexes = (strings: unknown[]) => strings.map((text) => stringIndexes.get(text)!);
  return encodeMessage((message) => {
    message.writePackedVarint(2, getIndexes(Object.keys(tags)));
    message.writePackedVarint(3, getIndexes(Object.values(tags)));
    if (type === 'node') {
      message.writeSVarintField(1, id);
      message.writeSVarintField(8, Math.round(lat * 1e7));
      message.writeSVarintField(9, Math.round(lon * 1e7));
    } else if (type === 'way') {
      message.writeVarintField(1, id);
      message.writePackedSVarint(8, getDeltas(refs));
    } else {
      const typeIndexes = members.map((member) => MEMBER_TYPES.indexOf(member.type));
      message.writeVarintField(1, id);
      message.writePackedVarint(8, getIndexes(members.map(() => '')));
      message.writePackedSVarint(9, getDeltas(members.map(({ ref }) => ref)));
      message.writePackedVarint(10, typeIndexes);
    }
  });
}

function encodeBlock(elements: OsmElement[]) {
  const strings = uniq(['', ...elements.flatMap(({ tags = {} }) => Object.entries(tags).flat())]);
  const stringIndexes = new Map(strings.map((text, index) => [text, index]));
  const stringTable = encodeMessage((message) => {
    for (const text of strings) message.writeStringField(1, String(text));
  });
  const group = encodeMessage((message) => {
    for (const element of elements) {
      const field = GROUP_FIELD_BY_TYPE[element.type]!;
      message.writeBytesField(field, encodeElement(element, stringIndexes));
    }
  });
  return encodeMessage((message) => {
    message.writeBytesField(1, stringTable);
    message.writeBytesField(2, group);
  });
}

function encodeBlob(type: string, content: Buffer) {
  const blob = encodeMessage((message) => message.writeBytesField(3, deflateSync(content)));
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

export function encodePbf(elements: OsmElement[]) {
  const header = encodeMessage((message) => message.writeStringField(4, 'OsmSchema-V0.6'));
  const blocks = chunk(elements, ELEMENTS_PER_BLOCK).map(encodeBlock);
  return Buffer.concat([
    encodeBlob('OSMHeader', header),
    ...blocks.map((block) => encodeBlob('OSMData', block)),
  ]);
}

export function encodeOverpassJson(elements: OsmElement[]) {
  return JSON.stringify({
    elements: elements.map(({ refs, ...element }) => ({ ...element, nodes: refs })),
  });
}
