import {
  containsBoundingBox,
  containsCoordinate,
  getBoundingBox,
  measureBearingDeg,
  measureDistanceM,
  offsetCoordinate,
  roundCoordinate,
} from '@/lib/geo';
import { isInMultiPolygon } from '@/lib/polygons';

import { LONDON } from '../../dev/fakes/positions';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const ANTIMERIDIAN_BOX = { west: 170, south: -10, east: -170, north: 10 };

test('measures the haversine distance from London to Paris', () => {
  expect(measureDistanceM(LONDON, PARIS) / 1000).toBeCloseTo(343.5, 0);
});

test('measures the short way across longitude 180', () => {
  expect(measureDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test('reaches a point by its bearing and distance', () => {
  const point = offsetCoordinate(LONDON, measureBearingDeg(LONDON, PARIS), measureDistanceM(LONDON, PARIS));

  expect(point).toEqual({ lat: expect.closeTo(PARIS.lat, 6), lng: expect.closeTo(PARIS.lng, 6) });
});

test('rounds a coordinate without floating-point residue', () => {
  expect(roundCoordinate({ lat: 41.8865, lng: -87.6555 }, 0.05)).toEqual({ lat: 41.9, lng: -87.65 });
});

test('bounds points on both sides of longitude 180 by the narrow box', () => {
  expect(
    getBoundingBox([
      { lat: -10, lng: -170 },
      { lat: 10, lng: 170 },
    ]),
  ).toEqual(ANTIMERIDIAN_BOX);
});

test.each([
  [175, true],
  [-175, true],
  [0, false],
])('a box across longitude 180 contains longitude %d: %s', (lng, expected) => {
  expect(containsCoordinate(ANTIMERIDIAN_BOX, { lat: 0, lng })).toBe(expected);
});

test.each([
  [175, -175, true],
  [-175, -160, false],
])('a box across longitude 180 contains %d to %d: %s', (west, east, expected) => {
  expect(containsBoundingBox(ANTIMERIDIAN_BOX, { west, east, south: -1, north: 1 })).toBe(expected);
});

test('a point in a hole is outside the polygon', () => {
  const createSquare = (size: number) => [
    [-size, -size],
    [size, -size],
    [size, size],
    [-size, size],
    [-size, -size],
  ];

  expect(isInMultiPolygon({ lat: 0, lng: 0 }, [[createSquare(2), createSquare(1)]])).toBe(false);
});
