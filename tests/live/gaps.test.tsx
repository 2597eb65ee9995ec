import { screen, waitFor } from '@testing-library/react-native';

import { findMarker, renderApp, server, setUpServer } from '../support';
import { advanceDeviceClock, setAppState, setUpLifecycle, suspendApp, waitUntilIdle } from '../support/lifecycle';
import { createPosition, SERVICE_UNAVAILABLE } from '../support/spotting';
import { postAccident, renderLiveApp } from './steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });
setUpLifecycle();

function triggerHeartbeat() {
  return server.callDevRoute('POST', '/dev/clock', { advanceSeconds: 25 });
}

test('shows a report that was posted while the socket was down', async () => {
  const position = createPosition();
  const reporter = await server.createUser();
  await renderLiveApp({ position });
  server.proxy.stubRoute('GET /live', 'network_error');
  server.proxy.closeWebSockets();
  await reporter.createIncident({ type: 'accident', ...position });

  server.proxy.restoreRoute('GET /live');

  expect(await findMarker(/^Accident/)).toBeDefined();
});

test('closes the socket in the background', async () => {
  const app = await renderApp();
  await waitFor(() => expect(app.liveConnection.isOpen).toBe(true));

  await setAppState('background');

  expect(app.liveConnection.isOpen).toBe(false);
});

test('reopens the socket in the foreground', async () => {
  const app = await renderApp();
  await setAppState('background');

  await setAppState('active');

  expect(app.liveConnection.isOpen).toBe(true);
});

test("a heartbeat resets the map's age", async () => {
  const app = await renderLiveApp({ position: createPosition() });
  advanceDeviceClock(4);

  await app.receiveEvent('heartbeat', triggerHeartbeat);
  await app.setOnline(false);
  await suspendApp(1);

  expect(await screen.findByText("You're offline · last updated 1 min ago")).toBeOnTheScreen();
});

test('events do not hide a failed refetch', async () => {
  const position = createPosition();
  const app = await renderLiveApp({ position });
  server.proxy.stubRoute('GET /incidents', SERVICE_UNAVAILABLE);
  server.proxy.closeWebSockets();
  await screen.findByText(/^Couldn't refresh/);

  await app.receiveEvent('incident_changed', () => postAccident(position));
  await app.receiveEvent('heartbeat', triggerHeartbeat);
  await waitUntilIdle();

  expect(screen.getByText(/^Couldn't refresh/)).toBeOnTheScreen();
});
