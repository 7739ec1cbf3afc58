import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getNativeMapView } from '@/services/map/NativeMapView';
import type { MapCamera, MapMarker, MapViewProps } from '@/types/map';

const mockAnimateToRegion = jest.fn();
const mockRenderMarker = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Marker: (props: object) => {
      mockRenderMarker();
      return <View testID="marker" {...props} />;
    },
    Polyline: (props: object) => <View testID="line" {...props} />,
  };
});

const HELSINKI = { lat: 60.1668, lon: 24.9403 };
const MUNICH_CAMERA: MapCamera = { kind: 'center', center: { lat: 48, lon: 11 }, zoom: 16 };
const MUNICH_EVENT = { nativeEvent: { coordinate: { latitude: 48, longitude: 11 } } };
const CAR: MapMarker = { id: 'car', kind: 'pin', pinType: 'car', point: HELSINKI, label: 'Car' };

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const MapView = getNativeMapView()!;
  const props: MapViewProps = {
    camera: { kind: 'center', center: HELSINKI, zoom: 16 },
    insets: { top: 60, bottom: 200 },
    colorScheme: 'light',
    markers: [],
    showsUserLocation: false,
    ...overrides,
  };
  await render(<MapView {...props} />);
  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
  const map = screen.getByTestId('map');
  await fireEvent(map, 'mapReady');
  mockAnimateToRegion.mockClear();
  mockRenderMarker.mockClear();
  return {
    map,
    updateProps: (changes: Partial<MapViewProps>) =>
      screen.rerender(<MapView {...props} {...changes} />),
  };
}

beforeEach(() => {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: true };
});

it('is unavailable without a Google Maps key on Android only', () => {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: false };

  expect(getNativeMapView() === null).toBe(Platform.OS === 'android');
});

it("hides Android's directions toolbar and keeps the legal label clear of the panels", async () => {
  const { map } = await renderMap();

  expect(map.props).toMatchObject({ toolbarEnabled: false, mapPadding: { top: 60, bottom: 200 } });
});

it('keeps the order of the markers when clustering reorders them', async () => {
  const otherCar = { ...CAR, id: 'other car' };
  const { updateProps } = await renderMap({ markers: [CAR, otherCar] });

  await updateProps({ markers: [otherCar, CAR] });

  const ids = screen.getAllByTestId('marker').map(({ props }) => props.identifier);
  expect(ids).toEqual(['car', 'other car']);
});

it('renders a static map in lite mode and ignores touches on it', async () => {
  const { map } = await renderMap({ isStatic: true });

  expect(map).toHaveProp('liteMode', true);
  expect(screen.root).toHaveProp('pointerEvents', 'none');
});

describe('camera', () => {
  it('reports the requested zoom once the map is ready', async () => {
    const onViewportChange = jest.fn();

    await renderMap({ onViewportChange });

    expect(onViewportChange.mock.lastCall[0].zoom).toBeCloseTo(16);
  });

  it('animates to a new camera', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ camera: MUNICH_CAMERA });

    const [region, durationMs] = mockAnimateToRegion.mock.lastCall;
    expect(region).toMatchObject({ latitude: expect.closeTo(48), longitude: expect.closeTo(11) });
    expect(durationMs).toBeGreaterThan(0);
  });

  it('stays where the user panned when the markers and insets change', async () => {
    const { map, updateProps } = await renderMap();
    await fireEvent(map, 'panDrag');

    await updateProps({ markers: [CAR], insets: { top: 120, bottom: 200 } });

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('does not report its own movement as a gesture', async () => {
    const onUserGesture = jest.fn();
    const { map } = await renderMap({ onUserGesture });

    await fireEvent(map, 'regionChangeStart', {}, { isGesture: false });

    expect(onUserGesture).not.toHaveBeenCalled();
  });

  it('reports a drag as one gesture', async () => {
    const onUserGesture = jest.fn();
    const { map } = await renderMap({ onUserGesture });

    await fireEvent(map, 'panDrag');
    await fireEvent(map, 'panDrag');

    expect(onUserGesture).toHaveBeenCalledTimes(1);
  });

  it.each([4, -356])('reads longitudeDelta %d at the antimeridian', async (longitudeDelta) => {
    const onViewportChange = jest.fn();
    const { map } = await renderMap({ onViewportChange });
    const region = { latitude: -17, longitude: 179, latitudeDelta: 5, longitudeDelta };

    await fireEvent(map, 'regionChangeComplete', region);

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({ west: 177, east: -179 });
  });
});

describe('markers', () => {
  it("puts a pin's tip on its position in Google Maps and Apple Maps", async () => {
    await renderMap({ markers: [CAR] });

    expect(screen.getByTestId('marker').props).toMatchObject({
      anchor: { x: 0.5, y: 44 / 48 },
      centerOffset: { x: 0, y: -20 },
    });
  });

  it('does not render a marker again for equal values and new callbacks', async () => {
    const { updateProps } = await renderMap({ markers: [CAR] });

    await updateProps({ markers: [{ ...CAR, point: { ...HELSINKI } }], onMarkerPress: jest.fn() });

    expect(mockRenderMarker).not.toHaveBeenCalled();
  });

  it('reports a press to the latest callback', async () => {
    const onMarkerPress = jest.fn();
    const { updateProps } = await renderMap({ markers: [CAR] });
    await updateProps({ onMarkerPress });

    await fireEvent.press(screen.getByTestId('marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('car');
  });

  it('reports where a drag ended', async () => {
    const onMarkerDragEnd = jest.fn();
    await renderMap({ markers: [{ ...CAR, isDraggable: true }], onMarkerDragEnd });

    await fireEvent(screen.getByTestId('marker'), 'dragEnd', MUNICH_EVENT);

    expect(onMarkerDragEnd).toHaveBeenCalledWith({ lat: 48, lon: 11 });
  });
});

describe('presses', () => {
  it('reports the point of a long press', async () => {
    const onLongPress = jest.fn();
    const { map } = await renderMap({ onLongPress });

    await fireEvent(map, 'longPress', MUNICH_EVENT);

    expect(onLongPress).toHaveBeenCalledWith({ lat: 48, lon: 11 });
  });

  it('does not report a marker press as a press on the map', async () => {
    const onPress = jest.fn();
    const { map } = await renderMap({ onPress });

    await fireEvent(map, 'press', {
      nativeEvent: { ...MUNICH_EVENT.nativeEvent, action: 'marker-press' },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports the id of a pressed line', async () => {
    const onLinePress = jest.fn();
    const line = { id: 'detour', points: [HELSINKI], color: '#EDA93B', width: 6 };
    await renderMap({ lines: [line], onLinePress });

    await fireEvent.press(screen.getByTestId('line'));

    expect(onLinePress).toHaveBeenCalledWith('detour');
  });
});
