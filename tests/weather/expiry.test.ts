import { expireForecast, removeEndedAlerts } from '@/lib/weather/expiry';

import { createAlert, createLocalTime, createSnapshot, MINUTE_MS } from './fixtures';

test('keeps a Good rating for 60 minutes', () => {
  expect(expireForecast(createSnapshot('good'), 60 * MINUTE_MS).drivingForecast.rating).toBe('good');
});

test('removes every Good rating after 60 minutes', () => {
  const { drivingForecast, hourlyForecast } = expireForecast(createSnapshot('good'), 61 * MINUTE_MS);

  expect(drivingForecast).toMatchObject({ rating: null, factors: [{ rating: null }] });
  expect(hourlyForecast.map((hour) => hour.rating)).toEqual([null, null, null]);
});

test('keeps a Poor rating after 60 minutes', () => {
  expect(expireForecast(createSnapshot('poor'), 61 * MINUTE_MS).drivingForecast.rating).toBe('poor');
});

test('removes a Poor rating once its 3 hours are over', () => {
  const { drivingForecast } = expireForecast(createSnapshot('poor'), 181 * MINUTE_MS);

  expect(drivingForecast).toMatchObject({ rating: null, hazards: [] });
});

test('starts the hourly forecast at the current hour', () => {
  const { hourlyForecast } = expireForecast(createSnapshot('poor'), 130 * MINUTE_MS);

  expect(hourlyForecast.map((hour) => hour.startsAt)).toEqual([createLocalTime(10), createLocalTime(11)]);
});

test('removes an alert at its end time', () => {
  const activeAlert = createAlert({ end: createLocalTime(12, 1) });
  const alerts = [createAlert({ end: createLocalTime(12) }), activeAlert];
  const alertList = { isCovered: true, alerts, updatedAt: null, attribution: null };

  expect(removeEndedAlerts(alertList, new Date(createLocalTime(12))).alerts).toEqual([activeAlert]);
});
