import { screen } from '@testing-library/react-native';

import { LONDON, renderApp, server, setUpServer } from '../support';
import { setUpLifecycle, suspendApp } from '../support/lifecycle';
import { pressButton } from '../support/spotting';
import { renderWeatherStation, stubAlerts } from './steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });
setUpLifecycle();

beforeEach(() => stubAlerts());

test('shows "No alerts" after a successful empty answer', async () => {
  await renderWeatherStation();

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

test('withdraws "No alerts" when a refresh fails', async () => {
  await renderWeatherStation();
  await screen.findByText('No alerts');
  server.proxy.stubRoute('GET /alerts', 'network_error');

  await pressButton('Live. Refresh');

  expect(await screen.findByText("Couldn't check alerts")).toBeOnTheScreen();
  expect(screen.queryByText('No alerts')).not.toBeOnTheScreen();
});

test('withdraws "No alerts" offline', async () => {
  const app = await renderWeatherStation();
  await screen.findByText('No alerts');

  await app.setOnline(false);

  expect(await screen.findByText("Can't check alerts offline")).toBeOnTheScreen();
  expect(screen.queryByText('No alerts')).not.toBeOnTheScreen();
});

test('says that alerts are unavailable when the server has no feed', async () => {
  server.proxy.stubRoute('GET /alerts', { status: 503, json: { code: 'data_unavailable', message: 'no alert feed' } });

  await renderWeatherStation();

  expect(await screen.findByText('Alerts are unavailable')).toBeOnTheScreen();
});

test('states the coverage outside the US', async () => {
  await renderWeatherStation(LONDON);

  expect(await screen.findByText('Alerts available in the US only')).toBeOnTheScreen();
});

test('shows the severity, period and instruction in Alert Detail', async () => {
  await stubAlerts({ event: 'Blizzard Warning', severity: 'extreme', instruction: 'Do not\ntravel.' });
  await renderApp({ path: '/forecast' });

  await pressButton(/^Blizzard Warning/);

  expect(await screen.findByText('Do not travel.')).toBeOnTheScreen();
  expect(screen.getByText('Extreme')).toBeOnTheScreen();
  expect(screen.getByText('Started')).toBeOnTheScreen();
  expect(screen.getByText('Ends')).toBeOnTheScreen();
});

test('names the area in place of the map when an alert has no outline', async () => {
  await stubAlerts({ hasArea: false, areaDescription: 'Northern Cook; Lake' });
  await renderApp({ path: '/forecast' });

  await pressButton(/^Winter Weather Advisory/);

  expect(await screen.findByText('Northern Cook; Lake')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map of the affected area')).not.toBeOnTheScreen();
});

test('keeps an open alert active when the device leaves its area', async () => {
  await stubAlerts({});
  const app = await renderApp({ path: '/forecast' });
  await pressButton(/^Winter Weather Advisory/);
  await screen.findByText('Ends');

  await app.setPosition(LONDON);

  expect(screen.queryByText('This alert has ended')).not.toBeOnTheScreen();
});

test('keeps the text of an open alert that is withdrawn, marked as ended', async () => {
  await stubAlerts({ description: 'Snow is likely.' });
  await renderApp({ path: '/forecast' });
  await pressButton(/^Winter Weather Advisory/);
  await stubAlerts();

  await suspendApp(2);

  expect(await screen.findByText('This alert has ended')).toBeOnTheScreen();
  expect(screen.getByText('Snow is likely.')).toBeOnTheScreen();
});

test('says that a linked alert has ended when it is no longer listed', async () => {
  await renderApp({ path: '/alert/withdrawn' });

  expect(await screen.findByText('This alert has ended')).toBeOnTheScreen();
});
