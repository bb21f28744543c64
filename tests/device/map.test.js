import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Image, Platform } from 'react-native';
import NativeMapView from 'react-native-maps';

import { getFittingCamera } from '../../src/device/map/camera';
import MapView from '../../src/device/map/MapView';
import Marker from '../../src/device/map/Marker';
import Route from '../../src/device/map/Route';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const CENTER = { lat: 60, lng: 9 };
// At zoom 16, 256 pt span 360 / 2^16 degrees of longitude.
const REGION = { latitude: 60, longitude: 9, latitudeDelta: 0.005, longitudeDelta: 360 / 2 ** 16 };
const TILES = { directory: '/cache/tiles/milano', tileSize: 512, minZoom: 11, maxZoom: 16 };

const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion');
const coordinateForPoint = jest.spyOn(NativeMapView.prototype, 'coordinateForPoint');

function getHostProps(propName) {
  return screen.root.queryAll(({ props }) => props[propName] !== undefined)[0]?.props;
}

function emitMapEvent(handlerName, nativeEvent) {
  return act(async () => getHostProps('initialRegion')[handlerName]({ nativeEvent }));
}

async function renderMap(props, { isReady = true } = {}) {
  await render(<MapView initialCenter={CENTER} {...props} />);
  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 256, height: 812 } } });
  if (isReady) await emitMapEvent('onMapReady');
}

beforeEach(() => {
  animateToRegion.mockReset().mockImplementation(() => {});
  coordinateForPoint.mockReset().mockResolvedValue({ latitude: 60.001, longitude: 9.001 });
});

describe('camera', () => {
  test('opens at zoom 16 in the area that the padding leaves', async () => {
    await renderMap({ padding: { top: 100, bottom: 200 } });

    expect(getHostProps('initialRegion').initialRegion).toEqual({
      latitude: 60,
      longitude: 9,
      latitudeDelta: expect.closeTo(0.005493, 6),
      longitudeDelta: expect.closeTo(0.005493, 6),
    });
  });

  test('applies an early move once the map is ready', async () => {
    const ref = createRef();
    await renderMap({ ref }, { isReady: false });
    await act(async () => ref.current.moveTo({ lat: 41.9, lng: 12.5 }));

    await emitMapEvent('onMapReady');

    expect(animateToRegion.mock.calls).toEqual([
      [expect.objectContaining({ latitude: 41.9, longitude: 12.5 }), 400],
    ]);
  });

  test('moves without animation when the system asks for reduced motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    const ref = createRef();
    await renderMap({ ref });

    await act(async () => ref.current.moveTo({ lat: 41.9, lng: 12.5 }));

    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 41.9 }),
      0,
    );
  });

  test('stays where it is when initialCenter changes', async () => {
    await renderMap();
    animateToRegion.mockClear();

    await screen.rerender(<MapView initialCenter={{ lat: 41.9, lng: 12.5 }} />);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('fits a single position at zoom 16.5', () => {
    expect(getFittingCamera([CENTER], { width: 384, height: 500 })).toEqual({
      center: CENTER,
      zoom: 16.5,
    });
  });

  test('fits distant positions with a margin', () => {
    const positions = [CENTER, { lat: 60, lng: 9 + 360 / 2 ** 14 }];

    expect(getFittingCamera(positions, { width: 384, height: 500 }).zoom).toBe(14);
  });
});

describe('events', () => {
  test('reports the coordinate under the centre of the uncovered area', async () => {
    const onCenterChange = jest.fn();
    await renderMap({ onCenterChange, padding: { top: 100, bottom: 200 } });

    await emitMapEvent('onRegionChangeComplete', { region: REGION });

    expect(coordinateForPoint).toHaveBeenCalledWith({ x: 128, y: 356 });
    expect(onCenterChange).toHaveBeenCalledWith({ lat: 60.001, lng: 9.001 });
  });

  test('recognises a drag that Google Maps flags as a gesture', async () => {
    const onPanStart = jest.fn();
    await renderMap({ onPanStart });

    await emitMapEvent('onRegionChangeStart', { region: REGION, isGesture: true });

    expect(onPanStart).toHaveBeenCalledTimes(1);
  });

  test('recognises a drag on Apple Maps by the touch', async () => {
    const onPanStart = jest.fn();
    await renderMap({ onPanStart });

    await fireEvent(screen.root, 'touchStart');
    await emitMapEvent('onRegionChangeStart', { region: REGION, isGesture: false });

    expect(onPanStart).toHaveBeenCalledTimes(1);
  });
});

describe('layers', () => {
  test('reads offline tiles from their directory', async () => {
    await renderMap({ offlineTiles: TILES });

    expect(getHostProps('tileCachePath')).toMatchObject({
      tileCachePath: '/cache/tiles/milano',
      offlineMode: true,
      shouldReplaceMapContent: true,
      tileSize: 512,
      maximumNativeZ: 16,
    });
  });

  test("hides Android's map under offline tiles", async () => {
    await renderMap({ offlineTiles: TILES });

    expect(getHostProps('mapType').mapType).toBe(
      Platform.select({ android: 'none', ios: 'standard' }),
    );
  });

  function renderMarker() {
    const source = { uri: 'marker.png', width: 44, height: 48 };
    jest.spyOn(Image, 'resolveAssetSource').mockReturnValue(source);
    return renderMap({
      children: <Marker position={CENTER} image={1} accessibilityLabel="Free" />,
    });
  }

  test("anchors a marker's bottom edge at its position", async () => {
    await renderMarker();

    const { coordinate, centerOffset } = getHostProps('coordinate');
    expect({ coordinate, centerOffset }).toEqual({
      coordinate: { latitude: 60, longitude: 9 },
      centerOffset: Platform.select({ ios: { x: 0, y: -24 } }),
    });
  });

  test("passes a marker's image as a child on iOS and as a prop on Android", async () => {
    await renderMarker();

    expect({
      propUri: getHostProps('coordinate').image?.uri,
      childStyle: getHostProps('source')?.style,
    }).toEqual(
      Platform.select({
        ios: { childStyle: { width: 44, height: 48 } },
        android: { propUri: 'marker.png' },
      }),
    );
  });

  test('draws a route as a straight line', async () => {
    await renderMap({
      children: <Route from={CENTER} to={{ lat: 61, lng: 10 }} color="#512DA8" />,
    });

    expect(getHostProps('coordinates').coordinates).toEqual([
      { latitude: 60, longitude: 9 },
      { latitude: 61, longitude: 10 },
    ]);
  });
});
