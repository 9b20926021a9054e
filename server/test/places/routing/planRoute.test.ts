import { MAX_ROUTED_DISTANCE_M } from '@bavn/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planRoute } from '../../../src/places/routing/planRoute';
import {
  createNode,
  createWay,
  getPosition,
  importElements,
} from '../../support/mapData';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();

function getRoute(from: [number, number], to: [number, number]) {
  return planRoute(server.context.db, {
    from: getPosition(...from),
    to: getPosition(...to),
  });
}

/** Two quays, 40 m apart, that run north to a bridge. */
function createCanal(bridgeNorthM = 1000) {
  const westEnd = createNode(0, 0);
  const eastEnd = createNode(40, 0);
  const bridge = [createNode(0, bridgeNorthM), createNode(40, bridgeNorthM)];
  const elements = [
    ...createWay([westEnd, bridge[0]]),
    ...createWay([eastEnd, bridge[1]]),
    ...createWay(bridge, { highway: 'footway', bridge: 'yes' }),
  ];
  return { westEnd, eastEnd, elements };
}

async function getCrossingDistanceM() {
  return (await getRoute([0, 0], [40, 0])).distanceM;
}

test('a route between opposite banks takes the bridge', async () => {
  await importElements(server, createCanal().elements);
  expect(await getRoute([0, 500], [40, 500])).toMatchObject({
    distanceM: 1040,
    durationS: 800,
    estimated: false,
  });
});

test('a bridge far outside the first loaded area is found', async () => {
  await importElements(server, createCanal(3500).elements);
  expect(await getCrossingDistanceM()).toBe(7040);
});

test.each([
  { highway: 'motorway' },
  { highway: 'trunk', motorroad: 'yes' },
  { highway: 'service', access: 'private' },
  { highway: 'cycleway', foot: 'no' },
  { highway: 'construction' },
  { route: 'ferry' },
])('a shortcut tagged %j is not used', async tags => {
  const { westEnd, eastEnd, elements } = createCanal();
  await importElements(server, [
    ...elements,
    ...createWay([westEnd, eastEnd], tags),
  ]);
  expect(await getCrossingDistanceM()).toBe(2040);
});

test.each([
  { highway: 'steps' },
  { highway: 'residential', oneway: '-1' },
  { highway: 'service', access: 'private', foot: 'yes' },
  { highway: 'pedestrian', area: 'yes' },
])('a shortcut tagged %j is used', async tags => {
  const { westEnd, eastEnd, elements } = createCanal();
  await importElements(server, [
    ...elements,
    ...createWay([westEnd, eastEnd], tags),
  ]);
  expect(await getCrossingDistanceM()).toBe(40);
});

test('a private gate blocks a shortcut', async () => {
  const { westEnd, eastEnd, elements } = createCanal();
  const gate = createNode(20, 0, { barrier: 'gate', access: 'private' });
  await importElements(server, [
    ...elements,
    ...createWay([westEnd, gate, eastEnd]),
  ]);
  expect(await getCrossingDistanceM()).toBe(2040);
});

test('a way is split where the extract lacks a node', async () => {
  const { westEnd, eastEnd, elements } = createCanal();
  const missingNode = createNode(20, 0);
  const clippedWay = createWay([westEnd, missingNode, eastEnd]).filter(
    element => element !== missingNode,
  );
  await importElements(server, [...elements, ...clippedWay]);
  expect(await getCrossingDistanceM()).toBe(2040);
});

test('a door beside an unconnected path is joined to the street', async () => {
  const courtyardPath = createWay([createNode(-30, 890), createNode(-30, 910)]);
  await importElements(server, [...createCanal().elements, ...courtyardPath]);
  expect(await getRoute([-25, 900], [40, 900])).toMatchObject({
    distanceM: 265,
    estimated: false,
  });
});

test('a route along one street is the distance between the doors plus both door legs', async () => {
  const nodes = Array.from({ length: 80 }, (_, index) =>
    createNode(0, index * 25),
  );
  await importElements(server, createWay(nodes));
  const northM = fc.integer({ min: 0, max: 1975 });
  await fc.assert(
    fc.asyncProperty(northM, northM, async (fromNorthM, toNorthM) => {
      const { distanceM } = await getRoute([-10, fromNorthM], [15, toNorthM]);
      expect(distanceM).toBe(Math.abs(toNorthM - fromNorthM) + 25);
    }),
  );
});

test('the path runs from door to door', async () => {
  await importElements(server, createCanal().elements);
  const { path } = await getRoute([-10, 100], [50, 200]);
  expect([path[0], path.at(-1)]).toEqual([
    getPosition(-10, 100),
    getPosition(50, 200),
  ]);
});

test('a destination outside the data gets a straight-line estimate', async () => {
  await importElements(server, createCanal().elements);
  expect(await getRoute([0, 0], [0, -1000])).toEqual({
    distanceM: 1300,
    durationS: 1000,
    path: [getPosition(0, 0), getPosition(0, -1000)],
    estimated: true,
  });
});

test('two islands without a bridge get an estimate', async () => {
  await importElements(server, [
    ...createWay([createNode(0, 0), createNode(0, 2000)]),
    ...createWay([createNode(80, 0), createNode(80, 2000)]),
  ]);
  expect((await getRoute([0, 500], [80, 500])).estimated).toBe(true);
});

test('a walk over the distance limit gets an estimate', async () => {
  const northM = MAX_ROUTED_DISTANCE_M + 100;
  await importElements(
    server,
    createWay([createNode(0, 0), createNode(0, northM)]),
  );
  expect((await getRoute([0, 0], [0, northM])).estimated).toBe(true);
});

test('a walk at the pole gets an estimate', async () => {
  const request = { from: { lat: 90, lng: 0 }, to: { lat: 89.99, lng: 180 } };
  expect((await planRoute(server.context.db, request)).estimated).toBe(true);
});
