import { registerRootComponent } from 'expo';

import { createNativeMap } from '@/components/map/native/createNativeMap';
import { readApiUrl } from '@/lib/api/apiUrl';
import { startCrashReporter } from '@/lib/crashReports/startCrashReporter';
import { createLiveServices } from '@/lib/live/createLiveServices';
import type { Services } from '@/lib/services';
import { createDeviceServices } from '@/lib/services/native';
import { Root } from '@/Root';

const crashReporter = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
const apiUrl = readApiUrl();

const services: Services = {
  ...createDeviceServices(apiUrl),
  ...createLiveServices(apiUrl),
  apiUrl,
  MapView: createNativeMap('google'),
  crashReporter,
};

registerRootComponent(() => <Root services={services} />);
