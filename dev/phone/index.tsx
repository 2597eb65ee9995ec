import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeMap } from '@/components/map/native/createNativeMap';
import { readApiUrl } from '@/lib/api/apiUrl';
import { createLiveServices } from '@/lib/live/createLiveServices';
import type { Services } from '@/lib/services';
import { createDeviceServices } from '@/lib/services/native';
import { Root } from '@/Root';

/** The development server runs beside Metro, and the phone has just loaded this bundle from Metro's host. */
function resolveApiUrl(): string {
  const url = new URL(readApiUrl());
  const metroAddress = Constants.expoConfig?.hostUri;
  if (metroAddress) {
    url.hostname = new URL(`http://${metroAddress}`).hostname;
  }
  return url.origin;
}

const apiUrl = resolveApiUrl();

const services: Services = {
  ...createDeviceServices(apiUrl),
  ...createLiveServices(apiUrl),
  apiUrl,
  // The default provider is Google on Android, and Apple, which needs no key, on iOS.
  MapView: createNativeMap(Constants.expoConfig?.extra?.hasIosMapsKey ? 'google' : undefined),
  crashReporter: { captureError: (error) => console.error(error) },
};

registerRootComponent(() => <Root services={services} />);
