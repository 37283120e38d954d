import { pipeline, type Readable, type TransformCallback } from 'node:stream';
import { attempt, noop } from 'es-toolkit';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { ElementBatches } from './osmElement';
import { TAG_KEYS } from './tags';

/** `OSMTransform` throws on a corrupt block, which in a pipeline is an uncaught exception. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    const [error] = attempt<unknown, Error>(() => super._transform(chunk, encoding, callback));
    if (error) callback(error);
  }
}

/** Yields one batch for each block. The file header is an item without a type or tags. */
export async function* readPbfElements(source: Readable): ElementBatches {
  const keys = [...TAG_KEYS];
  const parser = new PbfParser(
    { withTags: { node: keys, way: keys, relation: keys } },
    { readableHighWaterMark: 1 },
  );
  try {
    // Errors of both streams reach the iterator, so the callback has nothing to do.
    yield* pipeline(source, parser, noop);
  } catch (error) {
    throw new Error('The PBF file is truncated or corrupt', { cause: error });
  }
}
