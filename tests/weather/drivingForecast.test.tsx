import { screen, userEvent } from '@testing-library/react-native';

import { CHICAGO, LONDON, panMap, renderApp, server, setUpServer } from '../support';
import { setUpLifecycle, suspendApp, waitUntilIdle } from '../support/lifecycle';
import { pressButton } from '../support/spotting';
import { openTab, renderWeatherStation, stubAlerts, stubForecast, waitForMapAt } from './steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });
setUpLifecycle();

beforeEach(() => Promise.all([stubForecast(), stubAlerts()]));

function getQueries(route: string) {
  return server.proxy.getRequests(route).map((url) => url.search);
}

test.each([
  ['Good', {}],
  ['Caution', { windMs: 11 }],
  ['No current forecast', { runAgeHours: 19 }],
])('shows "%s" for the forecast %j', async (expected, forecast) => {
  await stubForecast(forecast);

  await renderApp({ path: '/forecast' });

  expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('lists the four factors with their values', async () => {
  await stubForecast({ tempC: 10, precip3hMm: 2.54, visibilityM: 3200, windMs: 11, gustMs: 16 });

  await renderApp({ path: '/forecast' });

  expect(await screen.findByText('Rain, 0.1 in')).toBeOnTheScreen();
  expect(screen.getByText('Low of 50°')).toBeOnTheScreen();
  expect(screen.getByText('Down to 2 mi')).toBeOnTheScreen();
  expect(screen.getByText('Up to 25 mph, gusts 36')).toBeOnTheScreen();
});

test('shows an active alert above the rating', async () => {
  await stubAlerts({ event: 'Flood Watch' });

  await renderApp({ path: '/forecast' });
  await screen.findByRole('button', { name: /^Flood Watch/ });
  await screen.findByRole('heading', { name: 'Good' });

  const [firstText] = screen.getAllByText(/^(Flood Watch|Good)$/);
  expect(firstText).toHaveTextContent('Flood Watch');
});

test('warns that alerts could not be checked', async () => {
  server.proxy.stubRoute('GET /alerts', 'network_error');

  await renderApp({ path: '/forecast' });

  expect(await screen.findByText("Couldn't check alerts")).toBeOnTheScreen();
});

test('switches from Here to the map centre', async () => {
  await renderApp();
  await waitForMapAt(CHICAGO);
  await panMap(LONDON);
  await waitForMapAt(LONDON);
  await openTab('Forecast');
  await screen.findByText(/^Chicago · updated/);

  await userEvent.press(screen.getByRole('radio', { name: 'Map centre' }));

  expect(await screen.findByText(/^London · updated/)).toBeOnTheScreen();
});

test('says that Here is the map centre without a position', async () => {
  await renderApp({ path: '/forecast', permission: 'denied' });

  expect(await screen.findByText('Without your location, Here is the map centre.')).toBeOnTheScreen();
});

test('asks for the location from that notice', async () => {
  await renderApp({ path: '/forecast', permission: 'undetermined' });

  await pressButton('Locate me');

  expect(await screen.findByText(/^Chicago · updated/)).toBeOnTheScreen();
});

test('stops showing a cached Good after 60 minutes', async () => {
  const app = await renderApp({ path: '/forecast' });
  await screen.findByText(/^Chicago · updated/);
  await app.setOnline(false);

  await suspendApp(61);

  expect(await screen.findByRole('heading', { name: 'No current forecast' })).toBeOnTheScreen();
});

test('does not carry a cached Good over to another point', async () => {
  const app = await renderApp({ path: '/forecast' });
  await screen.findByText(/^Chicago · updated/);
  await app.setOnline(false);

  await app.setPosition({ lat: CHICAGO.lat, lng: CHICAGO.lng - 0.1 });

  expect(await screen.findByRole('heading', { name: 'No current forecast' })).toBeOnTheScreen();
});

test('requests the weather once per point rounded to 0.05°', async () => {
  await renderWeatherStation();
  await screen.findByText('No weather hazards');

  await openTab('Forecast');
  await screen.findByRole('heading', { name: 'Good' });

  expect(getQueries('GET /weather').filter((query) => query.includes('lat=41'))).toEqual(['?lat=41.9&lng=-87.65']);
});

test.each([
  [5, 'Good'],
  [11, 'Poor'],
])('caches the weather for 10 minutes: after %d it shows %s', async (minuteCount, expected) => {
  await renderApp({ path: '/forecast' });
  await screen.findByText(/^Chicago · updated/);
  await stubForecast({ windMs: 20 });

  await suspendApp(minuteCount);
  await waitUntilIdle();

  expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('requests alerts at a point rounded to 0.01°', async () => {
  await stubAlerts({});

  await renderApp({ path: '/forecast' });
  await screen.findByRole('button', { name: /^Winter Weather Advisory/ });

  expect(getQueries('GET /alerts')).toContain('?lat=41.89&lng=-87.66');
});
