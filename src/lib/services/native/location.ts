import * as Location from 'expo-location';

import type { DevicePosition, LocationPermission, LocationService } from '../types';

const POSITION_TIMEOUT_MS = 10_000;
const WATCH_RETRY_DELAY_MS = 5000;

const WATCH_OPTIONS = {
  balanced: { accuracy: Location.Accuracy.Balanced, timeInterval: 5000, distanceInterval: 25 },
  navigation: { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
} satisfies Record<string, Location.LocationOptions>;

function toPermission({ status, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  switch (status) {
    case Location.PermissionStatus.GRANTED:
      return 'granted';
    case Location.PermissionStatus.UNDETERMINED:
      return 'undetermined';
    case Location.PermissionStatus.DENIED:
      return canAskAgain ? 'denied' : 'blocked';
  }
}

/** iOS reports an unknown heading or speed as a negative number. */
function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toDevicePosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy,
    headingDeg: discardNegative(coords.heading),
    speedMps: discardNegative(coords.speed),
  };
}

export const nativeLocation: LocationService = {
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  getPosition() {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then((location) => resolve(toDevicePosition(location)))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  },

  watchPosition(accuracy, listener) {
    // Android's settings dialog backgrounds the app, and the watch that starts on return would open it again.
    const options = { ...WATCH_OPTIONS[accuracy], mayShowUserSettingsDialog: false };
    let subscription: Location.LocationSubscription | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function startWatch(): Promise<void> {
      try {
        subscription = await Location.watchPositionAsync(options, (location) => listener(toDevicePosition(location)));
        if (isStopped) subscription.remove();
      } catch {
        // The watch is rejected while the phone's location is switched off.
        if (!isStopped) retryTimer = setTimeout(startWatch, WATCH_RETRY_DELAY_MS);
      }
    }

    void startWatch();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      subscription?.remove();
    };
  },
};
