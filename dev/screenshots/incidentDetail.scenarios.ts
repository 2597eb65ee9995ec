import { CHICAGO } from '../fakes/positions';
import { test } from '../harness/browserTest';

const ACCIDENT = {
  type: 'accident',
  lat: 41.9036,
  lng: -87.6615,
  note: 'Two cars in the left lane before the Division exit. Keep right.',
  ageSeconds: 12 * 60,
} as const;

test("another driver's report", async ({ app, page, server }) => {
  const { id } = await (await server.createUser('Sam Rivera')).createIncident(ACCIDENT);
  await server.castVotes(id, 'confirm', 4);
  await app.open({ path: `/incident/${id}`, user: await server.createUser() });
  await page.getByText(ACCIDENT.note).waitFor();
  await app.captureScreenshot('incident-community');

  await app.setOnline(false);
  await page.getByText('Reconnect to answer').waitFor();
  await app.captureScreenshot('incident-offline');

  await app.setOnline(true);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByText('You confirmed').waitFor();
  await app.captureScreenshot('incident-voted');
});

test('a provider incident', async ({ app, page, server }) => {
  const user = await server.createUser();
  const closure = (await user.listIncidentsAround(CHICAGO)).find(({ type }) => type === 'closure');
  await app.open({ path: `/incident/${closure?.id}`, user });
  await page.getByText('Reported by').waitFor();
  await app.captureScreenshot('incident-provider');
});

test('a report while signed out', async ({ app, page, server }) => {
  const { id } = await (await server.createUser('Sam Rivera')).createIncident(ACCIDENT);
  await app.open({ path: `/incident/${id}` });
  await page.getByText(ACCIDENT.note).waitFor();
  await app.captureScreenshot('incident-signed-out');

  await app.setOnline(false);
  await server.castVotes(id, 'dismiss', 3);
  await app.setOnline(true);
  await page.getByText('No longer active').waitFor();
  await app.captureScreenshot('incident-inactive');
});

test('an own report within the edit window', async ({ app, page, server }) => {
  const user = await server.createUser('Midwest Overnight Hauler');
  const { id } = await user.createIncident({ ...ACCIDENT, ageSeconds: 120 });
  await app.open({ path: `/incident/${id}`, user });
  await page.getByText(ACCIDENT.note).waitFor();
  await app.captureScreenshot('incident-own');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByText('Save changes').waitFor();
  await app.captureScreenshot('incident-edit');
});

test('an own report after the edit window', async ({ app, page, server }) => {
  const user = await server.createUser('Sam Rivera');
  const { id } = await user.createIncident(ACCIDENT);
  await app.open({ path: `/incident/${id}`, user });
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await app.captureScreenshot('incident-edit-window-closed');

  await page.getByRole('button', { name: 'Delete' }).click();
  await app.captureScreenshot('incident-delete-confirmation');
});
