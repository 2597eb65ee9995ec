import { test } from '../harness/browserTest';

test('search', async ({ app, page, server }) => {
  await app.open({ path: '/search' });
  const field = page.getByRole('textbox', { name: 'Town or city' });
  await field.waitFor();
  await app.captureScreenshot('search-empty');

  await field.fill('oak');
  await page.getByRole('button', { name: /^Oak Park, Illinois/ }).waitFor();
  await app.captureScreenshot('search-results');

  await field.fill('zzqqx');
  await page.getByText('No towns found').waitFor();
  await app.captureScreenshot('search-no-match');

  server.proxy.stubRoute('GET /geocode', 'network_error');
  await field.fill('Joliet');
  await page.getByText("Couldn't search").waitFor();
  await app.captureScreenshot('search-failed');

  await app.setOnline(false);
  await app.captureScreenshot('search-offline');
});
