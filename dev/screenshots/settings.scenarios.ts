import { test } from '../harness/browserTest';

test('settings', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await page.getByText('Default layers').waitFor();
  await app.captureScreenshot('settings');

  await page.getByText('Version').scrollIntoViewIfNeeded();
  await app.captureScreenshot('settings-about');

  await page.getByRole('button', { name: /Clear cached data/ }).click();
  await app.captureScreenshot('settings-clear-cache');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Data credits' }).click();
  await app.captureScreenshot('settings-credits');
});
