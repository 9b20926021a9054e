import type { AreaLayer, LineLayer } from '../../maps/basemap/basemap';

export type MapColors = Record<
  AreaLayer | LineLayer | 'land' | 'label' | 'labelHalo',
  string
>;

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: {
    land: '#EEF1F5',
    sea: '#BFDBFE',
    park: '#D3EEDD',
    water: '#BFDBFE',
    square: '#FAFBFD',
    building: '#E1E6ED',
    railway: '#D3DAE4',
    path: '#FFFFFF',
    street: '#FFFFFF',
    mainStreet: '#FFFFFF',
    label: '#5B6B82',
    labelHalo: '#FFFFFFCC',
  },
  dark: {
    land: '#172033',
    sea: '#14305C',
    park: '#16352F',
    water: '#14305C',
    square: '#27344C',
    building: '#1F2B42',
    railway: '#27344C',
    path: '#2C3A53',
    street: '#313F59',
    mainStreet: '#3A4963',
    label: '#A9B7CC',
    labelHalo: '#172033CC',
  },
};

/** In drawing order. */
export const AREA_LAYERS: AreaLayer[] = [
  'sea',
  'park',
  'water',
  'square',
  'building',
];

/** In drawing order. */
export const LINE_STYLES: {
  layer: LineLayer;
  widthM: number;
  minWidthPx: number;
}[] = [
  { layer: 'railway', widthM: 2, minWidthPx: 0.6 },
  { layer: 'path', widthM: 3, minWidthPx: 0.6 },
  { layer: 'street', widthM: 10, minWidthPx: 1.2 },
  { layer: 'mainStreet', widthM: 17, minWidthPx: 3.5 },
];
