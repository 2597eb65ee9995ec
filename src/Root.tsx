import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/lib/services';

import { AppProviders } from './AppProviders';

const routeModules = require.context('./app');

// Routes load on demand, but every persisted store has to exist at start-up to be restored before its first reader.
const storeModules = require.context('./lib/stores');
storeModules.keys().forEach((path) => storeModules(path));

void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
