import { expect, test } from 'vitest';
import {
  createAddress,
  createNode,
  createUnnamedStreet,
  getPosition,
  importElements,
} from '../support/mapData';
import { createMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await createMember(server);
await importElements(server, [
  ...createUnnamedStreet(),
  createAddress('Elmegade 1, 2200 København N', 0, 0),
  createAddress('Elmegade 3, 2200 København N', 0, 50),
  createNode(0, 40, { amenity: 'cafe', name: 'Café Elm' }),
  createNode(0, 300, { railway: 'station', name: 'Nørreport' }),
]);

async function findNearestPlace(position) {
  return (await member.post('/places/nearest', position)).body.place;
}

test('the nearest address is preferred, and has its distance', async () => {
  expect(await findNearestPlace(getPosition(0, 38))).toMatchObject({
    kind: 'address',
    label: 'Elmegade 3, 2200 København N',
    distanceM: 12,
  });
});

test('a named place replaces an address that is over 100 m away', async () => {
  expect(await findNearestPlace(getPosition(0, 200))).toMatchObject({
    kind: 'station',
    name: 'Nørreport',
  });
});

test('outside the street data, a nearby town is named', async () => {
  expect(await findNearestPlace({ lat: 56.46, lng: 9.4 })).toMatchObject({
    kind: 'town',
    name: 'Viborg',
  });
});

test('a position at sea has no place', async () => {
  expect(await findNearestPlace({ lat: 56.5, lng: 11.5 })).toBeNull();
});
