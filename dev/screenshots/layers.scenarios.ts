import { LONDON } from '../fakes/positions';
import { test } from '../harness/browserTest';

test('radar and road conditions', async ({ app, page, server }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await page.getByRole('button', { name: 'Layers' }).click();
  await app.captureScreenshot('layers-us');

  for (const name of [/Traffic/, /Incidents/, /Radar/]) await page.getByRole('switch', { name }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Play radar' }).waitFor();
  await app.captureScreenshot('layers-radar-paused');
  await page.getByRole('button', { name: 'Play radar' }).click();
  await app.captureScreenshot('layers-radar-playing');

  await page.getByRole('checkbox', { name: 'Radar' }).click();
  await page.getByRole('checkbox', { name: 'Road Conditions' }).click();
  await page.getByText('Hazards in the next 3 hours').waitFor();
  await app.captureScreenshot('layers-road-conditions');

  server.proxy.stubRoute('GET /radar/frames', { status: 503, json: { code: 'data_unavailable', message: 'no feed' } });
  await server.callDevRoute('PUT', '/dev/weather', { runAgeHours: 20 });
  await page.getByRole('checkbox', { name: 'Radar' }).click();
  await page.locator('canvas').press('ArrowLeft');
  await page.getByText('Radar unavailable').waitFor();
  await page.getByText('No current forecast').waitFor();
  await app.captureScreenshot('layers-radar-unavailable');
});

test('zoomed out', async ({ app, page }) => {
  await app.open({ permission: 'undetermined' });
  await page.getByRole('checkbox', { name: 'Road Conditions' }).click();
  await page.getByText('Zoom in to see road conditions').waitFor();
  await app.captureScreenshot('layers-zoomed-out');
});

test('in London', async ({ app, page }) => {
  await app.open({ position: LONDON });
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('switch', { name: /Radar.*US only/ }).waitFor();
  await app.captureScreenshot('layers-london');
});
