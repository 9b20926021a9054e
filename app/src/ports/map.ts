import type { Coordinates } from '@bavn/protocol';
import type { ReactElement } from 'react';

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Rendered centered on `position`. It must not depend on React context. */
  view: ReactElement;
  /** Changes whenever `view` renders differently. */
  appearanceKey: string;
}

export interface MapLine {
  id: string;
  path: Coordinates[];
  color: string;
  isDotted: boolean;
}

/** The map fills its parent. */
export interface MapViewProps {
  markers: MapMarker[];
  lines: MapLine[];
  /** Non-empty. The viewport fits these until the member pans or zooms. */
  focusPoints: Coordinates[];
  /** A change of value re-enables fitting after a pan or zoom. */
  focusKey: string;
  /** Margins, in points, that `focusPoints` and the attribution stay out of. */
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  onPress?: (position: Coordinates) => void;
}
