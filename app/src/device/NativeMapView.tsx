import { type Coordinates, offsetCoordinates } from '@bavn/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';
import type { MapViewProps } from '../ports/map';

const FIT_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };
/** Without a minimum extent, a single point is shown at the maximum zoom. */
const MIN_FIT_RADIUS_M = 150;
const INITIAL_SPAN_DEGREES = 0.01;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const LINE_WIDTH = 5;
const DOT_PATTERN = [1, 10];

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function getFitCoordinates(points: Coordinates[]): LatLng[] {
  const center = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
  const minimumExtent = [-MIN_FIT_RADIUS_M, MIN_FIT_RADIUS_M].map(offsetM =>
    offsetCoordinates(center, { northM: offsetM, eastM: offsetM }),
  );
  return [...points, ...minimumExtent].map(toLatLng);
}

export function NativeMapView({
  markers,
  lines,
  focusPoints,
  focusKey,
  insets,
  colorScheme,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isFollowingRef = useRef(true);
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [firstPoint] = focusPoints;

  // Google Maps throws when the padding leaves no room for the bounds.
  const fitHeight =
    height - insets.top - insets.bottom - FIT_PADDING.top - FIT_PADDING.bottom;
  const fitViewport = useEffectEvent(() => {
    if (isMapReady && fitHeight > 0 && isFollowingRef.current) {
      mapRef.current?.fitToCoordinates(getFitCoordinates(focusPoints), {
        edgePadding: FIT_PADDING,
      });
    }
  });
  const focusSignature = JSON.stringify(focusPoints);

  useEffect(() => {
    isFollowingRef.current = true;
  }, [focusKey]);
  useEffect(() => {
    fitViewport();
  }, [focusKey, focusSignature, fitHeight, isMapReady]);

  function stopFollowing(): void {
    isFollowingRef.current = false;
  }

  function handlePress(event: { nativeEvent: { coordinate: LatLng } }): void {
    const { latitude, longitude } = event.nativeEvent.coordinate;
    onPress?.({ lat: latitude, lng: longitude });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      // Apple Maps does not report `isGesture`.
      onTouchMove={Platform.OS === 'ios' ? stopFollowing : undefined}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={
          firstPoint && {
            ...toLatLng(firstPoint),
            latitudeDelta: INITIAL_SPAN_DEGREES,
            longitudeDelta: INITIAL_SPAN_DEGREES,
          }
        }
        mapPadding={isMapReady ? { ...insets, left: 0, right: 0 } : undefined}
        userInterfaceStyle={colorScheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeStart={(_, { isGesture }) => {
          if (isGesture) {
            stopFollowing();
          }
        }}
        onDoublePress={stopFollowing}
        onPress={handlePress}
        // Google Maps reports a tap on a place label separately.
        onPoiClick={handlePress}
      >
        {lines.map(line => (
          <Polyline
            key={line.id}
            coordinates={line.path.map(toLatLng)}
            strokeColor={line.color}
            strokeWidth={LINE_WIDTH}
            lineCap="round"
            lineDashPattern={line.isDotted ? DOT_PATTERN : undefined}
          />
        ))}
        {markers.map((marker, index) => (
          <Marker
            // Android draws the view into a bitmap, and redraws it only after
            // a layout change. A change of color needs a new marker.
            key={`${marker.id}:${marker.appearanceKey}`}
            coordinate={toLatLng(marker.position)}
            anchor={CENTER_ANCHOR}
            zIndex={index}
          >
            {/* The marker takes its size from its first native child. */}
            <View collapsable={false}>{marker.view}</View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
}
