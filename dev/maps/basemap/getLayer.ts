import type { OsmTags } from '@bavn/server/src/places/osm/elements';
import type { AreaLayer, LineLayer } from './basemap';

const GREEN_PATTERN =
  /^(park|garden|pitch|grass|forest|wood|meadow|cemetery|allotments|recreation_ground|village_green|scrub)$/;
const WATER_PATTERN = /^(water|riverbank|dock|basin|reservoir)$/;
const MAIN_STREET_PATTERN = /^(motorway|trunk|primary|secondary|tertiary)/;
const STREET_PATTERN =
  /^(residential|unclassified|living_street|pedestrian|road)$/;
const PATH_PATTERN = /^(service|track|footway|path|cycleway|steps|bridleway)$/;

export function getAreaLayer(tags: OsmTags): AreaLayer | null {
  const landCovers = [tags.natural, tags.waterway, tags.landuse, tags.leisure];
  const hasLandCover = (pattern: RegExp) =>
    landCovers.some(value => pattern.test(value ?? ''));
  if (tags.building) {
    return 'building';
  }
  if (hasLandCover(WATER_PATTERN)) {
    return 'water';
  }
  if (hasLandCover(GREEN_PATTERN)) {
    return 'park';
  }
  const isSquare =
    tags.place === 'square' || (tags.highway && tags.area === 'yes');
  return isSquare ? 'square' : null;
}

export function getLineLayer(tags: OsmTags): LineLayer | null {
  const { highway = '', railway, tunnel } = tags;
  if (tunnel === 'yes') {
    return null;
  }
  if (MAIN_STREET_PATTERN.test(highway)) {
    return 'mainStreet';
  }
  if (STREET_PATTERN.test(highway)) {
    return 'street';
  }
  if (PATH_PATTERN.test(highway)) {
    return 'path';
  }
  return railway === 'rail' ? 'railway' : null;
}
