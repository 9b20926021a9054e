import type { Coordinates } from '@bavn/protocol';
import { useEffect, useReducer, useSyncExternalStore } from 'react';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { createMapView } from '../map/createMapView';
import { DeviceBadge } from './DeviceBadge';

const MapView = createMapView(location.origin);
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToColorScheme(onChange: () => void) {
  darkSchemeQuery.addEventListener('change', onChange);
  return () => darkSchemeQuery.removeEventListener('change', onChange);
}

interface Props {
  devices: SimulatedDevice[];
  selectedDevice: SimulatedDevice;
  onPress: (position: Coordinates) => void;
}

export function OverviewMap({ devices, selectedDevice, onPress }: Props) {
  const colorScheme = useSyncExternalStore(subscribeToColorScheme, () =>
    darkSchemeQuery.matches ? 'dark' : 'light',
  );
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const unsubscribes = devices.map(device =>
      device.watchState(
        state => state.position,
        () => requestRender(),
      ),
    );
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }, [devices]);

  const markers = devices.map(device => ({
    id: device.preset.id,
    position: device.getState().position,
    view: (
      <DeviceBadge
        id={device.preset.id}
        isSelected={device === selectedDevice}
      />
    ),
    appearanceKey: String(device === selectedDevice),
  }));
  return (
    <div className="overview-map">
      <MapView
        markers={markers}
        lines={[]}
        focusPoints={markers.map(({ position }) => position)}
        focusKey={selectedDevice.preset.id}
        insets={{ top: 0, bottom: 0 }}
        colorScheme={colorScheme}
        onPress={onPress}
      />
    </div>
  );
}
