import {
  bounds,
  type LatLng,
  type Map as MapInstance,
  Marker,
  type Point,
  Polyline,
} from 'leaflet';
import { drawLabels } from './drawLabels';
import { AREA_LAYERS, LINE_STYLES, type MapColors } from './mapStyle';
import {
  METERS_PER_SHAPE_UNIT,
  type Shape,
  SHAPE_ZOOM,
} from './projectBasemap';

const MIN_BUILDING_ZOOM = 13.5;

function getOverlayPaths(map: MapInstance): Point[][] {
  const paths: LatLng[][] = [];
  map.eachLayer(layer => {
    if (layer instanceof Marker) {
      paths.push([layer.getLatLng()]);
    } else if (layer instanceof Polyline) {
      paths.push(layer.getLatLngs() as LatLng[]);
    }
  });
  return paths.map(path =>
    path.map(position => map.latLngToContainerPoint(position)),
  );
}

/** Draws the part of `shapes` that is in the viewport of `map`. */
export function drawBasemap(
  canvas: HTMLCanvasElement,
  map: MapInstance,
  shapes: Shape[],
  colors: MapColors,
): void {
  const size = map.getSize();
  const scale = map.getZoomScale(map.getZoom(), SHAPE_ZOOM);
  const topLeft = map.project(map.containerPointToLatLng([0, 0]), SHAPE_ZOOM);
  const viewport = bounds(topLeft, topLeft.add(size.divideBy(scale)));
  const toPixel = (point: Point) => point.subtract(topLeft).multiplyBy(scale);
  const hasBuildings = map.getZoom() >= MIN_BUILDING_ZOOM;
  const visibleShapes = shapes.filter(
    shape =>
      (hasBuildings || shape.layer !== 'building') &&
      viewport.intersects(shape.bounds),
  );

  canvas.width = size.x * devicePixelRatio;
  canvas.height = size.y * devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  const drawLayer = (layer: Shape['layer'], paintPath: () => void) => {
    for (const shape of visibleShapes.filter(other => other.layer === layer)) {
      context.beginPath();
      for (const path of shape.paths) {
        path
          .map(toPixel)
          .forEach(({ x, y }, index) =>
            index === 0 ? context.moveTo(x, y) : context.lineTo(x, y),
          );
      }
      paintPath();
    }
  };

  for (const layer of AREA_LAYERS) {
    context.fillStyle = colors[layer];
    drawLayer(layer, () => context.fill('evenodd'));
  }
  for (const { layer, widthM, minWidthPx } of LINE_STYLES) {
    const widthPx = (widthM / METERS_PER_SHAPE_UNIT) * scale;
    context.strokeStyle = colors[layer];
    context.lineWidth = Math.max(minWidthPx, widthPx);
    drawLayer(layer, () => context.stroke());
  }
  drawLabels(context, visibleShapes, colors, {
    size,
    zoom: map.getZoom(),
    toPixel,
    overlayPaths: getOverlayPaths(map),
  });
}
