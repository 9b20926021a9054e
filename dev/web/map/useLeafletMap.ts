import { Map as MapInstance } from 'leaflet';
import { type RefObject, useEffect, useState } from 'react';
import { DISTRICT_CENTER } from '../device/deviceState';

/** Creates a map that follows the size of its container. `null` during the first render. */
export function useLeafletMap(
  containerRef: RefObject<HTMLElement | null>,
): MapInstance | null {
  const [mountedMap, setMountedMap] = useState<MapInstance | null>(null);
  useEffect(() => {
    const container = containerRef.current!;
    const map = new MapInstance(container, {
      center: DISTRICT_CENTER,
      zoom: 15,
      minZoom: 5,
      maxZoom: 19,
      zoomSnap: 0,
      // The basemap is redrawn for each frame, and would not follow a CSS transition.
      zoomAnimation: false,
      attributionControl: false,
      zoomControl: false,
      keyboard: false,
      trackResize: false,
    });
    const resizeObserver = new ResizeObserver(() => map.invalidateSize());
    resizeObserver.observe(container);
    setMountedMap(map);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, [containerRef]);
  return mountedMap;
}
