export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Node ids. A way that is clipped at the extract's edge refers to missing nodes. */
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

export interface ElementBatch {
  elements: OsmElement[];
  /** Fraction of the source that has been read, from 0 to 1. */
  progress: number;
}

export interface MapSource {
  /** Differs between sources with different content. */
  fingerprint: string;
  /** Each call starts from the beginning. */
  readBatches(): AsyncIterable<ElementBatch> | Iterable<ElementBatch>;
}

/** An expected failure, whose message is written for the operator. */
export class MapImportError extends Error {}
