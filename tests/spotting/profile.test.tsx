import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, server, setUpServer } from '../support';
import {
  createPosition,
  fillField,
  findToast,
  openTab,
  postReport,
  pressButton,
  SERVICE_UNAVAILABLE,
} from '../support/spotting';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });

async function createReporter() {
  const position = createPosition();
  const user = await server.createUser();
  const incident = await user.createIncident({ type: 'pothole', note: 'Right lane', ...position });
  return { user, position, incident };
}

function readStoredCache() {
  return AsyncStorage.getItem('ambermile.queryCache');
}

test('says so when the user has no reports', async () => {
  await renderApp({ path: '/profile', user: await server.createUser() });

  expect(await screen.findByText("You haven't spotted anything yet.")).toBeVisible();
});

test('shows the totals of reports, confirms and dismisses', async () => {
  const { user } = await createReporter();
  await user.castVote((await createReporter()).incident.id, 'confirm');
  await user.castVote((await createReporter()).incident.id, 'confirm');

  await renderApp({ path: '/profile', user });

  expect(await screen.findByLabelText('Reports: 1')).toBeVisible();
  expect(screen.getByLabelText('Confirms: 2')).toBeVisible();
  expect(screen.getByLabelText('Dismisses: 0')).toBeVisible();
});

test('lists a dismissed report as past', async () => {
  const { user, incident } = await createReporter();
  await server.castVotes(incident.id, 'dismiss', 3);

  await renderApp({ path: '/profile', user });

  expect(await screen.findByText('Dismissed')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Past' })).toBeVisible();
});

test('lists a report that was posted since Profile was last open', async () => {
  await renderApp({ path: '/profile', user: await server.createUser(), position: createPosition() });
  await screen.findByLabelText('Reports: 0');
  await openTab('Map');
  await postReport('Debris');
  await findToast('Report posted');

  await openTab('Profile');

  expect(await screen.findByRole('button', { name: /Debris/ })).toBeVisible();
});

test('requests the next page of reports by its cursor', async () => {
  const { user, incident } = await createReporter();
  server.proxy.stubRoute('GET /me/incidents', { json: { incidents: [incident], nextCursor: 'second-page' } });
  await renderApp({ path: '/profile', user });
  await screen.findByText('Show older reports');
  server.proxy.stubRoute('GET /me/incidents', { json: { incidents: [], nextCursor: null } });

  await pressButton('Show older reports');

  await waitFor(() => expect(server.proxy.getRequests('GET /me/incidents').at(-1)?.search).toBe('?cursor=second-page'));
});

test('opens a report on the Map', async () => {
  const { user } = await createReporter();
  await renderApp({ path: '/profile', user });

  await pressButton(/Pothole/);

  expect(await screen.findByText('Right lane')).toBeVisible();
});

test('shows the stored reports after an offline restart', async () => {
  const { user, incident } = await createReporter();
  const app = await renderApp({ path: '/profile', user });
  await waitFor(async () => expect(await readStoredCache()).toContain(incident.id));

  await app.setOnline(false);
  await app.restart({ path: '/profile' });

  expect(await screen.findByRole('button', { name: /Pothole/ })).toBeVisible();
});

test('stores no token with an answer whose refresh failed', async () => {
  const user = await server.createUser();
  await renderApp({ path: '/profile', user });
  await screen.findByLabelText('Reports: 0');
  server.proxy.stubRoute('GET /me', SERVICE_UNAVAILABLE);

  await openTab('Map');
  await openTab('Profile');
  await waitFor(async () => expect(await readStoredCache()).toMatch(/"errorUpdateCount":[1-9]/));

  expect(await readStoredCache()).not.toContain(user.session.token);
});

test('changes the display name', async () => {
  await renderApp({ path: '/profile', user: await server.createUser() });

  await pressButton('Change display name');
  await fillField('Display name', 'Early Bird');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Early Bird' })).toBeVisible();
});

test('revokes the token on Sign out', async () => {
  const user = await server.createUser();
  await renderApp({ path: '/profile', user });

  await pressButton('Sign out');

  await waitFor(() => expect(user.listOwnIncidents()).rejects.toThrow('unauthorized'));
});

test("removes the user's reports from the device on Sign out", async () => {
  const { user, incident } = await createReporter();
  await renderApp({ path: '/profile', user });
  await waitFor(async () => expect(await readStoredCache()).toContain(incident.id));

  await pressButton('Sign out');

  await waitFor(async () => expect(await readStoredCache()).not.toContain(incident.id));
});

test('deletes the account with its reports', async () => {
  const { user, position } = await createReporter();
  await renderApp({ path: '/profile', user });

  await pressButton('Delete account');
  await pressButton('Delete for good');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await user.listIncidentsAround(position)).toEqual([]);
});

test('shows a failure to delete the account', async () => {
  server.proxy.stubRoute('DELETE /me', SERVICE_UNAVAILABLE);
  await renderApp({ path: '/profile', user: await server.createUser() });

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(await findToast("Couldn't delete your account")).toBeOnTheScreen();
});
