import { pipeline, type Readable } from 'node:stream';
import { noop } from 'es-toolkit';
import { pick } from 'stream-json/filters/pick.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';
import { z } from 'zod';
import { geoJsonFeatureSchema } from './geoJsonFeature';
import type { ElementBatches } from './osmElement';
import { overpassElementSchema } from './overpassElement';

const itemSchema = z.union([geoJsonFeatureSchema, overpassElementSchema]);

async function* readValues(source: Readable, pathPattern: RegExp): AsyncIterable<unknown> {
  const parser = pick.withParserAsStream({ filter: pathPattern, streamValues: false });
  try {
    for await (const { value } of pipeline(source, parser, streamValues.asStream(), noop)) {
      yield value;
    }
  } catch (error) {
    throw new Error('The file is truncated or is not valid JSON', { cause: error });
  }
}

/** Reads the `elements` of Overpass JSON or the `features` of a GeoJSON FeatureCollection. */
export async function* readJsonElements(source: Readable): ElementBatches {
  let itemCount = 0;
  for await (const value of readValues(source, /^((elements|features)\.\d+|remark)$/)) {
    if (typeof value !== 'string') {
      itemCount += 1;
      yield [itemSchema.safeParse(value).data ?? null];
    } else if (value.includes('error')) {
      // After a timeout, Overpass ends its partial result as valid JSON with a `remark`.
      throw new Error(`The file is truncated: Overpass reported "${value}"`);
    }
  }
  if (itemCount === 0) {
    throw new Error(
      'Unrecognized or empty JSON: expected Overpass "elements" or GeoJSON "features"',
    );
  }
}
