import BottomSheet from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { CHICAGO, LONDON, longPressMap, panMap, queryMarkers, renderApp, server, setUpServer } from '../support';
import { pressButton } from '../support/spotting';
import { openTab, waitForMapAt } from '../weather/steps';
import { chooseDestination, findColumn, OAK_PARK, stubRouteSummary } from './steps';

const JOLIET = { lat: 41.525, lng: -88.082 };

setUpServer({ omittedSamples: ['incidents', 'radar'] });

async function renderPanel() {
  const app = await renderApp();
  await chooseDestination();
  return app;
}

test('keeps the destination across a restart', async () => {
  const app = await renderPanel();

  await app.restart();

  expect(await screen.findByRole('heading', { name: 'Oak Park' })).toBeOnTheScreen();
});

test('starts with the panel collapsed after a restart', async () => {
  const app = await renderPanel();
  expect(screen.UNSAFE_getByType(BottomSheet).props.index).toBe(1);

  await app.restart();
  await screen.findByRole('heading', { name: 'Oak Park' });

  expect(screen.UNSAFE_getByType(BottomSheet).props.index).toBe(0);
});

test('stores the origin rounded to 0.01°', async () => {
  await renderPanel();

  const storedValue = await AsyncStorage.getItem('ambermile.destination');

  expect(JSON.parse(storedValue!).state.fallbackOrigin).toEqual({ lat: 41.89, lng: -87.66 });
});

test('removes the destination on Clear', async () => {
  await renderPanel();

  await pressButton('Clear');

  expect(screen.queryByRole('heading', { name: 'Oak Park' })).not.toBeOnTheScreen();
  expect(queryMarkers(/^Destination/).length).toBe(0);
});

describe('a long-press', () => {
  test('names the destination after the nearest town', async () => {
    await renderApp();

    await longPressMap(JOLIET);

    expect(await screen.findByRole('heading', { name: 'Near Joliet' })).toBeOnTheScreen();
  });

  test('sets a destination offline', async () => {
    await renderApp({ isOnline: false });

    await longPressMap(JOLIET);

    expect(await screen.findByRole('heading', { name: 'Dropped pin' })).toBeOnTheScreen();
  });

  test('restores the previous destination on Undo', async () => {
    await renderPanel();
    await longPressMap(JOLIET);

    // On a slow machine the toast can have timed out.
    await userEvent.press(screen.getByRole('button', { name: 'Undo', includeHiddenElements: true }));

    expect(await screen.findByRole('heading', { name: 'Oak Park' })).toBeOnTheScreen();
  });
});

test('shows one column when the other fails', async () => {
  await renderApp({ path: '/forecast' });
  await screen.findByText(/^Chicago · updated/);
  await openTab('Map');
  server.proxy.stubRoute('GET /weather', 'network_error');

  await chooseDestination();

  expect(await (await findColumn('Destination')).findByText('Weather unavailable')).toBeOnTheScreen();
  expect((await findColumn('Here')).getByText(/^\d+°$/)).toBeOnTheScreen();
});

test('states the alert coverage for a destination outside the US', async () => {
  await renderApp();

  await longPressMap(LONDON);

  expect(await (await findColumn('Destination')).findByText('Alerts: US only')).toBeOnTheScreen();
});

test('withdraws an incident count of 0 offline', async () => {
  const app = await renderPanel();
  const column = await findColumn('Destination');
  await column.findByText('0 within 3.1 mi');

  await app.setOnline(false);

  expect(await column.findByText('Incidents unknown')).toBeOnTheScreen();
});

test('withholds an incident count of 0 while provider data is stale', async () => {
  stubRouteSummary({ isProviderDataStale: true });

  await renderPanel();

  expect(await (await findColumn('Destination')).findByText('Incidents unknown')).toBeOnTheScreen();
});

test('uses the earlier map centre as Here without a position', async () => {
  await renderApp({ permission: 'denied' });
  await panMap(CHICAGO);
  await waitForMapAt(CHICAGO);

  await chooseDestination();
  await waitForMapAt(OAK_PARK);

  expect(await (await findColumn('Here (map centre)')).findByText('Chicago')).toBeOnTheScreen();
});

test("opens the destination's Driving Forecast from its rating", async () => {
  await renderPanel();

  await userEvent.press(await (await findColumn('Destination')).findByHintText('Opens the Driving Forecast'));

  expect(await screen.findByText(/^Oak Park · updated/)).toBeOnTheScreen();
});

test('opens the Weather Station for Here from its summary', async () => {
  await renderPanel();

  await userEvent.press((await findColumn('Here')).getByHintText('Opens the Weather Station'));

  expect(await screen.findByText('Here · Illinois')).toBeOnTheScreen();
});

test('opens a single alert from its count', async () => {
  await renderPanel();

  await userEvent.press(await (await findColumn('Here')).findByRole('button', { name: '1 alert' }));

  expect(await screen.findByRole('heading', { name: 'Winter Weather Advisory' })).toBeOnTheScreen();
});
