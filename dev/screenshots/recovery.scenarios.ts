import { test } from '../harness/browserTest';

test('recovery from a stored answer that cannot be rendered', async ({ app, page }) => {
  await app.open({ path: '/forecast' });
  await page.waitForFunction(() => localStorage.getItem('ambermile.queryCache')?.includes('hourlyForecast'));
  await page.addInitScript(() => {
    const cache = localStorage.getItem('ambermile.queryCache') ?? '';
    localStorage.setItem('ambermile.queryCache', cache.replaceAll('hourlyForecast', 'renamedField'));
  });
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
  await app.captureScreenshot('recovery');

  await page.getByRole('button', { name: /^Start fresh/ }).click();
  await page.getByLabel('Map tab').waitFor();
});
