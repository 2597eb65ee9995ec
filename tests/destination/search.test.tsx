import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { findMarker, renderApp, server, setUpServer } from '../support';
import { pressButton } from '../support/spotting';
import { waitForMapAt } from '../weather/steps';
import { chooseDestination, OAK_PARK, searchFor } from './steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });

test('does not search for one character', async () => {
  await renderApp();

  await searchFor(' o ');

  expect(screen.getByText('Where are you heading?')).toBeOnTheScreen();
  expect(server.proxy.getRequests('GET /geocode')).toEqual([]);
});

test('lists five towns with their distances for two characters', async () => {
  await renderApp();

  await searchFor('oa');

  expect(await screen.findAllByRole('button', { name: /^Oa.* mi$/ })).toHaveLength(5);
});

test('returns to the map centred on the chosen town', async () => {
  await renderApp();

  await chooseDestination();

  await waitForMapAt(OAK_PARK);
  expect(await findMarker(/^Destination: Oak Park/)).toBeTruthy();
});

test("chooses the first result with the keyboard's Search key", async () => {
  await renderApp();
  await searchFor('Joliet');
  await screen.findByRole('button', { name: /^Joliet, Illinois/ });

  fireEvent(screen.getByLabelText('Town or city'), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'Joliet' })).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await renderApp();

  await searchFor('zzqqx');

  expect(await screen.findByText('No towns found')).toBeOnTheScreen();
});

test('repeats a failed search on Retry', async () => {
  server.proxy.stubRoute('GET /geocode', 'network_error');
  await renderApp();
  await searchFor('Joliet');
  await screen.findByText("Couldn't search");
  server.proxy.restoreRoute('GET /geocode');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^Joliet, Illinois/ })).toBeOnTheScreen();
});

test('says that search needs a connection', async () => {
  await renderApp({ path: '/search', isOnline: false });

  expect(await screen.findByText('Search needs a connection.')).toBeOnTheScreen();
});

test('stores no search history', async () => {
  const app = await renderApp();
  await searchFor('Joliet');
  await screen.findByRole('button', { name: /^Joliet, Illinois/ });

  await pressButton('Cancel');
  await app.restart();

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toContain('Joliet');
});
