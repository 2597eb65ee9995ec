import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { IncidentSummary } from '@/lib/api/generated';
import type { Coordinate } from '@/lib/geo';

import { createDriveTrack } from '../../dev/fakes/driveTrack';
import { createIncident, getPoint } from '../map/fixtures';
import { stubIncidents, waitForCameraMove } from '../map/steps';
import { CHICAGO, findMarker, renderApp, server, setUpServer } from '../support';
import { advanceDeviceClock, setAppState, setUpLifecycle } from '../support/lifecycle';
import { createPosition, findToast, moveNorth, pressButton } from '../support/spotting';

const PROMPT_TITLE = 'Is it still there?';

type App = Awaited<ReturnType<typeof renderApp>>;
type RenderOptions = Parameters<typeof renderApp>[0];

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });
setUpLifecycle();

beforeEach(() => server.callDevRoute('PUT', '/dev/weather', {}));

function driveNorth(app: App, point: Coordinate) {
  return app.setPosition({ ...point, headingDeg: 0, speedMps: 20 });
}

/** Starts a drive with an accident 500 m to the north. */
async function startDriveToAccident(options: RenderOptions = {}, fields: Partial<IncidentSummary> = {}) {
  stubIncidents([createIncident({ ...getPoint(500), ...fields })]);
  const app = await renderApp({ path: '/drive', ...options });
  await screen.findByText('Ready to drive');
  return app;
}

async function passAccident(app: App, start = CHICAGO) {
  await driveNorth(app, moveNorth(start, 100));
  await driveNorth(app, moveNorth(start, 540));
}

describe('warnings', () => {
  test('a jittery drive with a stop announces the hazard ahead once and the one behind never', async () => {
    stubIncidents([createIncident(getPoint(800)), createIncident({ type: 'debris', ...getPoint(-60) })]);
    const addJitter = (northM: number, index: number) =>
      getPoint(northM + 9 * Math.cos(index * 2), 9 * Math.sin(index * 3));
    const createLeg = (startM: number, endM: number) =>
      createDriveTrack([getPoint(startM), getPoint(endM)], 20).map((position, index) => ({
        ...position,
        ...addJitter(startM + 20 * index, index),
        headingDeg: (360 + 12 * Math.sin(index)) % 360,
      }));
    const createStop = (northM: number) =>
      [180, 95, 182, 270, 10, 178].map((headingDeg, index) => ({
        ...addJitter(northM, index),
        headingDeg,
        speedMps: 0.4,
      }));
    const app = await renderApp();
    await pressButton('Drive');
    await screen.findByText('Ready to drive');

    for (const position of [
      ...createLeg(0, 60),
      ...createStop(50),
      ...createLeg(60, 500),
      ...createStop(490),
      ...createLeg(500, 900),
    ]) {
      await app.setPosition(position);
    }

    expect(app.speech.utterances).toEqual([expect.stringMatching(/^Accident ahead in /)]);
  });

  test('the map follows the position and heading', async () => {
    const app = await startDriveToAccident();

    await app.setPosition({ ...getPoint(0, 200), headingDeg: 90, speedMps: 20 });

    await waitForCameraMove(getPoint(0, 200), { heading: 90 });
  });

  test('the card shows the next incident with its distance', async () => {
    const app = await startDriveToAccident();

    await driveNorth(app, getPoint(300));

    expect(screen.getByText('Accident')).toBeOnTheScreen();
    expect(screen.getByText(/^(200 m|660 ft)$/)).toBeOnTheScreen();
  });

  test('Mute silences the warnings', async () => {
    const app = await startDriveToAccident();

    await pressButton('Mute');
    await passAccident(app);

    expect(app.speech.utterances).toEqual([]);
  });

  test('nothing is spoken in the background', async () => {
    const app = await startDriveToAccident();

    await setAppState('background');
    await passAccident(app);
    await setAppState('active');

    expect(app.speech.utterances).toEqual([]);
  });

  test('a cached incident is announced offline', async () => {
    const app = await startDriveToAccident();

    await app.setOnline(false);
    await passAccident(app);

    expect(app.speech.utterances).toHaveLength(1);
  });

  test('a failed request is not shown as a clear road', async () => {
    server.proxy.stubRoute('GET /incidents', 'network_error');

    await renderApp({ path: '/drive' });

    expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  });

  test('missing weather data is not shown as a clear road', async () => {
    await server.callDevRoute('PUT', '/dev/weather', { isAvailable: false });
    const app = await startDriveToAccident();

    await passAccident(app);

    expect(screen.getByText('Weather warnings may be missing')).toBeOnTheScreen();
  });

  test('a moving vehicle without new positions waits for GPS', async () => {
    const app = await startDriveToAccident();
    await driveNorth(app, getPoint(100));

    advanceDeviceClock(0.2);

    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('the road conditions and a Poor rating are spoken', async () => {
    await server.callDevRoute('PUT', '/dev/weather', { visibilityM: 300 });
    const app = await renderApp({ path: '/drive' });
    await screen.findByText('Foggy');
    await screen.findByText('Poor weather');

    await driveNorth(app, CHICAGO);

    expect(app.speech.utterances).toEqual([expect.stringContaining('Driving weather is poor.'), 'Watch for fog.']);
  });

  test('granting location permission starts the drive', async () => {
    await renderApp({ path: '/drive', permission: 'undetermined' });

    await pressButton('Allow location');

    expect(await screen.findByText('Ready to drive')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  function getRequestedBoxes() {
    const parameters = server.proxy.getRequests('GET /incidents').map((url) => url.searchParams.get('bbox') ?? '');
    return [...new Set(parameters)].map((parameter) => parameter.split(',').map(Number));
  }

  test('the viewport is centred on a rounded point', async () => {
    await startDriveToAccident();

    const [[west, south, east, north]] = getRequestedBoxes();
    expect([(south + north) / 2, (west + east) / 2]).toEqual([expect.closeTo(41.9, 4), expect.closeTo(-87.7, 4)]);
  });

  test('a capped answer narrows the viewport', async () => {
    stubIncidents([createIncident()], { totalCount: 900 });

    await renderApp({ path: '/drive' });

    await waitFor(() => expect(getRequestedBoxes().length).toBeGreaterThan(1));
    const [firstWidthDeg, secondWidthDeg] = getRequestedBoxes().map(([west, , east]) => east - west);
    expect(secondWidthDeg).toBeLessThan(firstWidthDeg);
  });
});

describe('vote prompt', () => {
  test('Confirm votes on the report that was passed', async () => {
    const position = createPosition();
    const reporter = await server.createUser();
    const { id } = await reporter.createIncident({ type: 'accident', ...moveNorth(position, 500) });
    const app = await renderApp({ path: '/drive', position, user: await server.createUser() });
    await findMarker(/^Accident/);
    await passAccident(app, position);

    fireEvent.press(screen.getByLabelText('Confirm'));

    await findToast('Thanks for the update');
    expect((await reporter.getIncident(id)).confirmCount).toBe(1);
  });

  test('closes by itself', async () => {
    await passAccident(await startDriveToAccident({ user: await server.createUser() }));
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();

    await waitFor(() => expect(screen.queryAllByText(PROMPT_TITLE).length).toBe(0), { timeout: 60_000, interval: 500 });
  });

  test('is not shown to a signed-out driver', async () => {
    await passAccident(await startDriveToAccident());

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test("is not shown for the driver's own report", async () => {
    const user = await server.createUser();

    await passAccident(await startDriveToAccident({ user }, { reporterName: user.session.displayName }));

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('is not shown for a provider incident', async () => {
    await passAccident(await startDriveToAccident({ user: await server.createUser() }, { source: 'provider' }));

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('Settings turns it off and leaves speech on', async () => {
    stubIncidents([createIncident(getPoint(500))]);
    const app = await renderApp({ path: '/settings', user: await server.createUser() });
    await userEvent.press(await screen.findByRole('switch', { name: /still there/ }));
    await app.restart({ path: '/drive' });
    await screen.findByText('Ready to drive');

    await passAccident(app);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(app.speech.utterances).toHaveLength(1);
  });
});
