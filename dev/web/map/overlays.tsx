import type { MapLine, MapMarker } from '@bavn/app/src/ports/map';
import { divIcon, type Map as MapInstance, marker, polyline } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

export function MarkerOverlay({
  map,
  position,
  view,
}: MapMarker & { map: MapInstance }) {
  const [container] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    marker(position, {
      icon: divIcon({
        html: container,
        className: 'map-marker',
        iconSize: [0, 0],
      }),
      interactive: false,
      keyboard: false,
    }),
  );
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
  useEffect(() => void layer.setLatLng(position), [layer, position]);
  return createPortal(view, container);
}

export function LineOverlay({
  map,
  path,
  color,
  isDotted,
}: MapLine & { map: MapInstance }) {
  useEffect(() => {
    const layer = polyline(path, {
      color,
      weight: 5,
      dashArray: isDotted ? [0.5, 9] : undefined,
      interactive: false,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, path, color, isDotted]);
  return null;
}
