import { type Bounds, bounds, CRS, latLng, type Point } from 'leaflet';
import type { Basemap, BasemapFeature } from '../../maps/basemap/basemap';

/** The zoom level whose pixels are the unit of `Shape`. */
export const SHAPE_ZOOM = 16;
/** In Denmark. */
export const METERS_PER_SHAPE_UNIT = 1.35;

export interface Shape extends Omit<BasemapFeature, 'paths'> {
  paths: Point[][];
  bounds: Bounds;
}

export interface ProjectedBasemap {
  credit: string;
  shapes: Shape[];
}

/** Projects once, so that drawing a frame only scales and translates. */
export function projectBasemap({
  credit,
  features,
}: Basemap): ProjectedBasemap {
  const shapes = features.map(({ layer, name, paths }) => {
    const projectedPaths = paths.map(path =>
      path.map(position =>
        CRS.EPSG3857.latLngToPoint(latLng(position), SHAPE_ZOOM),
      ),
    );
    return {
      layer,
      name,
      paths: projectedPaths,
      bounds: bounds(projectedPaths.flat()),
    };
  });
  return { credit, shapes };
}
