import type { Coordinates, PlaceKind } from '@bavn/protocol';
import { parseHouseNumber } from '../houseNumber';
import type { AddressRow } from '../tables';
import { isWalkableWay } from './access';
import type { OsmTags } from './elements';

const MAX_TAG_LENGTH = 255;
const ALIAS_KEYS = ['alt_name', 'short_name', 'official_name', 'name:en'];
const LANDMARK_KEYS = [
  'amenity',
  'building',
  'historic',
  'leisure',
  'shop',
  'tourism',
];
const TOWN_TYPES = ['city', 'town', 'village', 'hamlet', 'suburb', 'quarter'];

function cleanText(text = ''): string {
  return text
    .slice(0, MAX_TAG_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

function getPlaceKind(tags: OsmTags): PlaceKind | null {
  if (tags.railway === 'station' || tags.railway === 'halt') {
    return 'station';
  }
  if (TOWN_TYPES.includes(tags.place ?? '')) {
    return 'town';
  }
  if (isWalkableWay(tags) || tags.place === 'square') {
    return 'street';
  }
  return LANDMARK_KEYS.some(key => key in tags) ? 'landmark' : null;
}

export function parseNameTags(
  tags: OsmTags,
): { kind: PlaceKind; name: string; aliases: string[] } | null {
  const name = cleanText(tags.name);
  const kind = name ? getPlaceKind(tags) : null;
  if (!kind) {
    return null;
  }
  const aliases = ALIAS_KEYS.flatMap(key => tags[key]?.split(';') ?? []);
  return { kind, name, aliases: aliases.map(cleanText) };
}

export function parseAddressTags(
  tags: OsmTags,
): Omit<AddressRow, keyof Coordinates> | null {
  const street = cleanText(tags['addr:street'] ?? tags['addr:place']);
  const houseNumber = street
    ? parseHouseNumber(cleanText(tags['addr:housenumber']))
    : null;
  return (
    houseNumber && {
      ...houseNumber,
      street,
      postcode: cleanText(tags['addr:postcode']),
      town: cleanText(tags['addr:city']),
    }
  );
}
