import { screen, waitFor } from '@testing-library/react-native';
import { differenceInSeconds } from 'date-fns';

import { findMarker, pressMarker, queryMarkers, renderApp, server, setUpServer } from '../support';
import {
  createEmail,
  createPosition,
  fillField,
  findToast,
  moveNorth,
  postReport,
  pressButton,
  readStoredQueue,
  signInByEmail,
} from '../support/spotting';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });

test('leads a signed-out user from Report through Sign-in and the display name to the Report screen', async () => {
  await renderApp();

  await pressButton('Report');
  await signInByEmail(createEmail());
  await fillField('Display name', 'NightShift');
  await pressButton('Continue');

  expect(await screen.findByText('What do you see?')).toBeVisible();
});

test('shows a posted accident on the map at once, expiring after 60 minutes', async () => {
  const user = await server.createUser();
  await renderApp({ user, position: createPosition() });
  await screen.findByText('No incidents reported here.');
  server.proxy.stubRoute('GET /incidents', 'hang');

  await postReport('Accident');

  expect(await findMarker(/Accident, community report/)).toBeDefined();
  const [incident] = await user.listOwnIncidents();
  expect(differenceInSeconds(incident.expiresAt!, incident.createdAt)).toBe(60 * 60);
});

test('refuses a pothole 100 m from an active one and offers to confirm that one', async () => {
  const position = createPosition();
  const [reporter, user] = [await server.createUser(), await server.createUser()];
  await reporter.createIncident({ type: 'pothole', ...moveNorth(position, 100) });
  await renderApp({ user, position });

  await postReport('Pothole');

  expect(await screen.findByRole('button', { name: 'Confirm that report' })).toBeVisible();
  expect(await user.listOwnIncidents()).toEqual([]);
});

test('extends a report with 10 minutes left to 30 minutes on a confirm', async () => {
  const position = createPosition();
  const reporter = await server.createUser();
  const { id } = await reporter.createIncident({ type: 'accident', ...position, ageSeconds: 50 * 60 });
  await renderApp({ user: await server.createUser(), position });

  await pressMarker(/Accident/);
  await pressButton('Confirm');

  expect(await screen.findByLabelText('Confirms: 1')).toBeVisible();
  const incident = await reporter.getIncident(id);
  expect(differenceInSeconds(incident.expiresAt!, incident.updatedAt)).toBe(30 * 60);
});

test('removes the marker of a report that three users dismissed', async () => {
  const position = createPosition();
  const reporter = await server.createUser();
  const { id } = await reporter.createIncident({ type: 'debris', ...position });
  await server.castVotes(id, 'dismiss', 2);
  await renderApp({ user: await server.createUser(), position });

  await pressMarker(/Debris/);
  await pressButton('Dismiss');
  await screen.findByText(/No longer active/);
  await pressButton('Close');

  await waitFor(() => expect(queryMarkers(/Debris/).length).toBe(0));
  expect((await reporter.getIncident(id)).status).toBe('dismissed');
  expect(await reporter.listIncidentsAround(position)).toEqual([]);
});

test("offers Edit and Delete in place of Confirm and Dismiss on the user's own report", async () => {
  const position = createPosition();
  const user = await server.createUser();
  await user.createIncident({ type: 'accident', ...position });
  await renderApp({ user, position });

  await pressMarker(/Accident/);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Confirm|Dismiss)$/ })).toBeNull();
});

test('blocks editing a report that is 11 minutes old', async () => {
  const position = createPosition();
  const user = await server.createUser();
  await user.createIncident({ type: 'accident', ...position, ageSeconds: 11 * 60 });
  await renderApp({ user, position });

  await pressMarker(/Accident/);
  await pressButton('Edit');

  expect(await screen.findByText('Editing closes 10 minutes after posting')).toBeVisible();
  expect(screen.queryByText('What do you see?')).toBeNull();
});

test('queues a report offline and posts it after reconnecting', async () => {
  const user = await server.createUser();
  const app = await renderApp({ user, position: createPosition(), isOnline: false });

  await postReport('Pothole');
  await findToast(/will send when online/);
  await app.setOnline(true);

  await waitFor(async () => expect(await readStoredQueue()).toEqual([]));
  expect(await user.listOwnIncidents()).toMatchObject([{ type: 'pothole' }]);
});
