import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import {
  type ElementBatch,
  MapImportError,
  type MapSource,
  type OsmElement,
} from './elements';

/** The type of the first block, which follows a 4-byte length and a 2-byte field header. */
const PBF_SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;

/**
 * The parser throws synchronously on invalid input, which inside a pipe would be
 * an uncaught exception. Writing to it directly lets this function catch it.
 */
async function* readBatches(
  path: string,
  sizeBytes: number,
): AsyncIterable<ElementBatch> {
  const file = createReadStream(path);
  const parser = new OSMTransform();
  try {
    for await (const chunk of file) {
      parser.write(chunk);
      while (parser.readableLength > 0) {
        const records = parser.read() as object[];
        // The file header is the only record without a type.
        const elements = records.filter(record => 'type' in record);
        yield {
          elements: elements as OsmElement[],
          progress: file.bytesRead / sizeBytes,
        };
      }
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new MapImportError(
      `${path} is truncated or corrupt. Download it again.`,
      { cause },
    );
  }
}

/** @throws MapImportError if `path` is not a readable .osm.pbf file. */
export async function openExtract(path: string): Promise<MapSource> {
  const firstBytes = await buffer(
    createReadStream(path, { end: SIGNATURE_SEARCH_BYTES }),
  ).catch((cause: NodeJS.ErrnoException) => {
    throw new MapImportError(`${path} cannot be read (${cause.code}).`);
  });
  if (!firstBytes.includes(PBF_SIGNATURE)) {
    throw new MapImportError(`${path} is not an OpenStreetMap .osm.pbf file.`);
  }
  const { size, mtime } = await stat(path);
  return {
    fingerprint: `${basename(path)} ${size} ${mtime.toISOString()}`,
    readBatches: () => readBatches(path, size),
  };
}
