import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LocationPermission, SecureStorage } from '@/lib/services';

import { FakeConnectivity } from './FakeConnectivity';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeLocation, type FakePosition } from './FakeLocation';
import { FakePushGateway } from './FakePushGateway';
import { FakeSpeech } from './FakeSpeech';
import { CHICAGO } from './positions';

export interface FakeDeviceOptions {
  /** Null means no signal. */
  position?: FakePosition | null;
  permission?: LocationPermission;
  isOnline?: boolean;
}

export interface FakeServices {
  location: FakeLocation;
  connectivity: FakeConnectivity;
  secureStorage: SecureStorage;
  pushGateway: FakePushGateway;
  crashReporter: FakeCrashReporter;
  speech: FakeSpeech;
}

/** Creates a device that is online in Chicago with location permitted, unless the options say otherwise. */
export function createFakeServices({
  position = CHICAGO,
  permission = 'granted',
  isOnline = true,
}: FakeDeviceOptions): FakeServices {
  return {
    location: new FakeLocation(position, permission),
    connectivity: new FakeConnectivity(isOnline),
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
    },
    pushGateway: new FakePushGateway(),
    crashReporter: new FakeCrashReporter(),
    speech: new FakeSpeech(),
  };
}
