import type { OsmTags } from './elements';

/** Open to pedestrians in Denmark unless a tag says otherwise. */
const WALKABLE_HIGHWAYS = new Set([
  'trunk',
  'trunk_link',
  'primary',
  'primary_link',
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'road',
  'track',
  'pedestrian',
  'footway',
  'path',
  'steps',
  'cycleway',
  'bridleway',
]);
const DENIED_ACCESS = new Set(['no', 'private', 'military', 'use_sidepath']);

function isAccessDenied(tags: OsmTags): boolean {
  return DENIED_ACCESS.has(tags.foot ?? tags.access ?? 'yes');
}

export function isWalkableWay(tags: OsmTags): boolean {
  return (
    WALKABLE_HIGHWAYS.has(tags.highway ?? '') &&
    tags.motorroad !== 'yes' &&
    !isAccessDenied(tags)
  );
}

export function isClosedBarrier(tags: OsmTags): boolean {
  return (
    tags.barrier !== undefined &&
    (tags.locked === 'yes' || isAccessDenied(tags))
  );
}
