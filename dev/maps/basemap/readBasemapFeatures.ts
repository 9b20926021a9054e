import { type Coordinates, getDistanceM } from '@bavn/protocol';
import type {
  MapSource,
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmWay,
} from '@bavn/server/src/places/osm/elements';
import { DISTRICT_CENTER } from '../../web/device/deviceState';
import type { BasemapFeature, Position } from './basemap';
import { getAreaLayer, getLineLayer } from './getLayer';
import { type Bounds, closeCoastlines, joinPaths } from './rings';

/** The browser holds the whole basemap, so a large extract is cropped to about 13 km square. */
const MAX_LAT_OFFSET = 0.06;
const MAX_LNG_OFFSET = 0.1;

async function visitElements(
  source: MapSource,
  visitElement: (element: OsmElement) => void,
): Promise<void> {
  for await (const { elements } of source.readBatches()) {
    elements.forEach(visitElement);
  }
}

/** The node nearest to where the simulated phones start. */
async function findCropCenter(source: MapSource): Promise<Coordinates> {
  let nearest = { position: DISTRICT_CENTER, distanceM: Infinity };
  await visitElements(source, element => {
    if (element.type === 'node') {
      const position = { lat: element.lat, lng: element.lon };
      const distanceM = getDistanceM(DISTRICT_CENTER, position);
      nearest =
        distanceM < nearest.distanceM ? { position, distanceM } : nearest;
    }
  });
  return nearest.position;
}

function getBounds(positions: Position[]): Bounds {
  return positions.reduce(
    (bounds, [lat, lng]) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lng),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/** Expects the standard element order: nodes, ways, relations. */
export async function readBasemapFeatures(
  source: MapSource,
): Promise<BasemapFeature[]> {
  const center = await findCropCenter(source);
  const positionByNodeId = new Map<number, Position>();
  const pathByWayId = new Map<number, Position[]>();
  const addressPositions: Position[] = [];
  const coastlines: Position[][] = [];
  const features: BasemapFeature[] = [];

  const addNode = ({ id, lat, lon, tags }: OsmNode) => {
    if (
      Math.abs(lat - center.lat) > MAX_LAT_OFFSET ||
      Math.abs(lon - center.lng) > MAX_LNG_OFFSET
    ) {
      return;
    }
    positionByNodeId.set(id, [roundDegrees(lat), roundDegrees(lon)]);
    if (tags?.['addr:housenumber']) {
      addressPositions.push([lat, lon]);
    }
  };

  const addWay = ({ id, refs, tags = {} }: OsmWay) => {
    const path = refs
      .map(nodeId => positionByNodeId.get(nodeId))
      .filter(position => position !== undefined);
    if (path.length < 2) {
      return;
    }
    pathByWayId.set(id, path);
    const isArea = refs[0] === refs.at(-1);
    const layer = (isArea ? getAreaLayer(tags) : null) ?? getLineLayer(tags);
    if (tags.natural === 'coastline') {
      coastlines.push(path);
    } else if (layer) {
      features.push({ layer, name: tags.name, paths: [path] });
    }
  };

  const addRelation = ({ members, tags = {} }: OsmRelation) => {
    const layer = tags.type === 'multipolygon' && getAreaLayer(tags);
    const paths = members
      .filter(member => member.type === 'way')
      .map(member => pathByWayId.get(member.ref))
      .filter(path => path !== undefined);
    if (layer && paths.length > 0) {
      features.push({ layer, name: tags.name, paths: joinPaths(paths) });
    }
  };

  await visitElements(source, element => {
    if (element.type === 'node') {
      addNode(element);
    } else if (element.type === 'way') {
      addWay(element);
    } else {
      addRelation(element);
    }
  });

  // Ways can reach far beyond the border of an extract, so its addresses mark the area that is complete.
  if (coastlines.length > 0) {
    const bounds = getBounds(addressPositions);
    features.push({ layer: 'sea', paths: closeCoastlines(coastlines, bounds) });
  }
  return features;
}
