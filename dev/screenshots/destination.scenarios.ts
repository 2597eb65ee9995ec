import type { Page } from '@playwright/test';

import { test } from '../harness/browserTest';

async function chooseDestination(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Town or city' }).fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

async function openRouteView(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Route view' }).click();
  await page.getByText(/Best time to leave/).waitFor();
}

test('destination and route with incidents', async ({ app, page }) => {
  await app.open({ path: '/search' });
  await chooseDestination(page, 'Oak Park');
  await page.getByRole('button', { name: 'Live. Refresh' }).waitFor();
  await app.captureScreenshot('destination-columns');

  await openRouteView(page);
  await app.captureScreenshot('route-slow-segments');

  await page.getByText(/of the line/).scrollIntoViewIfNeeded();
  await app.captureScreenshot('route-incidents');

  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByRole('button', { name: /incidents? within/ })
    .last()
    .click();
  await app.captureScreenshot('destination-collapsed');
});

test('destination loading', async ({ app, page, server }) => {
  for (const route of ['GET /weather', 'GET /alerts', 'GET /route']) server.proxy.stubRoute(route, 'hang');
  await app.open({ path: '/search' });
  await chooseDestination(page, 'Oak Park');
  await app.captureScreenshot('destination-loading');
});

test('destination with one failed column', async ({ app, page }) => {
  await page.route(/\/weather\?.*lng=-87\.8/, (route) => route.abort());
  await app.open({ path: '/search' });
  await chooseDestination(page, 'Oak Park');
  await page.getByText('Weather unavailable').last().waitFor();
  await app.captureScreenshot('destination-column-failed');
});

test('destination outside the US', async ({ app, page }) => {
  await app.open({ path: '/search' });
  await chooseDestination(page, 'Saint-Jean-sur-Richelieu');
  await page.getByText('Alerts: US only').waitFor();
  await app.captureScreenshot('destination-outside-us');
});

test('route departures', async ({ app, page }) => {
  await app.open({ path: '/search' });
  await chooseDestination(page, 'Evanston');
  await openRouteView(page);
  await page.getByRole('radio', { name: /best time/ }).click();
  await app.captureScreenshot('route-departures');
});

test('route without a forecast', async ({ app, page, server }) => {
  await server.callDevRoute('PUT', '/dev/weather', { isAvailable: false });
  await app.open({ path: '/search' });
  await chooseDestination(page, 'Oak Park');
  await openRouteView(page);
  await app.captureScreenshot('route-forecast-unavailable');
});

test.describe(() => {
  test.use({ omittedSamples: ['incidents'] });

  test('route without incidents', async ({ app, page }) => {
    await app.open({ path: '/search' });
    await chooseDestination(page, 'Oak Park');
    await openRouteView(page);
    await app.captureScreenshot('route-no-incidents');
  });
});
