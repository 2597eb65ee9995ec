import { screen } from '@testing-library/react-native';

import { measureDistanceM } from '@/lib/geo';

import { dragMarker, findMarker, LONDON, panMap, renderApp, server, setUpServer } from '../support';
import {
  createPosition,
  fillField,
  findToast,
  moveNorth,
  postReport,
  pressButton,
  readStoredQueue,
  startReport,
} from '../support/spotting';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });

async function renderSignedIn() {
  const user = await server.createUser();
  const position = createPosition();
  return { user, position, app: await renderApp({ user, position }) };
}

describe('the form', () => {
  test('posts the type and the trimmed note', async () => {
    const { user } = await renderSignedIn();
    await startReport('Ponding road');

    await fillField('Note (optional)', '  Under the viaduct ');
    await pressButton('Post report');

    await findToast('Report posted');
    expect(await user.listOwnIncidents()).toMatchObject([{ type: 'ponding', note: 'Under the viaduct' }]);
  });

  test('posts a note of 140 emoji, which the server counts as the app does', async () => {
    const { user } = await renderSignedIn();
    const note = '👨‍👩‍👧'.repeat(140);
    await startReport('Other');

    await fillField('Note (optional)', note);
    await pressButton('Post report');

    await findToast('Report posted');
    expect(await user.listOwnIncidents()).toMatchObject([{ note }]);
  });

  test('brings the map back to the posted report', async () => {
    await renderSignedIn();
    await panMap(LONDON);

    await postReport('Debris');

    expect(await findMarker(/Debris, community report/)).toBeDefined();
  });

  test('flags a note of 141 characters', async () => {
    await renderSignedIn();
    await startReport('Other');

    await fillField('Note (optional)', 'a'.repeat(141));

    expect(await screen.findByText('Keep the note to 140 characters.')).toBeVisible();
  });

  test('asks for a type before posting', async () => {
    await renderApp({ path: '/report', user: await server.createUser() });

    await pressButton('Post report');

    expect(await screen.findByText('Choose what you see first.')).toBeVisible();
  });

  test('asks before Close discards a typed note', async () => {
    await renderSignedIn();
    await startReport('Debris');
    await fillField('Note (optional)', 'Ladder in lane 2');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Ladder in lane 2');
  });

  test('returns to the Map after Discard', async () => {
    await renderSignedIn();
    await startReport('Debris');
    await fillField('Note (optional)', 'Ladder in lane 2');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Report' })).toBeVisible();
  });

  test('says when the next report is allowed after ten in an hour', async () => {
    const { user } = await renderSignedIn();
    for (let index = 0; index < 10; index += 1) {
      await user.createIncident({ type: 'other', ...createPosition() });
    }

    await postReport('Accident');

    expect(await screen.findByText(/You can post 10 reports an hour\. Try again in (1 h|5\d min)/)).toBeVisible();
  });
});

describe('the marker', () => {
  test('posts where the user dragged it, 4 km away', async () => {
    const { user, position } = await renderSignedIn();
    await startReport('Accident');

    await dragMarker(/Report pin/, moveNorth(position, 4000));
    await pressButton('Post report');

    await findToast('Report posted');
    const [incident] = await user.listOwnIncidents();
    expect(measureDistanceM(position, incident)).toBeCloseTo(4000, -1);
  });

  test('is refused more than 5 km away', async () => {
    const { position } = await renderSignedIn();
    await startReport('Accident');

    await dragMarker(/Report pin/, moveNorth(position, 5100));
    await pressButton('Post report');

    expect(await screen.findByText('Move the pin closer to you first.')).toBeVisible();
  });

  test('stays at its start when a driver who has moved 2 km keeps it', async () => {
    const { app, user, position } = await renderSignedIn();
    await startReport('Accident');
    await app.setPosition(moveNorth(position, 2000));

    await pressButton('Post report');
    await pressButton('Keep it and post');

    await findToast('Report posted');
    const [incident] = await user.listOwnIncidents();
    expect(measureDistanceM(position, incident)).toBeLessThan(2);
  });

  test('follows a driver who has moved 2 km and does not keep it', async () => {
    const { app, user, position } = await renderSignedIn();
    await startReport('Accident');
    await app.setPosition(moveNorth(position, 2000));

    await pressButton('Post report');
    await pressButton('Move it to me');
    await findMarker(/Report pin/);
    await pressButton('Post report');

    await findToast('Report posted');
    const [incident] = await user.listOwnIncidents();
    expect(measureDistanceM(position, incident)).toBeCloseTo(2000, -1);
  });

  test('has to be dragged when the position is approximate', async () => {
    await renderApp({ user: await server.createUser(), position: { ...createPosition(), accuracyM: 3000 } });

    await postReport('Accident');

    expect(await screen.findByText('Drag the pin to the exact spot first.')).toBeVisible();
  });

  test('is not placed at a position older than 60 seconds', async () => {
    const position = { ...createPosition(), timestampMs: Date.now() - 61_000 };

    await renderApp({ path: '/report', user: await server.createUser(), position });

    expect(await screen.findByText("Can't find your location")).toBeVisible();
  });

  test('appears when the signal returns', async () => {
    const app = await renderApp({ path: '/report', user: await server.createUser(), position: null });
    await screen.findByText("Can't find your location");

    await app.setPosition(createPosition());

    expect(await findMarker(/Report pin/)).toBeDefined();
  });

  test('gives way to a link to Settings when location is denied for good', async () => {
    await renderApp({ path: '/report', user: await server.createUser(), permission: 'blocked' });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});

describe('a duplicate', () => {
  test('confirms the existing report in one tap', async () => {
    const { position } = await renderSignedIn();
    const reporter = await server.createUser();
    const { id } = await reporter.createIncident({ type: 'pothole', ...position });
    await postReport('Pothole');

    await pressButton('Confirm that report');

    await findToast('Report confirmed');
    expect((await reporter.getIncident(id)).confirmCount).toBe(1);
  });

  test('can be confirmed although its details fail to load', async () => {
    const { position } = await renderSignedIn();
    const { id } = await (await server.createUser()).createIncident({ type: 'pothole', ...position });
    server.proxy.stubRoute(`GET /incidents/${id}`, 'network_error');

    await postReport('Pothole');

    expect(await screen.findByRole('button', { name: 'Confirm that report' })).toBeEnabled();
  });

  test("offers to view the user's own report", async () => {
    const { user, position } = await renderSignedIn();
    await user.createIncident({ type: 'pothole', ...position });
    await postReport('Pothole');

    await pressButton('View');

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeVisible();
  });

  test('does not stay in the queue', async () => {
    const { user, position } = await renderSignedIn();
    await user.createIncident({ type: 'pothole', ...position });

    await postReport('Pothole');
    await screen.findByText('Already reported');

    expect(await readStoredQueue()).toEqual([]);
  });
});
