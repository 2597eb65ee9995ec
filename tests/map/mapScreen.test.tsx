import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { usePositionStore } from '@/lib/stores/position';
import { WORLD_CAMERA } from '@/lib/stores/viewport';

import { CHICAGO, LONDON, panMap, renderApp, setUpServer, simulateNativeMap } from '../support';
import { setUpLifecycle, suspendApp } from '../support/lifecycle';
import { findToast, pressButton } from '../support/spotting';
import { toggleLayer, waitForCameraMove, waitUntilStored } from './steps';

const FAILURE_TITLE = "Couldn't load the map";

setUpServer({ omittedSamples: ['incidents', 'radar'] });
setUpLifecycle();

test('the Traffic chip turns the traffic tiles off', async () => {
  await renderApp();
  expect(await screen.findByTestId('native-map')).toHaveProp('showsTraffic', true);

  await toggleLayer(/Traffic/);

  expect(screen.getByTestId('native-map')).toHaveProp('showsTraffic', false);
});

describe('location', () => {
  test('without permission the first start shows the world and offers to grant it', async () => {
    await renderApp({ permission: 'undetermined' });

    await waitForCameraMove(WORLD_CAMERA.center, { zoom: WORLD_CAMERA.zoom });
    expect(await screen.findByRole('button', { name: 'Allow' })).toBeOnTheScreen();
  });

  test('without permission a later start shows the last viewed area', async () => {
    const app = await renderApp({ permission: 'denied' });
    await panMap({ lat: 51.5, lng: -0.125 });
    await waitUntilStored('-0.12');

    await app.restart({ whileStopped: simulateNativeMap });

    await waitForCameraMove({ lat: 51.5, lng: -0.125 });
  });

  test('granting permission moves the map to the device', async () => {
    await renderApp({ permission: 'undetermined' });

    await pressButton('Allow');

    await waitForCameraMove(CHICAGO);
  });

  test('a blocked permission leads to the system settings', async () => {
    await renderApp({ permission: 'blocked' });

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('Locate me moves the map to the latest position', async () => {
    const app = await renderApp();
    await waitForCameraMove(CHICAGO);
    await app.setPosition(LONDON);

    await pressButton('Locate me');

    await waitForCameraMove(LONDON);
  });

  test('Locate me asks for a new position when the tracked one is coarse', async () => {
    const app = await renderApp({ position: { ...CHICAGO, accuracyM: 800 } });
    await waitForCameraMove(CHICAGO);
    const getPosition = jest.spyOn(app.location, 'getPosition');

    await pressButton('Locate me');

    expect(getPosition).toHaveBeenCalled();
  });

  test('the position is discarded after a long time in the background without a new one', async () => {
    const app = await renderApp();
    await waitForCameraMove(CHICAGO);
    await app.setPosition(null);

    await suspendApp(120);

    expect(usePositionStore.getState().position).toBeNull();
  });

  test('Locate me says when there is no signal', async () => {
    await renderApp({ position: null });

    await pressButton('Locate me');

    expect(await findToast("Couldn't find your location")).toBeDefined();
  });
});

describe('a map that does not load', () => {
  /** Starts offline, so that going online starts the load timer under fake timers. */
  async function renderUntilTimeout() {
    simulateNativeMap({ loadsTiles: false });
    const app = await renderApp({ isOnline: false });
    await waitForCameraMove(CHICAGO);
    await waitUntilStored(String(CHICAGO.lat));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await app.setOnline(true);
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    jest.useRealTimers();
    return app;
  }

  test('shows the Retry screen and keeps the tabs', async () => {
    await renderUntilTimeout();

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weather tab')).toBeOnTheScreen();
  });

  test('Retry creates a new map', async () => {
    await renderUntilTimeout();
    simulateNativeMap();

    await pressButton('Retry');

    await waitForCameraMove(CHICAGO);
    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
  });

  test('shows no Retry screen offline', async () => {
    const app = await renderUntilTimeout();

    await app.setOnline(false);

    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
  });
});
