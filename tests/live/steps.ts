import { waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { containsBoundingBox, getBoundingBoxAround, type Coordinate } from '@/lib/geo';
import { createLiveServices } from '@/lib/live/createLiveServices';
import { useLiveViewportStore } from '@/lib/stores/liveViewport';

import type { TestUser } from '../../dev/harness/TestUser';
import { renderApp, server } from '../support';
import { waitUntilIdle } from '../support/lifecycle';

Object.assign(globalThis, { WebSocket });

/** Waits until the map shows `center` and has loaded it, after which only events can change its incidents. */
export async function waitUntilSubscribed(center: Coordinate) {
  await waitFor(() => {
    const { bbox, isSubscribed } = useLiveViewportStore.getState();
    expect(isSubscribed && bbox && containsBoundingBox(getBoundingBoxAround(center, 40_000), bbox)).toBe(true);
  });
  await waitUntilIdle();
}

/** Renders the Map with a real WebSocket. */
export async function renderLiveApp(options: { position: Coordinate; user?: TestUser }) {
  const services = createLiveServices(server.proxy.url);
  const app = await renderApp({ ...options, services });
  await waitUntilSubscribed(options.position);

  return {
    ...app,

    /** Runs `causeEvent` and waits until the app has received an event of `type`. */
    async receiveEvent(type: string, causeEvent: () => unknown) {
      const listener = jest.fn();
      const unsubscribe = services.liveConnection.onEvent(listener);
      await causeEvent();
      await waitFor(() => expect(listener).toHaveBeenCalledWith(expect.objectContaining({ type })));
      unsubscribe();
    },
  };
}

/** Has a new user report an accident at `position`. */
export async function postAccident(position: Coordinate) {
  const reporter = await server.createUser();
  const { id } = await reporter.createIncident({ type: 'accident', ...position });
  return { reporter, id };
}
