import { addDays } from 'date-fns';

import { SAMPLE_DRIVE_TRACK } from '../fakes/driveTrack';
import { test } from '../harness/browserTest';

/** The vehicle stands still for each screenshot, so its positions are dated ahead in order to stay current. */
const TRACK = SAMPLE_DRIVE_TRACK.map((position) => ({ ...position, timestampMs: addDays(Date.now(), 1).getTime() }));
const BEFORE_HEAVY_TRAFFIC = TRACK[36];
const AFTER_HEAVY_TRAFFIC = TRACK[60];
const AFTER_CONSTRUCTION = TRACK[180];

test('a drive', async ({ app, page, server }) => {
  await app.open({ path: '/drive', position: TRACK[22], user: await server.createUser() });
  await page.getByText('Heavy traffic').waitFor();
  await app.setPosition(BEFORE_HEAVY_TRAFFIC);
  await app.captureScreenshot('drive-hazard-ahead');

  await app.setPosition(AFTER_HEAVY_TRAFFIC);
  await page.getByText('Is it still there?').waitFor();
  await app.captureScreenshot('drive-still-there');

  await app.setPosition(AFTER_CONSTRUCTION);
  await page.getByText('Is it still there?').waitFor({ state: 'hidden' });
  await app.captureScreenshot('drive-following');

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await app.captureScreenshot('drive-quick-report');

  await page.getByRole('button', { name: 'Stalled vehicle', exact: true }).click();
  await app.captureScreenshot('drive-quick-report-undo');
});

test('without location permission', async ({ app, page }) => {
  await app.open({ path: '/drive', permission: 'undetermined' });
  await page.getByText('Drive mode needs your location').waitFor();
  await app.captureScreenshot('drive-no-permission');
});
