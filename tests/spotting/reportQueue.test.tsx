import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { differenceInMinutes } from 'date-fns';

import { updateReport } from '@/lib/stores/reportQueue';

import { findMarker, renderApp, server, setUpServer } from '../support';
import {
  createPosition,
  findToast,
  openTab,
  postReport,
  pressButton,
  readStoredQueue,
  SERVICE_UNAVAILABLE,
  signInByEmail,
} from '../support/spotting';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });

type App = Awaited<ReturnType<typeof renderApp>>;

async function queueOfflineReport() {
  const user = await server.createUser();
  const position = createPosition();
  const app = await renderApp({ user, position, isOnline: false });
  await postReport('Accident');
  await findToast(/will send when online/);
  return { app, user, position };
}

async function backdateQueuedReport(ageMinutes: number) {
  const [{ localId }] = await readStoredQueue();
  updateReport(localId, { createdAtMs: Date.now() - ageMinutes * 60_000 });
}

async function waitForEmptyQueue() {
  await waitFor(async () => expect(await readStoredQueue()).toEqual([]));
}

/** Each reconnection skips the backoff before the next attempt. */
async function exhaustAttempts(app: App) {
  server.proxy.stubRoute('POST /incidents', SERVICE_UNAVAILABLE);
  server.proxy.setOnline(true);
  for (let attemptCount = 1; attemptCount <= 5; attemptCount += 1) {
    await app.setOnline(false);
    await app.setOnline(true);
    await waitFor(async () => expect((await readStoredQueue())[0].attempts).toBeGreaterThanOrEqual(attemptCount));
  }
}

describe('a queued report', () => {
  test('has a pending marker on the map', async () => {
    await queueOfflineReport();

    expect(await findMarker(/Accident, waiting to send/)).toBeDefined();
  });

  test('is created at the time of Submit', async () => {
    const { app, user } = await queueOfflineReport();
    await backdateQueuedReport(20);

    await app.setOnline(true);

    await waitForEmptyQueue();
    const [incident] = await user.listOwnIncidents();
    expect(differenceInMinutes(Date.now(), incident.createdAt)).toBeGreaterThanOrEqual(20);
  });

  test('is "Too old to post" once its lifetime is over', async () => {
    const { app } = await queueOfflineReport();
    await backdateQueuedReport(61);

    await app.setOnline(true);

    expect(await findToast('Too old to post')).toBeOnTheScreen();
  });

  test('puts a badge on the Profile tab once it is refused', async () => {
    const { app } = await queueOfflineReport();
    await backdateQueuedReport(61);

    await app.setOnline(true);

    expect(await screen.findByLabelText('Profile tab, 1 not sent')).toBeVisible();
  });

  test('still asks for a sign-in after a restart when its session has expired', async () => {
    const { app, user } = await queueOfflineReport();
    await user.deleteSession();
    await app.setOnline(true);
    await findToast('Sign in again to send it');

    await app.restart({ path: '/profile' });

    expect(await screen.findByText('Sign in again to send any saved reports.')).toBeVisible();
  });

  test('links to the report that it turned out to duplicate', async () => {
    const { app, position } = await queueOfflineReport();
    await (await server.createUser()).createIncident({ type: 'accident', ...position });

    await app.setOnline(true);
    await openTab('Profile');
    await pressButton('View');

    expect(await screen.findByText('Is it still there?')).toBeVisible();
  });

  test('is sent although an earlier one was refused', async () => {
    const { app, user } = await queueOfflineReport();
    await backdateQueuedReport(61);
    await postReport('Debris');
    await findMarker(/Debris, waiting to send/);

    await app.setOnline(true);

    await findToast('Report posted');
    expect(await user.listOwnIncidents()).toMatchObject([{ type: 'debris' }]);
  });

  test('is sent again after Retry-After', async () => {
    const { app, user } = await queueOfflineReport();
    const json = { code: 'rate_limited', message: 'stubbed' };
    server.proxy.stubRoute('POST /incidents', { status: 429, headers: { 'retry-after': '1' }, json });
    await app.setOnline(true);
    await waitFor(() => expect(server.proxy.getRequests('POST /incidents')).not.toEqual([]));

    server.proxy.restoreRoute('POST /incidents');

    await waitForEmptyQueue();
    expect(await user.listOwnIncidents()).toHaveLength(1);
  });

  test('is not sent by another account', async () => {
    const { app, user } = await queueOfflineReport();
    const otherUser = await server.createUser();
    await user.deleteSession();
    await app.setOnline(true);
    await findToast('Sign in again to send it');

    await pressButton('Report');
    await signInByEmail(otherUser.email);
    await screen.findByText('What do you see?');
    await pressButton('Close');
    await postReport('Debris');

    await findToast('Report posted');
    expect(await otherUser.listOwnIncidents()).toMatchObject([{ type: 'debris' }]);
    expect(await readStoredQueue()).toMatchObject([{ userId: user.session.userId }]);
  });

  test('is discarded by Sign out only after a warning', async () => {
    await queueOfflineReport();
    await openTab('Profile');

    await pressButton('Sign out');
    await screen.findByText('Signing out discards 1 unsent report.');
    expect(await readStoredQueue()).toHaveLength(1);
    await pressButton('Discard and sign out');

    expect(await readStoredQueue()).toEqual([]);
  });
});

describe('a fault ends in exactly one incident or a visible failure', () => {
  test('when the app is killed during the request', async () => {
    const user = await server.createUser();
    const app = await renderApp({ user, position: createPosition() });
    server.proxy.stubRoute('POST /incidents', 'hang');
    await postReport('Accident');
    await waitFor(() => expect(server.proxy.getRequests('POST /incidents')).not.toEqual([]));

    await app.restart({ whileStopped: () => server.proxy.restoreRoute('POST /incidents') });

    await waitForEmptyQueue();
    expect(await user.listOwnIncidents()).toHaveLength(1);
  });

  test('when the response is lost after the commit', async () => {
    const user = await server.createUser();
    await renderApp({ user, position: createPosition() });
    server.proxy.stubRoute('POST /incidents', 'lose_response');
    await postReport('Accident');
    await findToast(/will send when online/);

    server.proxy.restoreRoute('POST /incidents');

    await waitForEmptyQueue();
    expect(await user.listOwnIncidents()).toHaveLength(1);
  });

  test('when the server answers 503 five times', async () => {
    const { app } = await queueOfflineReport();

    await exhaustAttempts(app);
    await app.restart({ path: '/profile' });

    expect(await screen.findByText('Failed after 5 tries')).toBeVisible();
    expect(server.proxy.getRequests('POST /incidents')).toHaveLength(5);
  });

  test('when the user retries a failed report', async () => {
    const { app, user } = await queueOfflineReport();
    await exhaustAttempts(app);
    server.proxy.restoreRoute('POST /incidents');
    await app.restart({ path: '/profile' });

    await pressButton('Retry');

    await waitForEmptyQueue();
    expect(await user.listOwnIncidents()).toHaveLength(1);
  });

  test('when the session expired before Submit', async () => {
    const user = await server.createUser();
    const position = createPosition();
    await renderApp({ user, position });
    await user.deleteSession();

    await postReport('Accident');
    await signInByEmail(user.email);

    await findToast('Report posted');
    expect(await user.listIncidentsAround(position)).toHaveLength(1);
  });

  test('when the session expired while the report was queued', async () => {
    const { app, user, position } = await queueOfflineReport();
    await user.deleteSession();
    await app.setOnline(true);
    await findToast('Sign in again to send it');

    await app.restart({ path: '/auth/sign-in' });
    await signInByEmail(user.email);

    await waitForEmptyQueue();
    expect(await user.listIncidentsAround(position)).toHaveLength(1);
  });

  test('when the stored query cache is unreadable', async () => {
    // The persister logs the cache that it discards.
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    const { app, user } = await queueOfflineReport();

    await app.restart({ whileStopped: () => AsyncStorage.setItem('ambermile.queryCache', '{"clientSt') });
    await app.setOnline(true);

    await findToast('Report posted');
    expect(await user.listOwnIncidents()).toHaveLength(1);
  });
});
