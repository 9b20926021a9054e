import { fireEvent, render, screen } from '@testing-library/react-native';
import { type Ref, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type MapView from 'react-native-maps';
import type {
  MapMarkerProps,
  MapViewProps as LibraryProps,
} from 'react-native-maps';
import { NativeMapView } from '../../src/device/NativeMapView';
import type { MapViewProps } from '../../src/ports/map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: MockMapView,
  Marker: MockMarker,
}));

const map: jest.Mocked<Pick<MapView, 'fitToCoordinates'>> = {
  fitToCoordinates: jest.fn(),
};

const onMarkerMount = jest.fn();

function MockMapView({
  ref,
  children,
}: LibraryProps & { ref: Ref<typeof map> }) {
  useImperativeHandle(ref, () => map);
  return <View testID="map">{children}</View>;
}

function MockMarker({ children }: MapMarkerProps) {
  useEffect(() => void onMarkerMount(), []);
  return children;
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

test.each([
  ['appearance', { appearanceKey: 'stale' }, 1],
  ['position', { position: { lat: 55.69, lng: 12.57 } }, 0],
])(
  'a change of %s (%j) remounts a marker %i times',
  (_name, change, expected) => {
    const marker = {
      id: 'helper',
      position: { lat: 55.68, lng: 12.57 },
      view: <View />,
      appearanceKey: 'live',
    };
    render(<NativeMapView {...props} markers={[marker]} />);
    onMarkerMount.mockClear();

    screen.rerender(
      <NativeMapView {...props} markers={[{ ...marker, ...change }]} />,
    );

    expect(onMarkerMount).toHaveBeenCalledTimes(expected);
  },
);
