import 'leaflet/dist/leaflet.css';
import './map.css';
import type { MapViewProps } from '@bavn/app/src/ports/map';
import type { LeafletMouseEvent } from 'leaflet';
import { type ComponentType, useEffect, useRef, useState } from 'react';
import { type Basemap, BASEMAP_PATH } from '../../maps/basemap/basemap';
import { BasemapCanvas } from './BasemapCanvas';
import { LABEL_FONT } from './drawLabels';
import { MAP_COLORS } from './mapStyle';
import { LineOverlay, MarkerOverlay } from './overlays';
import { projectBasemap, type ProjectedBasemap } from './projectBasemap';
import { useFocusFitting } from './useFocusFitting';
import { useLeafletMap } from './useLeafletMap';

async function fetchBasemap(serverUrl: string): Promise<ProjectedBasemap> {
  const [response] = await Promise.all([
    fetch(serverUrl + BASEMAP_PATH),
    document.fonts.load(LABEL_FONT),
  ]);
  return projectBasemap((await response.json()) as Basemap);
}

/** The browser's map. It draws the dev server's map data, with no tile server and no WebGL. */
export function createMapView(serverUrl: string): ComponentType<MapViewProps> {
  let basemapRequest: Promise<ProjectedBasemap> | null = null;

  function useBasemap(): ProjectedBasemap | null {
    const [basemap, setBasemap] = useState<ProjectedBasemap | null>(null);
    useEffect(() => {
      basemapRequest ??= fetchBasemap(serverUrl);
      // After a failure, markers and lines still show, and the next map retries.
      basemapRequest.then(setBasemap, () => (basemapRequest = null));
    }, []);
    return basemap;
  }

  return function MapView(props) {
    const { markers, lines, insets, colorScheme, onPress } = props;
    const colors = MAP_COLORS[colorScheme];
    const containerRef = useRef<HTMLDivElement>(null);
    const map = useLeafletMap(containerRef);
    const basemap = useBasemap();
    useFocusFitting(map, props);

    useEffect(() => {
      const handleClick = ({ latlng }: LeafletMouseEvent) => {
        const { lat, lng } = latlng.wrap();
        onPress?.({ lat, lng });
      };
      map?.on('click', handleClick);
      return () => void map?.off('click', handleClick);
    }, [map, onPress]);

    return (
      <div
        className="map"
        data-testid="map"
        style={{ background: colors.land }}
      >
        {map && basemap && (
          <BasemapCanvas map={map} shapes={basemap.shapes} colors={colors} />
        )}
        <div ref={containerRef} className="map-overlays" />
        {map &&
          lines.map(line => <LineOverlay key={line.id} map={map} {...line} />)}
        {map &&
          markers.map(marker => (
            <MarkerOverlay key={marker.id} map={map} {...marker} />
          ))}
        {basemap && (
          <div
            className="map-credit"
            style={{
              bottom: insets.bottom,
              color: colors.label,
              background: colors.labelHalo,
            }}
          >
            {basemap.credit}
          </div>
        )}
      </div>
    );
  };
}
