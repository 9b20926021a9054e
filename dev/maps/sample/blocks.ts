import {
  createLineThrough,
  getSides,
  interpolatePoint,
  type Line,
  locatePoint,
  offsetLine,
  type Point,
  reverseLine,
} from './plane';

export interface Street {
  name?: string;
  highway: 'secondary' | 'tertiary' | 'residential';
  line: Line;
}

/** A street that runs from `startM` to `endM` along its line. */
export interface BoundedStreet extends Street {
  startM: number;
  endM: number;
}

/** A convex, counterclockwise polygon. A vertex has the street of the side that starts at it. */
export type Block = (Point & { street: Street })[];

/** The part of `block` to the left of `line`. The new side lies on `street`. */
export function clipBlock(block: Block, line: Line, street: Street): Block {
  const clippedBlock: Block = [];
  for (const { start, end } of getSides(block)) {
    const startLeftM = locatePoint(line, start).leftM;
    const endLeftM = locatePoint(line, end).leftM;
    if (startLeftM > 0) {
      clippedBlock.push(start);
    }
    if (startLeftM > 0 !== endLeftM > 0) {
      const fraction = startLeftM / (startLeftM - endLeftM);
      const { x, y } = interpolatePoint(start, end, fraction);
      clippedBlock.push({
        x,
        y,
        street: startLeftM > 0 ? street : start.street,
      });
    }
  }
  return clippedBlock;
}

export function insetBlock(block: Block, distanceM: number): Block {
  return getSides(block).reduce((inset, { start, end }) => {
    const line = offsetLine(createLineThrough(start, end), distanceM);
    return clipBlock(inset, line, start.street);
  }, block);
}

/** Lays `street` through those of `blocks` that its line crosses. They must be adjacent. */
export function splitBlocks(blocks: Block[], street: Street) {
  const parts = blocks
    .flatMap(block => [
      clipBlock(block, street.line, street),
      clipBlock(block, reverseLine(street.line), street),
    ])
    .filter(block => block.length > 0);
  const positionsM = parts
    .flat()
    .filter(vertex => vertex.street === street)
    .map(vertex => locatePoint(street.line, vertex).alongM);
  const boundedStreet: BoundedStreet = {
    ...street,
    startM: Math.min(...positionsM),
    endM: Math.max(...positionsM),
  };
  return { parts, boundedStreet };
}
