import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { toLatLng } from '@/components/map/native/conversions';
import type { Coordinate } from '@/lib/geo';
import { CITY_ZOOM, getVisibleBoundingBox, NO_PADDING } from '@/lib/map/camera';

const MAP_TEST_ID = 'native-map';

/** Plays the native side of every map: it becomes ready once mounted, loads unless told not to, and takes commands. */
export function simulateNativeMap({ loadsTiles = true } = {}) {
  const timers = new Map<MapView, ReturnType<typeof setTimeout>>();
  MapView.prototype.setCamera = jest.fn();
  MapView.prototype.animateCamera = jest.fn();
  MapView.prototype.componentDidMount = function (this: MapView) {
    const emitEvents = () => {
      for (const map of screen.getAllByTestId(MAP_TEST_ID, { includeHiddenElements: true })) {
        fireEvent(map, 'mapReady');
        if (loadsTiles) fireEvent(map, 'mapLoaded');
      }
    };
    timers.set(this, setTimeout(emitEvents));
  };
  MapView.prototype.componentWillUnmount = function (this: MapView) {
    clearTimeout(timers.get(this));
  };
}

/** Drags the visible map to `center` and lets it come to rest. */
export async function panMap(center: Coordinate, zoom = CITY_ZOOM) {
  const map = await screen.findByTestId(MAP_TEST_ID);
  const { west, south, east, north } = getVisibleBoundingBox({ center, zoom }, Dimensions.get('window'), NO_PADDING);
  const region = {
    latitude: (south + north) / 2,
    longitude: center.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  for (const eventName of ['regionChangeStart', 'regionChange', 'regionChangeComplete']) {
    fireEvent(map, eventName, { nativeEvent: { region, isGesture: true } });
  }
}

export async function longPressMap(coordinate: Coordinate) {
  fireEvent(await screen.findByTestId(MAP_TEST_ID), 'longPress', { nativeEvent: { coordinate: toLatLng(coordinate) } });
}

/** Returns the mounted markers whose label matches `label`. */
export function queryMarkers(label: RegExp = /./) {
  return screen.UNSAFE_queryAllByType(Marker).filter((marker) => label.test(marker.props.accessibilityLabel));
}

export function countMarkers(label?: RegExp) {
  return queryMarkers(label).length;
}

export function findMarker(label: RegExp) {
  return waitFor(() => {
    const markers = queryMarkers(label);
    if (markers.length !== 1) throw new Error(`expected 1 marker with label ${label}, found ${markers.length}`);
    return markers[0];
  });
}

export async function pressMarker(label: RegExp) {
  fireEvent.press(await findMarker(label));
}

export async function dragMarker(label: RegExp, coordinate: Coordinate) {
  fireEvent(await findMarker(label), 'dragEnd', { nativeEvent: { coordinate: toLatLng(coordinate) } });
}
