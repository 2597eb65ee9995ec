import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';
import { createNativeMap } from '@/components/map/native/createNativeMap';
import type { Services } from '@/lib/services';

import { createFakeServices, type FakeDeviceOptions } from '../../dev/fakes';
import type { FakePosition } from '../../dev/fakes/FakeLocation';
import type { TestUser } from '../../dev/harness/TestUser';
import { server } from './server';
import { resetStores } from './trackedZustand';

interface RenderOptions extends Omit<FakeDeviceOptions, 'session'> {
  path?: string;
  user?: TestUser;
  /** Replaces some of the fakes. */
  services?: Partial<Services>;
}

// Loading the app takes seconds, which must not count against the timeout of a test's first query.
for (const directory of ['src/lib/stores', 'src/app']) {
  const modules = getMockContext(directory);
  modules.keys().forEach((path) => modules(path));
}

async function launchApp(services: Services, path: string) {
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // `renderRouter` turns fake timers on, under which requests to the real server never finish.
  jest.useRealTimers();
  await screen.findByTestId('app-root');
}

/** Discards everything but the device's storage, as the end of the process does. */
async function killApp() {
  screen.unmount();
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedItems.map(([key, value]) => [key, value ?? '']));
}

/** Renders the whole app at `path` on a fake phone, signed in as `user` if there is one. Needs `setUpServer`. */
export async function renderApp({ path = '/', user, services: overrides, ...deviceOptions }: RenderOptions = {}) {
  const fakes = createFakeServices({ ...deviceOptions, session: user?.session });
  const services = { ...fakes, apiUrl: server.proxy.url, MapView: createNativeMap('google'), ...overrides };
  server.proxy.setOnline(deviceOptions.isOnline ?? true);
  await launchApp(services, path);

  return {
    ...fakes,

    async setOnline(isOnline: boolean) {
      server.proxy.setOnline(isOnline);
      await act(async () => fakes.connectivity.setOnline(isOnline));
    },

    async setPosition(position: FakePosition | null) {
      await act(async () => fakes.location.setPosition(position));
    },

    /** Kills the app, runs `whileStopped`, and launches the app again at `path`. */
    async restart(options: { path?: string; whileStopped?: () => unknown } = {}) {
      await killApp();
      await options.whileStopped?.();
      await launchApp(services, options.path ?? '/');
    },
  };
}
