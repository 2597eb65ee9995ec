import { test } from '../harness/browserTest';

test('alert with an area, then ended', async ({ app, page }) => {
  await app.open({ path: '/forecast' });
  await page.getByRole('button', { name: /^Winter Weather Advisory/ }).click();
  await page.locator('[data-testid=preview-map][aria-busy=false]').waitFor();
  await app.captureScreenshot('alert-area');

  await page.clock.setSystemTime(Date.now() + 6 * 3_600_000);
  await page.getByText('This alert has ended').waitFor();
  await app.captureScreenshot('alert-ended');
});

test('alert without an area', async ({ app, page, server }) => {
  const alert = {
    event: 'Severe Thunderstorm Warning',
    severity: 'severe',
    hasArea: false,
    areaDescription: 'Northern Cook; Central Cook; Eastern DuPage',
    description: [
      '* A line of severe storms reaches from Elgin to\nJoliet, and is moving east at 40 mph.',
      'HAZARD...Gusts of 70 mph and hail the size of\nquarters.',
      'IMPACT...Fallen trees and power lines may block\nroads.',
    ].join('\n\n'),
    instruction: 'Leave the highway and shelter in a sturdy building.\nDo not stop under an overpass.',
  };
  await server.callDevRoute('PUT', '/dev/alerts', { alerts: [alert] });
  await app.open({ path: '/forecast' });
  await page.getByRole('button', { name: /^Severe Thunderstorm Warning/ }).click();
  await page.getByText('No map outline for this area').waitFor();
  await app.captureScreenshot('alert-no-area');
});
