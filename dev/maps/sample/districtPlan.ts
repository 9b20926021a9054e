// The hand-placed parts of the sample district. All names are invented.
import type { OsmTags } from '@bavn/server/src/places/osm/elements';
import type { Street } from './blocks';
import { createLine, offsetLine, type Point } from './plane';

/** Counterclockwise. Each vertex names the boundary street that starts at it. */
export const BOUNDARY = [
  { x: 1560, y: -520, name: 'Østre Bavnering' },
  { x: 1500, y: 760, name: 'Fælledringen' },
  { x: 640, y: 1560, name: 'Nordre Bavnering' },
  { x: -760, y: 1520, name: 'Møllebakkeringen' },
  { x: -1560, y: 600, name: 'Vestre Bavnering' },
  { x: -1500, y: -740, name: 'Teglgårdsringen' },
  { x: -600, y: -1540, name: 'Søndre Bavnering' },
  { x: 740, y: -1500, name: 'Strandengsringen' },
];

export const CANAL_LINE = createLine(200, -330, 32);
export const QUAY_OFFSET_M = 48;

/** Each crosses the whole district, so one that meets the canal has a bridge. */
export const MAIN_STREETS: Street[] = [
  {
    name: 'Nørre Kanalkaj',
    highway: 'residential',
    line: offsetLine(CANAL_LINE, QUAY_OFFSET_M),
  },
  {
    name: 'Søndre Kanalkaj',
    highway: 'residential',
    line: offsetLine(CANAL_LINE, -QUAY_OFFSET_M),
  },
  { name: 'Bavnebrogade', highway: 'secondary', line: createLine(0, 0, 112) },
  {
    name: 'A.C. Lærkes Boulevard',
    highway: 'secondary',
    line: createLine(0, 190, 17),
  },
  { name: 'Møllebrogade', highway: 'secondary', line: createLine(-560, 0, 79) },
  { name: 'Ålebrogade', highway: 'secondary', line: createLine(640, 0, 133) },
  {
    name: 'Gammel Fælledvej',
    highway: 'tertiary',
    line: createLine(0, 860, -6),
  },
  {
    name: 'Sankt Thøgers Allé',
    highway: 'tertiary',
    line: createLine(0, -980, 9),
  },
  { name: 'Færgebrogade', highway: 'tertiary', line: createLine(1020, 0, 84) },
  {
    name: 'Store Tårngade',
    highway: 'tertiary',
    line: createLine(-1080, 0, 101),
  },
];

/** Each takes the block that contains its position, once that is smaller than `maxAreaM2`. */
export const PARKS = [
  { name: 'Bavneparken', x: -300, y: 450, maxAreaM2: 1e6, lake: 'Åkandesøen' },
  { name: 'Kløverhaven', x: 290, y: 60, maxAreaM2: 50_000 },
  { name: 'Rebslagerlunden', x: -330, y: -260, maxAreaM2: 50_000 },
  {
    name: 'Søndre Fælled',
    x: 640,
    y: -600,
    maxAreaM2: 2e5,
    lake: 'Gåsedammen',
  },
  { name: 'Møllehaven', x: 480, y: 1080, maxAreaM2: 120_000 },
  { name: 'Tjørnelunden', x: -1250, y: -380, maxAreaM2: 120_000 },
  { name: 'Vægterhaven', x: 700, y: 560, maxAreaM2: 50_000 },
];

/** Each takes the finished block that contains its position. */
export const SQUARES = [
  { name: 'Bavnetorvet', x: 30, y: 130 },
  { name: 'Fisketorvet ved Kajen', x: 420, y: -90 },
  { name: 'Gråspurvetorv', x: -760, y: -120 },
];

export const LANDMARKS: (Point & { tags: OsmTags })[] = [
  { x: 10, y: 215, tags: { railway: 'station', name: 'Bavneport' } },
  { x: -540, y: -40, tags: { amenity: 'library', name: 'Møllebro Bibliotek' } },
  { x: 560, y: 120, tags: { amenity: 'school', name: 'Ålebro Skole' } },
  { x: 105, y: -215, tags: { amenity: 'cafe', name: 'Café Natuglen' } },
];
