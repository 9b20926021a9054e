import { createHash } from 'node:crypto';
import type { MapSource } from '@bavn/server/src/places/osm/elements';
import { createRandom, type Random } from '../random';
import { insetBlock } from './blocks';
import { createBuildings, numberBuildings } from './buildings';
import { CANAL_LINE, LANDMARKS, QUAY_OFFSET_M } from './districtPlan';
import { ElementWriter } from './ElementWriter';
import { type DistrictLayout, layOutDistrict } from './layOutDistrict';
import { getPointAt, locatePoint } from './plane';
import { writePark } from './writePark';
import { writeStreets } from './writeStreets';

const SEED = 1167;
const GREEN_COURTYARD_FRACTION = 0.22;
const COURTYARD_INSET_M = 20;
const CANAL_HALF_LENGTH_M = 2400;
const CANAL_HALF_WIDTH_M = QUAY_OFFSET_M - 10;

function writeCanal(writer: ElementWriter): void {
  const outline = [
    getPointAt(CANAL_LINE, -CANAL_HALF_LENGTH_M, -CANAL_HALF_WIDTH_M),
    getPointAt(CANAL_LINE, CANAL_HALF_LENGTH_M, -CANAL_HALF_WIDTH_M),
    getPointAt(CANAL_LINE, CANAL_HALF_LENGTH_M, CANAL_HALF_WIDTH_M),
    getPointAt(CANAL_LINE, -CANAL_HALF_LENGTH_M, CANAL_HALF_WIDTH_M),
  ];
  writer.addArea(outline, { natural: 'water' });
}

function writeBuildings(
  writer: ElementWriter,
  { builtBlocks, streets }: DistrictLayout,
  random: Random,
): void {
  const buildings = builtBlocks.flatMap(block =>
    createBuildings(block, random),
  );
  for (const { outline } of buildings) {
    writer.addArea(outline, { building: 'yes' });
  }
  for (const street of streets) {
    for (const { door, houseNumber } of numberBuildings(street, buildings)) {
      const isNorthOfCanal = locatePoint(CANAL_LINE, door).leftM > 0;
      writer.addNode(door, {
        'addr:street': street.name,
        'addr:housenumber': houseNumber,
        'addr:postcode': isNorthOfCanal ? '2010' : '2020',
        'addr:city': isNorthOfCanal ? 'Bavneby N' : 'Bavneby S',
      });
    }
  }
}

/** Generates Bavneby, an invented district about 3 km across. The result is the same on every run. */
export function createSampleSource(): MapSource {
  const random = createRandom(SEED);
  const layout = layOutDistrict(random);
  const writer = new ElementWriter();

  const parkEntrances = layout.parks.flatMap(park =>
    writePark(writer, park, random),
  );
  writeStreets(writer, layout.streets, parkEntrances);
  writeCanal(writer);
  writeBuildings(writer, layout, random);
  for (const block of layout.builtBlocks) {
    if (random() < GREEN_COURTYARD_FRACTION) {
      writer.addArea(insetBlock(block, COURTYARD_INSET_M), {
        landuse: 'grass',
      });
    }
  }
  for (const { name, block } of layout.squares) {
    writer.addArea(block, { place: 'square', name });
  }
  for (const landmark of LANDMARKS) {
    writer.addNode(landmark, landmark.tags);
  }

  const elements = [...writer.nodes, ...writer.ways];
  const hash = createHash('sha256').update(JSON.stringify(elements));
  return {
    fingerprint: `sample ${hash.digest('hex')}`,
    readBatches: () => [{ elements, progress: 1 }],
  };
}
