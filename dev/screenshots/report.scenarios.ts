import { offsetCoordinate } from '@/lib/geo';

import { CHICAGO, LONDON } from '../fakes/positions';
import { test } from '../harness/browserTest';

test('posting a report', async ({ app, page, server }) => {
  await app.open({ user: await server.createUser() });
  const reportButton = page.getByRole('button', { name: 'Report', exact: true });
  const postButton = page.getByRole('button', { name: 'Post report' });
  await reportButton.click();
  await page.getByRole('button', { name: 'Report pin' }).waitFor();
  await app.captureScreenshot('report-empty');

  await page.getByRole('radio', { name: 'Pothole' }).click();
  await page.getByLabel('Note (optional)').fill('Deep one in the right lane');
  await page.getByLabel("Map of the report's location").click({ position: { x: 235, y: 55 } });
  await app.captureScreenshot('report-filled');

  await page.getByRole('button', { name: 'Close' }).click();
  await app.captureScreenshot('report-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await postButton.click();
  await page.getByText('Report posted').waitFor();
  await app.captureScreenshot('map-report-posted');

  await app.setOnline(false);
  await reportButton.click();
  await page.getByRole('radio', { name: 'Debris' }).click();
  await postButton.click();
  await page.getByText('will send when online').waitFor();
  await app.captureScreenshot('map-report-queued');
});

test('location problems', async ({ app, page, server }) => {
  await app.open({ path: '/report', position: null, user: await server.createUser() });
  await page.getByRole('radio', { name: 'Accident' }).click();
  await page.getByText('Reports are pinned to where you are').waitFor();
  await app.captureScreenshot('report-no-position');

  await app.setPosition(CHICAGO);
  await page.getByRole('button', { name: 'Report pin' }).waitFor();
  await app.setPosition(offsetCoordinate(CHICAGO, 0, 6000));
  await page.getByText('Keep it within').waitFor();
  await app.captureScreenshot('report-pin-too-far');

  await app.setPosition(offsetCoordinate(CHICAGO, 0, 2000));
  await page.getByRole('button', { name: 'Post report' }).click();
  await page.getByText('Keep the pin there?').waitFor();
  await app.captureScreenshot('report-device-moved');
});

test('refused reports', async ({ app, page, server }) => {
  const [reporter, user] = [await server.createUser('Sam Rivera'), await server.createUser()];
  const note = 'Right lane, just before the bridge';
  await reporter.createIncident({ type: 'pothole', note, ageSeconds: 1500, ...offsetCoordinate(CHICAGO, 0, 100) });
  await app.open({ path: '/report', user });
  await page.getByRole('radio', { name: 'Pothole' }).click();
  await page.getByRole('button', { name: 'Post report' }).click();
  await page.getByText(note).waitFor();
  await app.captureScreenshot('report-duplicate');

  for (let index = 0; index < 10; index += 1) {
    await user.createIncident({ type: 'other', ...offsetCoordinate(LONDON, 0, index * 1000) });
  }
  await page.getByRole('button', { name: 'Change my report' }).click();
  await page.getByRole('radio', { name: 'Debris' }).click();
  await page.getByRole('button', { name: 'Post report' }).click();
  await page.getByText('10 reports an hour').waitFor();
  await app.captureScreenshot('report-rate-limited');
});
