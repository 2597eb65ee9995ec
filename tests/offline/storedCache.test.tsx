import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes, subHours } from 'date-fns';

import { clearDestination, setDestination } from '@/lib/stores/destination';

import { countMarkers, findMarker, renderApp, server, setUpServer } from '../support';
import { setUpLifecycle, suspendApp, waitUntilIdle } from '../support/lifecycle';
import { createPosition, moveNorth } from '../support/spotting';
import { stubAlerts } from '../weather/steps';
import { backdateStoredAnswers, CACHE_KEY, waitUntilCacheContains } from './steps';

setUpServer({ omittedSamples: ['radar'] });
setUpLifecycle();

describe('after an offline cold start', () => {
  test('a stored incident leaves the map when it expires', async () => {
    const position = createPosition();
    const reporter = await server.createUser();
    await reporter.createIncident({ type: 'accident', ...position });
    const pothole = await reporter.createIncident({ type: 'pothole', ...moveNorth(position, 3000) });
    const app = await renderApp({ position });
    await findMarker(/^Pothole/);
    await waitUntilCacheContains(pothole.id);
    await app.setOnline(false);
    await app.restart();
    await findMarker(/^Accident/);

    await suspendApp(61);

    await waitFor(() => expect(countMarkers(/^Accident/)).toBe(0));
    expect(countMarkers(/^Pothole/)).toBe(1);
  });

  test('a stored alert leaves the list when it ends', async () => {
    await stubAlerts({ end: addMinutes(Date.now(), 30) });
    const app = await renderApp({ path: '/station/origin' });
    await waitUntilCacheContains('Winter Weather Advisory');
    await app.setOnline(false);
    await app.restart({ path: '/station/origin' });
    await screen.findByText('Winter Weather Advisory');

    await suspendApp(31);

    expect(await screen.findByText("Can't check alerts offline")).toBeOnTheScreen();
  });
});

async function readAllStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('no stored value holds a cleared destination', async () => {
  await renderApp();
  act(() => setDestination({ name: 'Amarillo', region: 'Texas', lat: 35.2, lng: -101.85 }));
  await waitUntilCacheContains('"destination":{"lat":35.2');
  await waitUntilIdle();

  act(() => clearDestination());

  await waitFor(async () => expect(await readAllStoredText()).not.toContain('-101.85'));
});

test('a recently saved cache drops an answer that is over 24 hours old', async () => {
  const app = await renderApp({ path: '/settings', position: { lat: 35.2, lng: -101.85 } });
  await waitUntilCacheContains('-101.85');
  await app.setOnline(false);

  await app.restart({ path: '/settings', whileStopped: () => backdateStoredAnswers(subHours(Date.now(), 25)) });

  await waitFor(async () => expect(await readAllStoredText()).not.toContain('-101.85'));
});

test.each([
  ['truncated', '{"clientSt'],
  ['of another shape', JSON.stringify({ buster: '1', timestamp: Date.now(), clientState: { queries: [null] } })],
])('a stored cache that is %s leaves the settings intact', async (_description, storedValue) => {
  const app = await renderApp({ path: '/settings' });
  fireEvent(await screen.findByRole('switch', { name: /Radar/, checked: false }), 'valueChange', true);

  await app.restart({ path: '/settings', whileStopped: () => AsyncStorage.setItem(CACHE_KEY, storedValue) });

  expect(await screen.findByRole('switch', { name: /Radar/ })).toBeChecked();
});
