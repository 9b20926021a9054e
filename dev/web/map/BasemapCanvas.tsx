import type { Map as MapInstance } from 'leaflet';
import { useEffect, useRef } from 'react';
import { drawBasemap } from './drawBasemap';
import type { MapColors } from './mapStyle';
import type { Shape } from './projectBasemap';

/** A new line or marker can displace a street name. */
const REDRAW_EVENTS = 'move resize layeradd';

interface Props {
  map: MapInstance;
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
    map.on(REDRAW_EVENTS, scheduleDraw);
    return () => {
      cancelAnimationFrame(frameId);
      map.off(REDRAW_EVENTS, scheduleDraw);
    };
  }, [map, shapes, colors]);
  return <canvas ref={canvasRef} className="map-basemap" />;
}
