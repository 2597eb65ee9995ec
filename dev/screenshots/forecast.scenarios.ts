import { CHICAGO } from '../fakes/positions';
import { test } from '../harness/browserTest';

const FORECASTS = [
  { name: 'good', heading: 'Good', forecast: {} },
  { name: 'caution', heading: 'Caution', forecast: { tempC: 8, precip3hMm: 2.4, windMs: 11, gustMs: 16 } },
  { name: 'poor', heading: 'Poor', forecast: { tempC: -2, precip3hMm: 1, precipitationType: 'freezing_rain' } },
  { name: 'none', heading: 'No current forecast', forecast: { runAgeHours: 19 } },
];

test('forecast', async ({ app, page, server }) => {
  await app.open({ path: '/forecast' });
  await page.getByRole('button', { name: /^Winter Weather Advisory/ }).waitFor();
  await app.captureScreenshot('forecast-alert');

  await server.callDevRoute('PUT', '/dev/alerts', { alerts: [] });
  for (const [index, { name, heading, forecast }] of FORECASTS.entries()) {
    await server.callDevRoute('PUT', '/dev/weather', forecast);
    // Each position is a new point for the app's cache.
    await app.setPosition({ lat: CHICAGO.lat, lng: CHICAGO.lng - 0.15 * (index + 1) });
    await page.getByRole('heading', { name: heading }).waitFor();
    await app.captureScreenshot(`forecast-${name}`);
  }
});
