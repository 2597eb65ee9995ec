import { formatCompassPoint, formatDistance, formatPrecipitation, formatSpeed, formatTemperature } from '@/lib/units';

test.each([
  [-2, '-2°', '28°'],
  [-0.3, '0°', '31°'],
  [-17.9, '-18°', '0°'],
  [null, '–', '–'],
])('formats %s °C as %s and %s', (temperatureC, expectedMetric, expectedImperial) => {
  expect(formatTemperature(temperatureC, 'metric')).toBe(expectedMetric);
  expect(formatTemperature(temperatureC, 'imperial')).toBe(expectedImperial);
});

test.each([
  [92, '90 m', '300 ft'],
  [998, '1 km', '0.6 mi'],
  [5000, '5 km', '3.1 mi'],
  [12_700, '13 km', '7.9 mi'],
  [2_970_900, '2,971 km', '1,846 mi'],
  [null, '–', '–'],
])('formats %s m as %s and %s', (distanceM, expectedMetric, expectedImperial) => {
  expect(formatDistance(distanceM, 'metric')).toBe(expectedMetric);
  expect(formatDistance(distanceM, 'imperial')).toBe(expectedImperial);
});

test('formats a speed in both unit systems', () => {
  expect(formatSpeed(22.22, 'metric')).toBe('80 km/h');
  expect(formatSpeed(22.22, 'imperial')).toBe('50 mph');
});

test('does not round precipitation down to zero', () => {
  expect(formatPrecipitation(0.1, 'imperial')).toBe('a trace');
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [350, 'N'],
  [360, 'N'],
])('names the bearing %d° %s', (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});
