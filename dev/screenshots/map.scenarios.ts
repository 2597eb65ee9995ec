import { expect, test } from '../harness/browserTest';

const ACCIDENT_MARKER = { name: 'Accident, community report' };
/** Five sample incidents share one point there. */
const NEAR_STADIUM = { lat: 41.865, lng: -87.625 };

test('incidents, clusters and failures', async ({ app, page, server }) => {
  await page.clock.install();
  await app.open();
  await page.getByRole('button', ACCIDENT_MARKER).first().waitFor();
  await app.captureScreenshot('map-loaded');

  await app.setOnline(false);
  await page.clock.fastForward('06:00');
  await page.getByText(/last updated \d+ min ago/).waitFor();
  await app.captureScreenshot('map-offline');

  server.proxy.stubRoute('GET /incidents', 'network_error');
  await app.setOnline(true);
  await page.getByText(/Couldn't refresh/).waitFor();
  await app.captureScreenshot('map-refresh-failed');

  server.proxy.restoreRoute('GET /incidents');
  await app.setPosition(NEAR_STADIUM);
  await page.getByRole('button', { name: 'Locate me' }).click();
  const clusterList = page.getByText('5 incidents at this spot');
  await expect(async () => {
    await page.getByRole('button', { name: /^[5-9] incidents$/ }).dispatchEvent('click');
    await expect(clusterList).toBeVisible({ timeout: 3000 });
  }).toPass();
  await app.captureScreenshot('map-cluster-list');
});

test('many incidents', async ({ app, page, server }) => {
  await server.callDevRoute('POST', '/dev/incidents', { extraCount: 60 });
  await app.open();
  await page.getByRole('checkbox', { name: /Incidents, \d+/ }).waitFor();
  await app.captureScreenshot('map-clustered');

  await server.callDevRoute('POST', '/dev/incidents', { extraCount: 1500, isProviderDataStale: true });
  await app.setOnline(false);
  await app.setOnline(true);
  await page.getByText(/Zoom in to see all/).waitFor();
  await app.captureScreenshot('map-too-many');
});

test.describe(() => {
  test.use({ omittedSamples: ['incidents'] });

  test('loading and empty', async ({ app, page, server }) => {
    server.proxy.stubRoute('GET /incidents', 'hang');
    server.proxy.stubRoute('GET /weather', 'hang');
    await app.open();
    await page.getByText('Loading incidents').waitFor();
    await app.captureScreenshot('map-loading');

    server.proxy.reset();
    await page.reload();
    await page.getByText('No incidents reported here.').waitFor();
    await app.captureScreenshot('map-no-incidents');
  });
});

test('without location permission', async ({ app, page }) => {
  await app.open({ permission: 'undetermined' });
  await page.getByRole('button', { name: 'Allow' }).waitFor();
  await app.captureScreenshot('map-permission-banner');

  await page.evaluate(() => (window.fakeServices.location.promptResult = 'blocked'));
  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByText('Location is off for Ambermile').waitFor();
  await app.captureScreenshot('map-permission-blocked');
});

test('retry', async ({ app, page }) => {
  await page.route(/\.mvt/, (route) => route.abort());
  await app.open();
  await page.getByText("Couldn't load the map").waitFor();
  await app.captureScreenshot('map-retry');
});
