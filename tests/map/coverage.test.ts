import { getBoundingBoxAround } from '@/lib/geo';
import { intersectsUs } from '@/lib/map/coverage';

test.each([
  ['Wichita', 37.69, -97.34, true],
  ['Hilo', 19.72, -155.09, true],
  ['Fairbanks', 64.84, -147.72, true],
  ['the Golden Gate Bridge', 37.82, -122.478, true],
  ['Toronto', 43.65, -79.38, false],
  ['Monterrey', 25.69, -100.32, false],
  ['Ponce', 18.01, -66.61, false],
])('a viewport on %s (%d, %d) intersects the US: %s', (_name, lat, lng, expected) => {
  expect(intersectsUs(getBoundingBoxAround({ lat, lng }, 500))).toBe(expected);
});

test('a viewport with every corner abroad intersects the US inside it', () => {
  expect(intersectsUs({ west: -165, south: 15, east: -150, north: 25 })).toBe(true);
});

test('a viewport across longitude 180 intersects the Aleutian Islands', () => {
  expect(intersectsUs({ west: 177, south: 50, east: -177, north: 53 })).toBe(true);
});

test('a viewport across longitude 180 in the open ocean does not intersect the US', () => {
  expect(intersectsUs({ west: 177, south: 38, east: -177, north: 42 })).toBe(false);
});
