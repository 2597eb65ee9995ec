import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { LONDON, panMap, server, setUpServer } from '../support';
import { pressButton } from '../support/spotting';
import { openTab, renderWeatherStation, stubForecast, waitForMapAt } from './steps';

const DENVER = { lat: 39.74, lng: -104.98 };

setUpServer({ omittedSamples: ['incidents', 'radar'] });

beforeEach(() =>
  stubForecast({ tempC: 20, windMs: 8, windDeg: 315, visibilityM: 12_000, humidity: 60, cloudCover: 100 }),
);

test('shows the current readings', async () => {
  await renderWeatherStation();

  expect(await screen.findByText('Feels like 68°')).toBeOnTheScreen();
  expect(screen.getByText('Overcast')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wind: NW 18 mph/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Visibility: 7.5 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Humidity: 60%')).toBeOnTheScreen();
});

test('shows the age and the source of the readings', async () => {
  await renderWeatherStation();

  expect(await screen.findByText(/^Updated .*(ago|just now)$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Sample data/)).toBeOnTheScreen();
});

test('shows a missing reading as not available', async () => {
  await stubForecast({ visibilityM: null });

  await renderWeatherStation();

  expect(await screen.findByLabelText('Visibility: not available')).toBeOnTheScreen();
});

test('follows the map centre', async () => {
  await renderWeatherStation();
  await openTab('Map');
  await panMap(DENVER);
  await waitForMapAt(DENVER);

  await openTab('Weather');

  expect(await screen.findByRole('heading', { name: 'Denver' })).toBeOnTheScreen();
});

test('keeps the cached readings when a refresh fails', async () => {
  await renderWeatherStation();
  await screen.findByText('Overcast');
  server.proxy.stubRoute('GET /weather', 'network_error');

  await pressButton(/^Updated .* Refresh$/);

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  expect(screen.getByText('Overcast')).toBeOnTheScreen();
});

test('loads the readings on Retry once the server has data', async () => {
  await stubForecast({ isAvailable: false });
  await renderWeatherStation();
  await screen.findByText(/aren't receiving weather data/);
  await stubForecast({ cloudCover: 100 });

  await pressButton('Retry');

  expect(await screen.findByText('Overcast')).toBeOnTheScreen();
});

test('shows the cached readings and their age after an offline restart', async () => {
  const app = await renderWeatherStation();
  await waitFor(async () => expect(await AsyncStorage.getItem('ambermile.queryCache')).toContain('"Chicago"'));
  await app.setOnline(false);

  await app.restart({ path: '/weather' });

  expect(await screen.findByText('Overcast')).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline · last updated/)).toBeOnTheScreen();
});

test('does not show the cached readings of a distant point offline', async () => {
  const app = await renderWeatherStation();
  await screen.findByText('Overcast');
  await app.setOnline(false);
  await openTab('Map');
  await panMap(LONDON);
  await waitForMapAt(LONDON);

  await openTab('Weather');

  expect(await screen.findByRole('heading', { name: 'Weather unavailable' })).toBeOnTheScreen();
});

test('opens the Driving Forecast for the map centre', async () => {
  await renderWeatherStation();

  await pressButton(/No weather hazards/);

  expect(await screen.findByRole('radio', { name: 'Map centre' })).toBeChecked();
});
