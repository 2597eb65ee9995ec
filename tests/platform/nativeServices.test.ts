import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import * as Location from 'expo-location';

import { createNativeConnectivity } from '@/lib/services/native/connectivity';
import { nativeLocation } from '@/lib/services/native/location';

jest.mock('expo-location');

afterEach(() => jest.useRealTimers());

describe('location', () => {
  test('gives up after 10 seconds without a position', async () => {
    jest.useFakeTimers();
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

    const position = nativeLocation.getPosition();
    jest.advanceTimersByTime(10_000);

    expect(await position).toBeNull();
  });

  test('reads a negative heading and speed as unknown', async () => {
    const coords = { latitude: 1, longitude: 2, accuracy: 5, heading: -1, speed: -1, altitude: 0, altitudeAccuracy: 0 };
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords, timestamp: 0 });

    expect(await nativeLocation.getPosition()).toMatchObject({ headingDeg: null, speedMps: null });
  });

  test('reads a denial that cannot be asked again as blocked', async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
      status: Location.PermissionStatus.DENIED,
      canAskAgain: false,
      granted: false,
      expires: 'never',
    });

    expect(await nativeLocation.getPermission()).toBe('blocked');
  });

  test('starts a rejected watch again, without the settings dialog', async () => {
    jest.useFakeTimers();
    const watchPosition = jest.mocked(Location.watchPositionAsync);
    watchPosition.mockReset().mockRejectedValue(new Error('location is off'));

    const stopWatching = nativeLocation.watchPosition('navigation', jest.fn());
    await jest.advanceTimersByTimeAsync(5000);
    stopWatching();

    expect(watchPosition.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([false, false]);
  });

  test('stops a watch that is cancelled before it has started', async () => {
    const remove = jest.fn();
    jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });

    const stopWatching = nativeLocation.watchPosition('balanced', jest.fn());
    stopWatching();
    await new Promise((resolve) => setImmediate(resolve));

    expect(remove).toHaveBeenCalled();
  });
});

describe('connectivity', () => {
  test("probes the app's own server", () => {
    createNativeConnectivity('https://api.example.com');

    expect(configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
    );
  });

  test.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reads %j as isOnline %s', (state, isExpectedOnline) => {
    const listener = jest.fn();
    createNativeConnectivity('https://api.example.com').subscribe(listener);

    jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(isExpectedOnline);
  });
});
