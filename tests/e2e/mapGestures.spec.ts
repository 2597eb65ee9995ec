import type { Locator, Page } from '@playwright/test';

import { CHICAGO } from '../../dev/fakes/positions';
import { expect, test } from '../../dev/harness/browserTest';

/** A point on the map that no control covers. */
const MAP_POINT = { x: 80, y: 300 };
const MAP_LOAD_TIMEOUT_MS = 120_000;

test.use({ omittedSamples: ['incidents'], contextOptions: { reducedMotion: 'reduce' } });

async function waitForMapAtRest(page: Page) {
  await expect(page.getByTestId('preview-map')).toHaveAttribute('aria-busy', 'false', { timeout: MAP_LOAD_TIMEOUT_MS });
}

async function dragHorizontally(element: Locator, start: { x: number; y: number }, endX: number) {
  await element.hover({ position: start });
  await element.page().mouse.down();
  for (const x of [(start.x + endX) / 2, endX]) await element.hover({ position: { x, y: start.y }, force: true });
  await element.page().mouse.up();
}

test('dragging the map loads the incidents that come into view', async ({ app, page, server }) => {
  const reporter = await server.createUser();
  await reporter.createIncident({ type: 'debris', lat: CHICAGO.lat, lng: CHICAGO.lng - 0.07 });
  await app.open();
  await waitForMapAtRest(page);
  await expect(page.getByText('No incidents reported here.')).toBeVisible();

  await dragHorizontally(page.locator('canvas'), MAP_POINT, 330);

  await expect(page.getByRole('button', { name: 'Debris, community report' })).toBeVisible();
});

test('tapping a cluster zooms in until its incidents are apart', async ({ app, page, server }) => {
  const reporter = await server.createUser();
  await reporter.createIncident({ type: 'debris', ...CHICAGO });
  await reporter.createIncident({ type: 'pothole', lat: CHICAGO.lat + 0.002, lng: CHICAGO.lng });
  await app.open();
  await waitForMapAtRest(page);

  await page.getByRole('button', { name: '2 incidents' }).click();

  await expect(page.getByRole('button', { name: /community report/ })).toHaveCount(2);
});

test('holding the map sets the destination', async ({ app, page }) => {
  await app.open();
  await waitForMapAtRest(page);

  await page.locator('canvas').hover({ position: MAP_POINT });
  await page.mouse.down();

  await expect(page.getByRole('button', { name: 'Route view' })).toBeVisible();
});

test('dragging the radar scrubber selects an earlier frame', async ({ app, page }) => {
  await app.open();
  await waitForMapAtRest(page);
  await page.getByRole('checkbox', { name: 'Radar' }).click();
  const scrubber = page.getByRole('slider', { name: 'Radar time' });

  await dragHorizontally(scrubber, { x: 250, y: 30 }, 5);

  await expect(scrubber).toHaveAttribute('aria-valuenow', '1');
});
