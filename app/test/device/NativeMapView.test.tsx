import { fireEvent, render, screen } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type MapView from 'react-native-maps';
import type { MapViewProps as LibraryProps } from 'react-native-maps';
import { NativeMapView } from '../../src/device/NativeMapView';
import type { MapViewProps } from '../../src/ports/map';

jest.mock('react-native-maps', () => MockMapView);

const map: jest.Mocked<Pick<MapView, 'fitToCoordinates'>> = {
  fitToCoordinates: jest.fn(),
};

function MockMapView({ ref }: LibraryProps & { ref: Ref<typeof map> }) {
  useImperativeHandle(ref, () => map);
  return <View testID="map" />;
}

const props: MapViewProps = {
  markers: [],
  lines: [],
  focusPoints: [{ lat: 55.68, lng: 12.57 }],
  focusKey: 'first',
  insets: { top: 60, bottom: 200 },
  colorScheme: 'light',
};
const movedPoints = [{ lat: 55.69, lng: 12.57 }];

function renderMap(height = 600) {
  map.fitToCoordinates.mockClear();
  render(<NativeMapView {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function panMap() {
  fireEvent(
    screen.getByTestId('map'),
    'regionChangeStart',
    {},
    { isGesture: true },
  );
}

test('follows moving focus points', () => {
  renderMap();

  screen.rerender(<NativeMapView {...props} focusPoints={movedPoints} />);

  expect(map.fitToCoordinates.mock.lastCall![0]).toContainEqual({
    latitude: 55.69,
    longitude: 12.57,
  });
});

test('stops following after a gesture', () => {
  renderMap();
  panMap();

  screen.rerender(<NativeMapView {...props} focusPoints={movedPoints} />);

  expect(map.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('follows again when focusKey changes', () => {
  renderMap();
  panMap();

  screen.rerender(<NativeMapView {...props} focusKey="second" />);

  expect(map.fitToCoordinates).toHaveBeenCalledTimes(2);
});

test('does not fit when the insets leave no room', () => {
  renderMap(300);

  expect(map.fitToCoordinates).not.toHaveBeenCalled();
});
