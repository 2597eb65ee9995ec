import { toMapCamera } from '@/components/map/native/conversions';
import { containsBoundingBox } from '@/lib/geo';
import {
  getVisibleBoundingBox,
  interpolateCamera,
  NO_PADDING,
  resolveCameraTarget,
  STREET_ZOOM,
} from '@/lib/map/camera';

const TILE = { width: 256, height: 256 };
const PHONE = { width: 390, height: 844 };

test('a viewport across longitude 180 has its west edge greater than its east edge', () => {
  const bbox = getVisibleBoundingBox({ center: { lat: 0, lng: 180 }, zoom: 2 }, TILE, NO_PADDING);

  expect(bbox).toMatchObject({ west: 135, east: -135 });
});

test('a viewport wider than the world covers every longitude once', () => {
  const bbox = getVisibleBoundingBox({ center: { lat: 0, lng: 30 }, zoom: 0 }, PHONE, NO_PADDING);

  expect(bbox).toMatchObject({ west: -180, east: 180 });
});

test('fits a box into the area above a sheet', () => {
  const bbox = { west: -88, south: 41, east: -87.9, north: 43 };

  const camera = resolveCameraTarget({ bbox }, PHONE, { top: 0, bottom: 500 });

  const areaAboveSheet = getVisibleBoundingBox(camera, { ...PHONE, height: PHONE.height - 500 }, NO_PADDING);
  expect(containsBoundingBox(areaAboveSheet, bbox)).toBe(true);
});

test('fits a box without area at street level', () => {
  const camera = resolveCameraTarget({ bbox: { west: 1, south: 1, east: 1, north: 1 } }, PHONE, NO_PADDING);

  expect(camera.zoom).toBe(STREET_ZOOM);
});

test('reads the negative longitudeDelta of a native region across longitude 180', () => {
  const camera = toMapCamera({ latitude: 0, longitude: 170, latitudeDelta: 80, longitudeDelta: -270 }, TILE);

  expect(camera).toEqual({ center: { lat: expect.closeTo(0), lng: 170 }, zoom: 2 });
});

test('turns the short way through north between two cameras', () => {
  const camera = { center: { lat: 0, lng: 0 }, zoom: 15 };

  expect(interpolateCamera({ ...camera, headingDeg: 350 }, { ...camera, headingDeg: 30 }, 0.5).headingDeg).toBe(10);
});
