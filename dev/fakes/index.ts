import type { LocationPermission } from '@/lib/services';
import { SESSION_STORAGE_KEY, type DeviceSession } from '@/lib/stores/session';

import { FakeConnectivity } from './FakeConnectivity';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeLiveConnection } from './FakeLiveConnection';
import { FakeLocation, type FakePosition } from './FakeLocation';
import { FakePushGateway } from './FakePushGateway';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSpeech } from './FakeSpeech';
import { CHICAGO } from './positions';

export interface FakeDeviceOptions {
  /** Null means no signal. */
  position?: FakePosition | null;
  permission?: LocationPermission;
  isOnline?: boolean;
  session?: DeviceSession;
}

export interface FakeServices {
  location: FakeLocation;
  connectivity: FakeConnectivity;
  secureStorage: FakeSecureStorage;
  liveConnection: FakeLiveConnection;
  pushGateway: FakePushGateway;
  crashReporter: FakeCrashReporter;
  speech: FakeSpeech;
}

/** Creates a device that is online in Chicago with location permitted, unless the options say otherwise. */
export function createFakeServices({
  position = CHICAGO,
  permission = 'granted',
  isOnline = true,
  session,
}: FakeDeviceOptions): FakeServices {
  const secureStorage = new FakeSecureStorage();
  if (session) {
    secureStorage.items.set(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  return {
    location: new FakeLocation(position, permission),
    connectivity: new FakeConnectivity(isOnline),
    secureStorage,
    liveConnection: new FakeLiveConnection(),
    pushGateway: new FakePushGateway(),
    crashReporter: new FakeCrashReporter(),
    speech: new FakeSpeech(),
  };
}
