import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useRef } from 'react';
import { drawBasemap } from './drawBasemap';
import type { MapColors } from './mapStyle';
import type { Shape } from './projectBasemap';

interface Props {
  map: LeafletMap;
  shapes: Shape[];
  colors: MapColors;
}

/** One canvas under Leaflet's layers. A Leaflet layer for each building would take a second to create. */
export function BasemapCanvas({ map, shapes, colors }: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current!;
    let frameId = 0;
    const scheduleDraw = () => {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(() =>
        drawBasemap(canvas, map, shapes, colors),
      );
    };
    scheduleDraw();
    map.on('move resize', scheduleDraw);
    return () => {
      cancelAnimationFrame(frameId);
      map.off('move resize', scheduleDraw);
    };
  }, [map, shapes, colors]);
  return <canvas ref={canvasRef} className="map-basemap" />;
}
