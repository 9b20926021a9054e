export const BASEMAP_PATH = '/dev/basemap';

export type Position = [lat: number, lng: number];

export type AreaLayer = 'sea' | 'park' | 'water' | 'square' | 'building';
export type LineLayer = 'railway' | 'path' | 'street' | 'mainStreet';

export interface BasemapFeature {
  layer: AreaLayer | LineLayer;
  name?: string;
  /** One path for a line. The rings of an area, which are filled by the even-odd rule. */
  paths: Position[][];
}

/** What the browser's map draws in place of a tile server. */
export interface Basemap {
  credit: string;
  features: BasemapFeature[];
}
