import type { Page } from '@playwright/test';

import { CHICAGO } from '../fakes/positions';
import { expect, test } from '../harness/browserTest';

async function queueReport(page: Page, typeLabel: string): Promise<void> {
  await page.getByLabel('Map tab').click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('radio', { name: typeLabel }).click();
  await page.getByRole('button', { name: 'Post report' }).click();
  await page.getByLabel('Profile tab').click();
}

test('signed out', async ({ app, page }) => {
  await app.open({ path: '/profile' });
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await app.captureScreenshot('profile-signed-out');
});

test('without reports', async ({ app, page, server }) => {
  await app.open({ path: '/profile', user: await server.createUser('Midwest Overnight Hauler') });
  await page.getByText("You haven't spotted anything yet.").waitFor();
  await app.captureScreenshot('profile-no-reports');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await app.captureScreenshot('profile-delete-confirmation');
});

test('with reports', async ({ app, page, server }) => {
  const user = await server.createUser('Sam Rivera');
  const ponding = await user.createIncident({ type: 'ponding', ...CHICAGO, ageSeconds: 130 * 60 });
  await user.createIncident({ type: 'debris', ...CHICAGO, ageSeconds: 60 * 60 - 2 });
  const accident = await user.createIncident({ type: 'accident', ...CHICAGO, ageSeconds: 12 * 60 });
  await server.castVotes(accident.id, 'confirm', 4);
  await server.castVotes(ponding.id, 'dismiss', 3);
  const providerIncidents = (await user.listIncidentsAround(CHICAGO)).filter(({ source }) => source === 'provider');
  for (const [index, { id }] of providerIncidents.entries()) {
    await user.castVote(id, index === 0 ? 'dismiss' : 'confirm');
  }
  await app.open({ path: '/profile', user });
  await page.getByText('Expired').waitFor();
  await app.captureScreenshot('profile-reports');

  server.proxy.stubRoute('POST /incidents', 'network_error');
  await queueReport(page, 'Pothole');
  // Each reconnection skips the backoff before the next attempt.
  await expect(async () => {
    await app.setOnline(false);
    await app.setOnline(true);
    await page.getByText('Report not posted').waitFor({ timeout: 500 });
  }).toPass();
  await app.setOnline(false);
  await queueReport(page, 'Stalled vehicle');
  await expect(page.getByText('Report saved')).not.toBeInViewport();
  await app.captureScreenshot('profile-queued-and-failed');
});
