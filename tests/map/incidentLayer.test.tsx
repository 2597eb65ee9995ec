import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { Marker } from 'react-native-maps';

import { CITY_ZOOM } from '@/lib/map/camera';
import { moveCamera } from '@/lib/stores/viewport';

import {
  CHICAGO,
  countMarkers,
  findMarker,
  LONDON,
  panMap,
  pressMarker,
  renderApp,
  server,
  setUpServer,
} from '../support';
import { advanceDeviceClock, setUpLifecycle, suspendApp } from '../support/lifecycle';
import { pressButton } from '../support/spotting';
import { createIncident, createIncidentGrid, getPoint } from './fixtures';
import { stubIncidents, toggleLayer, waitUntilStored } from './steps';

const EMPTY_MESSAGE = 'No incidents reported here.';

setUpServer({ omittedSamples: ['incidents', 'radar'] });
setUpLifecycle();

// The map would otherwise open on the world, and might load that viewport before the first position arrives.
beforeEach(() => moveCamera({ center: CHICAGO, zoom: CITY_ZOOM }));

async function renderWithAccident(fields = {}) {
  stubIncidents([createIncident(fields)]);
  const app = await renderApp();
  await findMarker(/^Accident/);
  return app;
}

describe('markers', () => {
  test('a marker opens Incident Detail', async () => {
    await renderWithAccident({ source: 'provider', note: 'Two lanes blocked' });

    await pressMarker(/Accident, from a road agency/);

    expect(await screen.findByText('Two lanes blocked')).toBeOnTheScreen();
  });

  test('a cluster zooms in until its incidents have their own markers', async () => {
    stubIncidents([createIncident(), createIncident(getPoint(200))]);
    await renderApp();

    await pressMarker(/2 incidents/);

    await waitFor(() => expect(countMarkers(/^Accident/)).toBe(2));
  });

  test('a cluster on one point opens a list', async () => {
    stubIncidents([createIncident(), createIncident({ type: 'debris' })]);
    await renderApp();

    await pressMarker(/2 incidents/);

    expect(await screen.findByText('2 incidents at this spot')).toBeOnTheScreen();
    expect(screen.getByText('Debris')).toBeOnTheScreen();
  });

  test('the Layers sheet lists the incidents in view', async () => {
    await renderWithAccident();

    await pressButton('Layers');
    await pressButton('List incidents');

    expect(screen.getByText('1 incident in view')).toBeOnTheScreen();
  });

  test('markers stay while the next viewport loads', async () => {
    await renderWithAccident();
    server.proxy.reset();
    server.proxy.stubRoute('GET /incidents', 'hang');

    await panMap(getPoint(2000));

    await waitFor(() => expect(server.proxy.getRequests('GET /incidents')).not.toEqual([]));
    expect(countMarkers(/^Accident/)).toBe(1);
  });

  test('turning the layer off removes the markers without claiming that there are none', async () => {
    await renderWithAccident();

    await toggleLayer(/Incidents/);

    expect(countMarkers()).toBe(0);
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });
});

describe('notices', () => {
  test('an empty answer says that no incidents are reported', async () => {
    await renderApp();

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    ['a pending request', 'hang', 'Loading incidents'],
    ['a failed request', 'network_error', "Couldn't load incidents"],
    ['stale provider data', { json: { incidents: [], totalCount: 0, isProviderDataStale: true } }, /out of date/],
  ] as const)('%s is not shown as an empty area', async (_name, stub, expectedMessage) => {
    server.proxy.stubRoute('GET /incidents', stub);

    await renderApp();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  test('Retry loads the incidents after a failure', async () => {
    server.proxy.stubRoute('GET /incidents', 'network_error');
    await renderApp();
    await screen.findByText("Couldn't load incidents");
    stubIncidents([createIncident()]);

    await pressButton('Retry');

    expect(await findMarker(/^Accident/)).toBeDefined();
  });

  test('a capped answer shows the true total', async () => {
    stubIncidents([createIncident()], { totalCount: 1204 });

    await renderApp();

    expect(await screen.findByText('1,204 incidents · Zoom in to see all')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a cold start shows the stored incidents with their age', async () => {
    const app = await renderWithAccident({ note: 'Stored note' });
    await waitUntilStored('Stored note');
    await app.setOnline(false);

    await app.restart({ whileStopped: () => advanceDeviceClock(120) });

    expect(await screen.findByText("You're offline · last updated 2 h ago")).toBeOnTheScreen();
    expect(await findMarker(/^Accident/)).toBeDefined();
  });

  test('panning within the loaded area shows its incidents', async () => {
    stubIncidents([createIncident(), createIncident({ type: 'debris', ...getPoint(5000) })]);
    const app = await renderApp();
    await findMarker(/^Accident/);
    await app.setOnline(false);

    await panMap(getPoint(5000), 16);

    await waitFor(() => expect(countMarkers(/^Accident/)).toBe(0));
    expect(countMarkers(/^Debris/)).toBe(1);
  });

  test('panning beyond the loaded area says that nothing is saved', async () => {
    const app = await renderWithAccident();
    await app.setOnline(false);

    await panMap(LONDON);

    expect(await screen.findByText('No saved incidents for this area')).toBeOnTheScreen();
  });

  test('an incident leaves the map when it expires', async () => {
    const app = await renderWithAccident({ expiresAt: addMinutes(Date.now(), 30).toISOString() });
    await app.setOnline(false);

    await suspendApp(31);

    await waitFor(() => expect(countMarkers()).toBe(0));
  });
});

describe('rendering cost', () => {
  test('500 incidents mount at most 100 markers', async () => {
    stubIncidents(createIncidentGrid());

    await renderApp();

    await waitFor(() => expect(countMarkers()).toBeGreaterThan(0));
    expect(countMarkers()).toBeLessThanOrEqual(100);
  });

  test('one changed incident of 500 renders one marker', async () => {
    const incident = createIncident({ type: 'pothole', ...getPoint(20_000) });
    const otherIncidents = createIncidentGrid().slice(1);
    stubIncidents([incident, ...otherIncidents]);
    const app = await renderApp();
    await findMarker(/^Pothole/);
    const renderMarker = jest.spyOn(Marker.prototype, 'render');

    await app.setOnline(false);
    stubIncidents([...otherIncidents, { ...incident, type: 'debris' }]);
    await app.setOnline(true);

    await findMarker(/^Debris/);
    expect(renderMarker).toHaveBeenCalledTimes(1);
  });

  test('each settled pan makes one request', async () => {
    await renderWithAccident();
    const initialRequestCount = server.proxy.getRequests('GET /incidents').length;

    for (const [index, type] of (['debris', 'pothole'] as const).entries()) {
      stubIncidents([createIncident({ type })]);
      await panMap({ ...CHICAGO, lat: CHICAGO.lat + 0.01 * (index + 1) });
      await findMarker(new RegExp(type, 'i'));
    }

    expect(server.proxy.getRequests('GET /incidents')).toHaveLength(initialRequestCount + 2);
  });
});
