import type { Random } from '../random';
import {
  type Block,
  type BoundedStreet,
  splitBlocks,
  type Street,
} from './blocks';
import {
  BOUNDARY,
  CANAL_LINE,
  MAIN_STREETS,
  PARKS,
  QUAY_OFFSET_M,
  SQUARES,
} from './districtPlan';
import {
  createLineThrough,
  getAreaM2,
  getCenter,
  getSides,
  interpolatePoint,
  type Line,
  locatePoint,
  type Point,
} from './plane';
import { createStreetNames } from './streetNames';

const BLOCK_AREA_RANGE_M2 = [13_000, 26_000] as const;
const MAX_SQUARE_AREA_M2 = 8000;
/** A larger block is split by two crossing streets, which gives through streets. */
const MIN_CROSSROADS_AREA_M2 = 45_000;

export interface DistrictLayout {
  streets: BoundedStreet[];
  builtBlocks: Block[];
  parks: { name: string; lake?: string; block: Block }[];
  squares: { name: string; block: Block }[];
}

function containsPoint(block: Block, point: Point): boolean {
  return getSides(block).every(
    ({ start, end }) =>
      locatePoint(createLineThrough(start, end), point).leftM > 0,
  );
}

function isCanal(block: Block): boolean {
  const { leftM } = locatePoint(CANAL_LINE, getCenter(block));
  return Math.abs(leftM) < QUAY_OFFSET_M;
}

/** Roughly perpendicular to the longest side, and near its middle. */
function chooseSplitLine(block: Block, random: Random): Line {
  const { start, end } = getSides(block).reduce((longest, side) =>
    side.lengthM > longest.lengthM ? side : longest,
  );
  const { angle } = createLineThrough(start, end);
  return {
    origin: interpolatePoint(start, end, random(0.38, 0.62)),
    angle: angle + Math.PI / 2 + random(-0.07, 0.07),
  };
}

function createBoundaryStreets(): BoundedStreet[] {
  return getSides(BOUNDARY).map(({ start, end, lengthM }) => ({
    name: start.name,
    highway: 'tertiary',
    line: createLineThrough(start, end),
    startM: 0,
    endM: lengthM,
  }));
}

/** Splits the district by its main streets, and then recursively by side streets. */
export function layOutDistrict(random: Random): DistrictLayout {
  const streetNames = createStreetNames(random);
  const layout: DistrictLayout = {
    streets: createBoundaryStreets(),
    builtBlocks: [],
    parks: [],
    squares: [],
  };

  const addStreet = (blocks: Block[], street: Street) => {
    const { parts, boundedStreet } = splitBlocks(blocks, street);
    layout.streets.push(boundedStreet);
    return parts;
  };
  const addSideStreet = (blocks: Block[], line: Line) =>
    addStreet(blocks, {
      name: streetNames.pop(),
      highway: 'residential',
      line,
    });

  const splitBlock = (block: Block) => {
    const line = chooseSplitLine(block, random);
    const halves = addSideStreet([block], line);
    const crossLine = {
      origin: getCenter(block),
      angle: line.angle + Math.PI / 2,
    };
    return getAreaM2(block) < MIN_CROSSROADS_AREA_M2
      ? halves
      : addSideStreet(halves, crossLine);
  };

  const fillBlock = (block: Block): void => {
    const areaM2 = getAreaM2(block);
    const park = PARKS.find(position => containsPoint(block, position));
    const square = SQUARES.find(position => containsPoint(block, position));
    if (park && areaM2 < park.maxAreaM2) {
      layout.parks.push({ ...park, block });
    } else if (
      areaM2 > (square ? MAX_SQUARE_AREA_M2 : random(...BLOCK_AREA_RANGE_M2))
    ) {
      splitBlock(block).forEach(fillBlock);
    } else if (square) {
      layout.squares.push({ ...square, block });
    } else {
      layout.builtBlocks.push(block);
    }
  };

  const district = layout.streets.map(street => ({
    ...street.line.origin,
    street,
  }));
  MAIN_STREETS.reduce(addStreet, [district])
    .filter(block => !isCanal(block))
    .forEach(fillBlock);
  return layout;
}
