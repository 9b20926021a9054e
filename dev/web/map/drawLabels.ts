import { bounds, LineUtil, type Point, point } from 'leaflet';
import type { MapColors } from './mapStyle';
import type { Shape } from './projectBasemap';

export const LABEL_FONT = '10px Inter-Regular';
const MIN_LABEL_GAP_PX = 26;
const MIN_OVERLAY_GAP_PX = 14;
const EDGE_MARGIN_PX = 8;
/** A part of a street that deviates less than this from a straight line can carry a label. */
const STRAIGHTNESS_TOLERANCE_PX = 2.5;

/** In order of priority. */
const LABELED_LAYERS = [
  { layer: 'water', isArea: true, minZoom: 13.5 },
  { layer: 'mainStreet', isArea: false, minZoom: 13 },
  { layer: 'park', isArea: true, minZoom: 14 },
  { layer: 'square', isArea: true, minZoom: 15 },
  { layer: 'street', isArea: false, minZoom: 15 },
] as const;

interface Viewport {
  size: Point;
  zoom: number;
  toPixel: (shapePoint: Point) => Point;
  /** The app's lines, and its markers as paths of one point, in pixels. */
  overlayPaths: Point[][];
}

/** A straight segment, in pixels, whose middle can carry a label. */
type Baseline = [left: Point, right: Point];

/** A horizontal line through the middle of an area. */
function getAreaAxis({ bounds: area }: Shape): Point[] {
  const { y } = area.getCenter();
  return [point(area.getTopLeft().x, y), point(area.getTopRight().x, y)];
}

/** The visible straight parts of `path`, longest first. */
function getBaselines(path: Point[], viewport: Viewport): Baseline[] {
  const visibleArea = bounds(
    [EDGE_MARGIN_PX, EDGE_MARGIN_PX],
    viewport.size.subtract([EDGE_MARGIN_PX, EDGE_MARGIN_PX]),
  );
  const vertices = LineUtil.simplify(
    path.map(viewport.toPixel),
    STRAIGHTNESS_TOLERANCE_PX,
  );
  return vertices
    .slice(1)
    .map((end, index) =>
      LineUtil.clipSegment(vertices[index]!, end, visibleArea),
    )
    .filter(segment => segment !== false)
    .map(([a, b]): Baseline => (a.x < b.x ? [a, b] : [b, a]))
    .sort((a, b) => b[0].distanceTo(b[1]) - a[0].distanceTo(a[1]));
}

/** Points along the text, for collision tests. */
function sampleLabel([left, right]: Baseline, widthPx: number): Point[] {
  const center = left.add(right).divideBy(2);
  const direction = right.subtract(left).divideBy(left.distanceTo(right));
  return [-0.5, -0.25, 0, 0.25, 0.5].map(fraction =>
    center.add(direction.multiplyBy(fraction * widthPx)),
  );
}

function isNearPath(sample: Point, path: Point[]): boolean {
  return path.some(
    (end, index) =>
      LineUtil.pointToSegmentDistance(sample, path[index - 1] ?? end, end) <
      MIN_OVERLAY_GAP_PX,
  );
}

function drawText(
  context: CanvasRenderingContext2D,
  text: string,
  [left, right]: Baseline,
): void {
  context.save();
  context.translate((left.x + right.x) / 2, (left.y + right.y) / 2);
  context.rotate(Math.atan2(right.y - left.y, right.x - left.x));
  context.strokeText(text, 0, 0);
  context.fillText(text, 0, 0);
  context.restore();
}

/** Draws each name at most once, where it fits and is clear of other names and overlays. */
export function drawLabels(
  context: CanvasRenderingContext2D,
  shapes: Shape[],
  colors: MapColors,
  viewport: Viewport,
): void {
  context.font = LABEL_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = colors.label;
  context.strokeStyle = colors.labelHalo;
  context.lineWidth = 2.5;

  const drawnNames = new Set<string>();
  const occupiedPoints: Point[] = [];
  const isClear = (sample: Point) =>
    occupiedPoints.every(
      other => other.distanceTo(sample) > MIN_LABEL_GAP_PX,
    ) && !viewport.overlayPaths.some(path => isNearPath(sample, path));

  const drawLabel = (name: string, baselines: Baseline[]) => {
    const { width } = context.measureText(name);
    const baseline = baselines
      .filter(([left, right]) => left.distanceTo(right) > width)
      .find(candidate => sampleLabel(candidate, width).every(isClear));
    if (baseline) {
      drawText(context, name, baseline);
      drawnNames.add(name);
      occupiedPoints.push(...sampleLabel(baseline, width));
    }
  };

  const layers = LABELED_LAYERS.filter(
    ({ minZoom }) => viewport.zoom >= minZoom,
  );
  for (const { layer, isArea } of layers) {
    for (const shape of shapes) {
      if (shape.layer === layer && shape.name && !drawnNames.has(shape.name)) {
        const path = isArea ? getAreaAxis(shape) : shape.paths.flat();
        drawLabel(shape.name, getBaselines(path, viewport));
      }
    }
  }
}
