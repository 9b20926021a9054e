import { offsetCoordinates } from '@bavn/protocol';
import { importMapData } from '../../src/places/import/importMapData';
import type {
  OsmElement,
  OsmNode,
  OsmTags,
} from '../../src/places/osm/elements';
import { COPENHAGEN } from './alarms';
import type { TestServer } from './testServer';

let lastElementId = 0;

export function getPosition(eastM: number, northM: number) {
  return offsetCoordinates(COPENHAGEN, { eastM, northM });
}

export function createNode(
  eastM: number,
  northM: number,
  tags?: OsmTags,
): OsmNode {
  const { lat, lng } = getPosition(eastM, northM);
  return { type: 'node', id: ++lastElementId, lat, lon: lng, tags };
}

/** Returns the nodes, followed by the way. */
export function createWay(
  nodes: OsmNode[],
  tags: OsmTags = { highway: 'residential' },
): OsmElement[] {
  const refs = nodes.map(({ id }) => id);
  return [...nodes, { type: 'way', id: ++lastElementId, refs, tags }];
}

/** `label` has the form "Elmegade 14A, 2200 København N". */
export function createAddress(label: string, eastM = 0, northM = 0) {
  const [, street, houseNumber, postcode, town] =
    /^(.+) (\w+), (\d+) (.+)$/.exec(label)!;
  return createNode(eastM, northM, {
    'addr:street': street,
    'addr:housenumber': houseNumber,
    'addr:postcode': postcode,
    'addr:city': town,
  });
}

/** An import requires at least one walkable way. */
export function createUnnamedStreet() {
  return createWay([createNode(0, 0), createNode(100, 0)]);
}

export function importElements(
  { context }: TestServer,
  elements: OsmElement[],
) {
  return importMapData(context.db, {
    fingerprint: 'test',
    readBatches: () => [{ elements, progress: 1 }],
  });
}
