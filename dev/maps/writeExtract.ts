// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { deflateSync } from 'node:zlib';
import type {
  OsmElement,
  OsmNode,
  OsmTags,
  OsmWay,
} from '@bavn/server/src/places/osm/elements';
import Pbf from 'pbf';

/** Maps each string of a block to its index. Index 0 is reserved as a delimiter. */
type StringTable = Map<string, number>;

function encodeMessage(writeFields: (message: Pbf) => void): Uint8Array {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map(
    (value, index) => value - (index > 0 ? values[index - 1]! : 0),
  );
}

function encodeTags(tags: OsmTags = {}, strings: StringTable) {
  const internString = (text: string) =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;
  return Object.entries(tags).map(
    ([key, value = '']) => [internString(key), internString(value)] as const,
  );
}

function encodeDenseNodes(nodes: OsmNode[], strings: StringTable): Uint8Array {
  const encodeAxis = (axis: 'lat' | 'lon') =>
    encodeDeltas(nodes.map(node => Math.round(node[axis] * 1e7)));
  return encodeMessage(message => {
    message.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
    message.writePackedSVarint(8, encodeAxis('lat'));
    message.writePackedSVarint(9, encodeAxis('lon'));
    message.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) =>
        tags ? [...encodeTags(tags, strings).flat(), 0] : 0,
      ),
    );
  });
}

function writeWay(message: Pbf, way: OsmWay, strings: StringTable): void {
  const tags = encodeTags(way.tags, strings);
  message.writeVarintField(1, way.id);
  message.writePackedVarint(
    2,
    tags.map(([key]) => key),
  );
  message.writePackedVarint(
    3,
    tags.map(([, value]) => value),
  );
  message.writePackedSVarint(8, encodeDeltas(way.refs));
}

function encodePrimitiveBlock(elements: OsmElement[]): Uint8Array {
  const strings: StringTable = new Map([['', 0]]);
  const nodes = elements.filter(element => element.type === 'node');
  const ways = elements.filter(element => element.type === 'way');
  const nodeGroup = encodeMessage(group =>
    group.writeBytesField(2, encodeDenseNodes(nodes, strings)),
  );
  const wayGroup = encodeMessage(group =>
    ways.forEach(way =>
      group.writeMessage(3, () => writeWay(group, way, strings), way),
    ),
  );
  const stringTable = encodeMessage(table =>
    [...strings.keys()].forEach(text => table.writeStringField(1, text)),
  );
  return encodeMessage(block => {
    block.writeBytesField(1, stringTable);
    block.writeBytesField(2, nodeGroup);
    block.writeBytesField(2, wayGroup);
  });
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage(message => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = encodeMessage(message => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* encodeFile(batches: Iterable<OsmElement[]>) {
  const requiredFeatures = encodeMessage(header => {
    header.writeStringField(4, 'OsmSchema-V0.6');
    header.writeStringField(4, 'DenseNodes');
  });
  yield encodeFileBlock('OSMHeader', requiredFeatures);
  for (const elements of batches) {
    yield encodeFileBlock('OSMData', encodePrimitiveBlock(elements));
  }
}

/** Writes the nodes and ways of `batches` as an .osm.pbf file with one block per batch. */
export function writeExtract(
  path: string,
  batches: Iterable<OsmElement[]>,
): Promise<void> {
  return pipeline(encodeFile(batches), createWriteStream(path));
}
