import type { Page } from '@playwright/test';

import { getWeather, type WeatherSnapshot } from '@/lib/api/generated';

import { CHICAGO, LONDON } from '../fakes/positions';
import { test } from '../harness/browserTest';

/** `forecast` goes through the server's rules. `dayPeriod` is stubbed, because the server takes it from the clock. */
const SCENES: { name: string; label: string; forecast: object; dayPeriod: WeatherSnapshot['dayPeriod'] }[] = [
  { name: 'day', label: 'Partly cloudy', forecast: { tempC: 22, cloudCover: 40 }, dayPeriod: 'day' },
  { name: 'night', label: 'Clear', forecast: { tempC: 9, cloudCover: 0 }, dayPeriod: 'night' },
  { name: 'rain', label: 'Rain', forecast: { tempC: 12, precip3hMm: 9, humidity: 94 }, dayPeriod: 'day' },
  { name: 'dusk', label: 'Clear', forecast: { tempC: 27, cloudCover: 0 }, dayPeriod: 'dusk' },
  {
    name: 'snow',
    label: 'Light snow',
    forecast: { tempC: -4, precip3hMm: 2, precipitationType: 'snow', visibilityM: 2400, humidity: 88 },
    dayPeriod: 'dawn',
  },
  { name: 'fog', label: 'Fog', forecast: { tempC: 6, visibilityM: 300, humidity: 99, windMs: 1 }, dayPeriod: 'day' },
];

async function refreshWeather(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Updated .* Refresh$/ }).click();
}

test('weather scenes', async ({ app, page, server }) => {
  await server.callDevRoute('PUT', '/dev/alerts', { alerts: [] });
  await app.open();
  await page.getByLabel('Weather tab').click();
  await page.getByText('No alerts').waitFor();
  await app.captureScreenshot('weather-no-alerts');

  for (const { name, label, forecast, dayPeriod } of SCENES) {
    await server.callDevRoute('PUT', '/dev/weather', forecast);
    const { data } = await getWeather({ client: server.client, query: CHICAGO, throwOnError: true });
    server.proxy.stubRoute('GET /weather', { json: { ...data, dayPeriod } });
    await refreshWeather(page);
    await page.getByText(label, { exact: true }).first().waitFor();
    await app.captureScreenshot(`weather-${name}`);
  }
});

test('weather with alerts, then from the cache', async ({ app, page, server }) => {
  await app.open();
  await page.getByLabel('Weather tab').click();
  await page.getByRole('button', { name: /^Winter Weather Advisory/ }).waitFor();
  await app.captureScreenshot('weather-alerts');

  server.proxy.stubRoute('GET /weather', 'network_error');
  await refreshWeather(page);
  await page.getByText("Couldn't refresh").waitFor();
  await app.captureScreenshot('weather-refresh-failed');

  await app.setOnline(false);
  await page.getByText(/Forecast issued/).scrollIntoViewIfNeeded();
  await app.captureScreenshot('weather-offline');
});

test('weather loading', async ({ app, page, server }) => {
  server.proxy.stubRoute('GET /weather', 'hang');
  server.proxy.stubRoute('GET /alerts', 'hang');
  await app.open({ path: '/weather' });
  await page.getByLabel('Loading weather').waitFor();
  await app.captureScreenshot('weather-loading');
});

test.describe(() => {
  test.use({ omittedSamples: [['weather', 'alerts'], { scope: 'test' }] });

  test('weather unavailable', async ({ app, page }) => {
    await app.open();
    await page.getByLabel('Weather tab').click();
    await page.getByText('Alerts are unavailable').waitFor();
    await app.captureScreenshot('weather-unavailable');
  });
});

test('weather outside the US', async ({ app, page }) => {
  await app.open({ position: LONDON });
  await page.getByLabel('Weather tab').click();
  await page.getByText('Alerts available in the US only').waitFor();
  await app.captureScreenshot('weather-outside-us');
});
