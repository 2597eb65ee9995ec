import { captureException } from '@sentry/react-native';
import { registerRootComponent } from 'expo';

import { createNativeMap } from '@/components/map/native/createNativeMap';
import { readApiUrl } from '@/lib/api/apiUrl';
import type { Services } from '@/lib/services';
import { createDeviceServices } from '@/lib/services/native';
import { Root } from '@/Root';

const apiUrl = readApiUrl();

const services: Services = {
  ...createDeviceServices(apiUrl),
  apiUrl,
  MapView: createNativeMap('google'),
  // TODO: run the gateway over the server's WebSocket, and initialise Sentry.
  pushGateway: { register: () => undefined, onMessage: () => () => undefined },
  crashReporter: { captureError: captureException },
};

registerRootComponent(() => <Root services={services} />);
