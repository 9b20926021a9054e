import type { Coordinates, Place, PlaceKind } from '@bavn/protocol';
import type { Database } from '../db/database';
import { describePlace, toAddressPlace, type NamedPlace } from './namedPlace';
import { getDistanceOrder, isWithinRadius } from './spatialSql';

const ADDRESS_RADIUS_M = 100;
const LANDMARK_RADIUS_M = 150;
const TOWN_RADIUS_M = 3000;

async function findNearestAddress(
  db: Database,
  position: Coordinates,
): Promise<NamedPlace | undefined> {
  const address = await db
    .selectFrom('maps.addresses')
    .selectAll()
    .where(isWithinRadius(position, ADDRESS_RADIUS_M))
    .orderBy(getDistanceOrder(position))
    .limit(1)
    .executeTakeFirst();
  return address && toAddressPlace(address);
}

/** The most precise place that is close enough to be read to the emergency services. */
export async function findNearestPlace(
  db: Database,
  position: Coordinates,
): Promise<Place | null> {
  const findNearestOfKind = (kinds: PlaceKind[], radiusM: number) =>
    db
      .selectFrom('maps.searchTerms')
      .selectAll()
      .where('kind', 'in', kinds)
      .where(isWithinRadius(position, radiusM))
      .orderBy(getDistanceOrder(position))
      .limit(1)
      .executeTakeFirst();

  const place =
    (await findNearestAddress(db, position)) ??
    (await findNearestOfKind(
      ['street', 'station', 'landmark'],
      LANDMARK_RADIUS_M,
    )) ??
    (await findNearestOfKind(['town'], TOWN_RADIUS_M));
  return place ? describePlace(place, position) : null;
}
