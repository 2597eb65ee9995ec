import { screen, waitFor } from '@testing-library/react-native';

import { setDestination, setRouteViewOpen } from '@/lib/stores/destination';

import { TestServer } from '../../dev/harness/TestServer';
import { findMarker, panMap, pressMarker, server, setUpServer } from '../support';
import { waitUntilIdle } from '../support/lifecycle';
import { createPosition, moveNorth } from '../support/spotting';
import { postAccident, renderLiveApp, waitUntilSubscribed } from './steps';

const EMPTY_MESSAGE = 'No incidents reported here.';

setUpServer({ omittedSamples: ['incidents', 'radar'] });

describe('with two server instances', () => {
  const peerServer = new TestServer();
  beforeAll(() => peerServer.startAsPeerOf(server));
  afterAll(() => peerServer.stop());

  test('a report posted to the other instance appears without a refresh', async () => {
    const position = createPosition();
    const reporter = await peerServer.createUser();
    await renderLiveApp({ position });
    server.proxy.stubRoute('GET /incidents', 'hang');

    await reporter.createIncident({ type: 'accident', ...position });

    expect(await findMarker(/^Accident/)).toBeDefined();
  });
});

test('a dismissed report leaves the map', async () => {
  const position = createPosition();
  const { id } = await postAccident(position);
  await renderLiveApp({ position });
  await findMarker(/^Accident/);

  await server.castVotes(id, 'dismiss', 3);

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('the subscription follows the map', async () => {
  const center = createPosition();
  await renderLiveApp({ position: createPosition() });
  await panMap(center);
  await waitUntilSubscribed(center);

  await postAccident(center);

  expect(await findMarker(/^Accident/)).toBeDefined();
});

test('the open Incident Detail shows a deletion', async () => {
  const position = createPosition();
  const { reporter, id } = await postAccident(position);
  await renderLiveApp({ position });
  await pressMarker(/^Accident/);
  await waitUntilIdle();

  await reporter.deleteIncident(id);

  expect(await screen.findByText(/It has been removed/)).toBeOnTheScreen();
});

test('the open Incident Detail shows new votes', async () => {
  const position = createPosition();
  const { id } = await postAccident(position);
  await renderLiveApp({ position });
  await pressMarker(/^Accident/);
  await waitUntilIdle();

  await server.castVotes(id, 'confirm', 2);

  expect(await screen.findByText('2')).toBeOnTheScreen();
});

test('Route view lists a new report on the route', async () => {
  const position = createPosition();
  await renderLiveApp({ position });
  setDestination({ name: 'North', region: null, ...moveNorth(position, 3000) });
  setRouteViewOpen(true);
  await waitFor(() => expect(server.proxy.getRequests('GET /route')).not.toHaveLength(0));
  await waitUntilSubscribed(position);

  await postAccident(moveNorth(position, 1000));

  expect(await screen.findByText('Accident')).toBeOnTheScreen();
});

describe('an event that overtakes the answer to a refetch', () => {
  async function holdRefetch(app: Awaited<ReturnType<typeof renderLiveApp>>) {
    const heldResponse = server.proxy.holdNextResponse('GET /incidents');
    await app.receiveEvent('subscribed', () => server.proxy.closeWebSockets());
    return heldResponse;
  }

  test('keeps a new report on the map', async () => {
    const position = createPosition();
    const app = await renderLiveApp({ position });
    const releaseResponse = await holdRefetch(app);
    await app.receiveEvent('incident_changed', () => postAccident(position));

    releaseResponse();
    await waitUntilIdle();

    expect(await findMarker(/^Accident/)).toBeDefined();
  });

  test('keeps a deleted report off the map', async () => {
    const position = createPosition();
    const { reporter, id } = await postAccident(position);
    const app = await renderLiveApp({ position });
    const releaseResponse = await holdRefetch(app);
    await app.receiveEvent('incident_removed', () => reporter.deleteIncident(id));

    releaseResponse();
    await waitUntilIdle();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});
