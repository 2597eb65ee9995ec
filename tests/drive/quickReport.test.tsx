import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp, server, setUpServer } from '../support';
import { setUpLifecycle, suspendApp } from '../support/lifecycle';
import { createPosition, findToast, moveNorth, pressButton, readStoredQueue } from '../support/spotting';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts', 'weather'] });
setUpLifecycle();

async function startSignedInDrive() {
  const position = createPosition();
  const user = await server.createUser();
  const app = await renderApp({ path: '/drive', position, user });
  await screen.findByText('Ready to drive');
  return { app, user, position };
}

test('a quick report is posted at the position of the first tap', async () => {
  const { app, user, position } = await startSignedInDrive();

  await pressButton('Report');
  await app.setPosition(moveNorth(position, 300));
  await pressButton('Debris');

  await findToast('Report posted');
  expect(await user.listOwnIncidents()).toMatchObject([{ type: 'debris', lat: expect.closeTo(position.lat, 4) }]);
});

test('Undo discards the report', async () => {
  const { user } = await startSignedInDrive();
  await pressButton('Report');

  fireEvent.press(screen.getByLabelText('Debris'));
  fireEvent.press(screen.getByLabelText('Undo'));

  await pressButton('Report');
  await pressButton('Pothole');
  await findToast('Report posted');
  expect(await user.listOwnIncidents()).toMatchObject([{ type: 'pothole' }]);
});

test('a quick report is queued offline', async () => {
  const { app } = await startSignedInDrive();
  await app.setOnline(false);

  await pressButton('Report');
  await pressButton('Debris');

  await findToast(/will send when online/);
  expect(await readStoredQueue()).toMatchObject([{ payload: { type: 'debris' } }]);
});

test('a duplicate offers to confirm the existing report', async () => {
  const { position } = await startSignedInDrive();
  await (await server.createUser()).createIncident({ type: 'debris', ...position });

  await pressButton('Report');
  await pressButton('Debris');

  expect(await screen.findByText('Already reported')).toBeOnTheScreen();
});

test("a duplicate of the driver's own report offers no Confirm", async () => {
  const { user, position } = await startSignedInDrive();
  await user.createIncident({ type: 'debris', ...position });

  await pressButton('Report');
  await pressButton('Debris');

  await screen.findByText('You already reported this');
  expect(screen.queryByLabelText('Confirm')).toBeNull();
});

test.each([
  ['the drive', () => act(async () => router.back())],
  ['the app', () => suspendApp(0)],
])('leaving %s posts the report without waiting for Undo', async (_name, leave) => {
  const { user } = await startSignedInDrive();
  await pressButton('Report');
  await pressButton('Debris');

  await leave();

  expect(screen.queryByLabelText('Undo')).toBeNull();
  await findToast('Report posted');
  expect(await user.listOwnIncidents()).toHaveLength(1);
});
