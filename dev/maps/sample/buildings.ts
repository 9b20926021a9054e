import type { Random } from '../random';
import { type Block, clipBlock, insetBlock, type Street } from './blocks';
import {
  createLineThrough,
  getCenter,
  getPointAt,
  getSides,
  locatePoint,
  offsetLine,
  type Point,
  reverseLine,
} from './plane';

const SETBACK_M = 9;
const LOT_WIDTH_M = 28;
/** Buildings are detached in the blocks that are farther than this from the center. */
const TOWN_CENTER_RADIUS_M = 1150;
/** A multiple of this has two doors, such as 14A and 14B. */
const TWO_DOOR_INTERVAL = 7;

interface Building {
  outline: Point[];
  door: Point;
  street: Street;
}

/** Lines the sides of `block` with buildings of varying depth. */
export function createBuildings(block: Block, random: Random): Building[] {
  const plot = insetBlock(block, SETBACK_M);
  const center = getCenter(block);
  const isDetached = Math.hypot(center.x, center.y) > TOWN_CENTER_RADIUS_M;

  return getSides(plot).flatMap(({ start, end, lengthM }) => {
    const front = createLineThrough(start, end);
    const lotCount = Math.round(lengthM / LOT_WIDTH_M);
    const createSideWall = (alongM: number) => ({
      origin: getPointAt(front, alongM),
      angle: front.angle + Math.PI / 2,
    });

    return Array.from({ length: lotCount }, (_, index) => {
      const gapM = isDetached || random() < 0.15 ? random(3, 6) : 0;
      const depthM =
        isDetached || random() < 0.75 ? random(11, 16) : random(18, 30);
      const walls = [
        reverseLine(createSideWall((index / lotCount) * lengthM + gapM)),
        createSideWall(((index + 1) / lotCount) * lengthM - gapM),
        reverseLine(offsetLine(front, depthM)),
      ];
      return {
        outline: walls.reduce(
          (lot, wall) => clipBlock(lot, wall, start.street),
          plot,
        ),
        door: getPointAt(front, ((index + 0.5) / lotCount) * lengthM, 2),
        street: start.street,
      };
    });
  });
}

/** Numbers the buildings of one street: odd on the left, even on the right. */
export function numberBuildings(street: Street, buildings: Building[]) {
  const doors = buildings
    .filter(building => building.street.line === street.line)
    .map(({ door }) => ({ door, ...locatePoint(street.line, door) }))
    .sort((a, b) => a.alongM - b.alongM);
  const sides = [
    { firstNumber: 1, sideDoors: doors.filter(({ leftM }) => leftM > 0) },
    { firstNumber: 2, sideDoors: doors.filter(({ leftM }) => leftM < 0) },
  ];
  return sides.flatMap(({ firstNumber, sideDoors }) =>
    sideDoors.flatMap(({ door, alongM, leftM }, index) => {
      const number = firstNumber + 2 * index;
      if (number % TWO_DOOR_INTERVAL !== 0) {
        return [{ door, houseNumber: `${number}` }];
      }
      const secondDoor = getPointAt(street.line, alongM + 7, leftM);
      return [
        { door, houseNumber: `${number}A` },
        { door: secondDoor, houseNumber: `${number}B` },
      ];
    }),
  );
}
