import type { Hazard, PrecipitationType, RatingFactor } from '@/lib/api/generated';
import { formatHour } from '@/lib/formatting';
import {
  describeFactor,
  describeHazards,
  describeTrend,
  describeVisibility,
  describeWind,
} from '@/lib/weather/descriptions';

import { createHours, createLocalTime, createSnapshot } from './fixtures';

test.each<[Hazard[], PrecipitationType | null, string]>([
  [['snow', 'icy_risk', 'low_visibility'], 'snow', 'Snow and icy risk'],
  [['icy_risk', 'precipitation'], 'freezing_rain', 'Icy risk and freezing rain'],
  [['snow', 'heavy_precipitation', 'strong_wind'], null, 'Snow and strong wind'],
  [['heavy_precipitation'], 'rain', 'Heavy rain'],
])('describes the hazards %j with type %s as "%s"', (hazards, precipitationType, expected) => {
  expect(describeHazards(hazards, precipitationType)).toBe(expected);
});

describe('describeTrend', () => {
  const tenOClock = formatHour(createLocalTime(10));

  test('names the hour at which the rating improves', () => {
    expect(describeTrend(createHours('poor', 'poor', 'caution', 'good'))).toBe(`Easing from ${tenOClock}`);
  });

  test('skips a short improvement before worse weather', () => {
    expect(describeTrend(createHours('caution', 'good', 'poor'))).toBe(`Worsening from ${tenOClock}`);
  });

  test('does not treat unrated hours as an improvement', () => {
    expect(describeTrend(createHours('poor', null, null))).toBeNull();
  });
});

test.each<[RatingFactor, string]>([
  [{ kind: 'precipitation', rating: 'poor', value: 2.3 }, 'Snow, 0.09 in as water'],
  [{ kind: 'precipitation', rating: 'poor', value: 0 }, 'Snow falling now'],
  [{ kind: 'precipitation', rating: 'good', value: 0 }, 'None expected'],
  [{ kind: 'precipitation', rating: null, value: 0 }, 'No current data'],
  [{ kind: 'visibility', rating: 'caution', value: 1800 }, 'Down to 1.1 mi'],
  [{ kind: 'wind', rating: 'good', value: 8.5 }, 'Up to 19 mph, gusts 27'],
])('describes the factor %j as "%s"', (factor, expected) => {
  const forecast = { ...createSnapshot('poor').drivingForecast, precipitationType: 'snow', maxGustMs: 12 } as const;

  expect(describeFactor(factor, forecast, 'imperial')).toBe(expected);
});

test.each([
  [{ windMs: 8, windDeg: 315 }, 'NW 18 mph'],
  [{ windMs: 8, windDeg: 0 }, 'N 18 mph'],
  [{ windMs: 2, windDeg: null }, '4 mph'],
  [{ windMs: 0, windDeg: null }, 'Calm'],
  [{ windMs: null, windDeg: null }, '–'],
])('describes the wind %j as "%s"', (wind, expected) => {
  expect(describeWind({ ...createSnapshot('good'), ...wind }, 'imperial')).toBe(expected);
});

test("marks a visibility at the source's limit as a minimum", () => {
  expect(describeVisibility({ ...createSnapshot('good'), isVisibilityAtLimit: true }, 'imperial')).toBe('10+ mi');
});
