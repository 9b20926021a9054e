.map,
.map-basemap,
.map-overlays.leaflet-container {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: none;
}

/* Keeps Leaflet's z-indexes below the app's sheets. */
.map {
  isolation: isolate;
}

.map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
}

.map-credit {
  position: absolute;
  right: 4px;
  z-index: 1000;
  margin-bottom: 4px;
  padding: 0 4px;
  border-radius: 4px;
  font:
    9px/14px Inter-Regular,
    sans-serif;
  pointer-events: none;
}
