import { CHICAGO } from '../fakes/positions';
import { test } from '../harness/browserTest';

test('notices for a report and an alert', async ({ app, page, server }) => {
  const user = await server.createUser('LakeShore');
  await app.open({ user });
  const { id } = await user.createIncident({
    type: 'stalled_vehicle',
    lat: CHICAGO.lat + 0.03,
    lng: CHICAGO.lng - 0.03,
  });
  await page.getByRole('button', { name: /^Weather:/ }).waitFor();
  await page.locator('[data-testid=preview-map][aria-busy=false]').waitFor();

  await server.castVotes(id, 'confirm', 1);
  await page.getByText(/report was confirmed/).waitFor();
  await app.captureScreenshot('notice-confirmed');

  await server.castVotes(id, 'dismiss', 4);
  await page.getByText(/report was dismissed/).waitFor();
  await app.captureScreenshot('notice-dismissed');

  await server.callDevRoute('PUT', '/dev/alerts', { alerts: [{ event: 'Snow Squall Warning', severity: 'severe' }] });
  await app.setPosition({ lat: CHICAGO.lat, lng: CHICAGO.lng - 0.02 });
  await page.getByText('Snow Squall Warning').waitFor();
  await app.captureScreenshot('notice-alert');
});
