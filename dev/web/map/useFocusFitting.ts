import type { MapViewProps } from '@bavn/app/src/ports/map';
import { latLngBounds, type Map as MapInstance } from 'leaflet';
import { useEffect, useRef } from 'react';

const MAX_FIT_ZOOM = 16;
/** Leaves room for a marker at the edge of the bounds. */
const MARGIN_PX = 40;

/** Fits the viewport to `focusPoints`, except between a pan or zoom and the next change of `focusKey`. */
export function useFocusFitting(
  map: MapInstance | null,
  { focusPoints, focusKey, insets }: MapViewProps,
): void {
  const overriddenFocusKey = useRef<string | null>(null);
  // Numbers, so that a new array with the same bounds does not redraw the map.
  const bounds = latLngBounds(focusPoints);
  const { lat: south, lng: west } = bounds.getSouthWest();
  const { lat: north, lng: east } = bounds.getNorthEast();

  useEffect(() => {
    if (!map) {
      return;
    }
    const stopFitting = () => {
      overriddenFocusKey.current = focusKey;
    };
    const fitViewport = () => {
      const freeHeightPx = map.getSize().y - insets.top - insets.bottom;
      if (overriddenFocusKey.current === focusKey || freeHeightPx <= 0) {
        return;
      }
      overriddenFocusKey.current = null;
      const verticalMarginPx = Math.min(MARGIN_PX, freeHeightPx / 4);
      // A fit fires the same zoom event as a gesture.
      map.off('zoomstart', stopFitting);
      map.fitBounds(latLngBounds([south, west], [north, east]), {
        paddingTopLeft: [MARGIN_PX, insets.top + verticalMarginPx],
        paddingBottomRight: [MARGIN_PX, insets.bottom + verticalMarginPx],
        maxZoom: MAX_FIT_ZOOM,
        animate: false,
      });
      map.on('zoomstart', stopFitting);
    };

    const listeners = {
      dragstart: stopFitting,
      zoomstart: stopFitting,
      resize: fitViewport,
    };
    map.on(listeners);
    fitViewport();
    return () => void map.off(listeners);
  }, [map, south, west, north, east, focusKey, insets.top, insets.bottom]);
}
