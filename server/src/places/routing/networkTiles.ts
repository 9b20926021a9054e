import type { Coordinates } from '@bavn/protocol';

/** A tile is about 560 m by 620 m in Denmark. */
const ROWS_PER_DEGREE = 200;
const COLUMNS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * COLUMNS_PER_DEGREE;

/** A part of a way between two junctions, walkable in both directions. */
export interface Edge {
  startId: number;
  endId: number;
  lengthM: number;
  path: Coordinates[];
}

export type StoredEdge = [
  startId: number,
  endId: number,
  lengthM: number,
  path: [lat: number, lng: number][],
];

export function encodeEdge(edge: Edge): StoredEdge {
  return [
    edge.startId,
    edge.endId,
    Math.round(edge.lengthM * 100) / 100,
    edge.path.map(({ lat, lng }) => [lat, lng]),
  ];
}

export function decodeEdge([startId, endId, lengthM, path]: StoredEdge): Edge {
  return {
    startId,
    endId,
    lengthM,
    path: path.map(([lat, lng]) => ({ lat, lng })),
  };
}

function getIntegerRange(values: number[]): number[] {
  const first = Math.floor(Math.min(...values));
  const last = Math.floor(Math.max(...values));
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The ids of the tiles that cover the bounding box of `points`. */
export function getTileIds(points: Coordinates[]): number[] {
  const rows = getIntegerRange(
    points.map(({ lat }) => (lat + 90) * ROWS_PER_DEGREE),
  );
  const columns = getIntegerRange(
    points.map(({ lng }) => (lng + 180) * COLUMNS_PER_DEGREE),
  );
  return rows.flatMap(row =>
    columns.map(column => row * COLUMN_COUNT + column),
  );
}
