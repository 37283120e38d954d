import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { readJsonElements } from './jsonReader';
import type { ElementBatches } from './osmElement';
import { readPbfElements } from './pbfReader';

const SIGNATURE_BYTE_COUNT = 256;
const EXPECTED_FORMATS = 'expected Overpass JSON or GeoJSON (uncompressed UTF-8), or OSM PBF';

export interface ReadProgress {
  /** Starts at 1. Further passes look up the coordinates of ways and relations. */
  passNumber: number;
  /** The part of the file that this pass has read, from 0 to 1. */
  fraction: number;
}

export interface OsmFile {
  /** Streams the file from its start on each call. */
  readElements(): ElementBatches;
}

function selectReader(signature: string): (source: Readable) => ElementBatches {
  if (signature.startsWith('{')) return readJsonElements;
  if (signature.includes('OSMHeader')) return readPbfElements;
  if (signature === '') throw new Error('The file is empty');
  if (signature.startsWith('<')) throw new Error(`The file is XML or HTML: ${EXPECTED_FORMATS}`);
  throw new Error(`Unrecognized file format: ${EXPECTED_FORMATS}`);
}

/** The content determines the format, because Overpass downloads often have no extension. */
export async function openOsmFile(
  filePath: string,
  onProgress?: (progress: ReadProgress) => void,
): Promise<OsmFile> {
  const { size } = await stat(filePath);
  const signature = await text(createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT }));
  const readBatches = selectReader(signature.trim());
  let passCount = 0;

  return {
    async *readElements() {
      passCount += 1;
      const passNumber = passCount;
      const source = createReadStream(filePath);
      for await (const batch of readBatches(source)) {
        onProgress?.({ passNumber, fraction: source.bytesRead / size });
        yield batch;
      }
    },
  };
}
