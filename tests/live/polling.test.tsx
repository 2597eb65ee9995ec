import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { client } from '@/lib/api/generated/client.gen';
import type { BoundingBox } from '@/lib/geo';
import { useLiveUpdates } from '@/lib/live/useLiveUpdates';
import { getSubscriptionArea, HEARTBEATS_PER_REFRESH } from '@/lib/live/ViewportSubscription';
import { useViewportIncidents } from '@/lib/queries/viewportIncidents';
import { ServicesContext, type LiveEvent } from '@/lib/services';

import { createFakeServices } from '../../dev/fakes';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const VIEWPORT = { west: 10, south: 50, east: 11, north: 51 };
const EMPTY_RESPONSE = { data: { incidents: [], totalCount: 0, isProviderDataStale: false } };
const SUBSCRIBED = { type: 'subscribed' } as const;

function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Loads and subscribes to `VIEWPORT`. `sendRequest` records only the later requests. */
async function renderSubscribedViewport() {
  const sendRequest = jest.fn().mockResolvedValue(EMPTY_RESPONSE);
  client.setConfig({ adapter: sendRequest });
  const services = { ...createFakeServices({}), apiUrl: '', MapView: () => null };
  const queryClient = new QueryClient();
  const { rerender } = renderHook((bbox: BoundingBox) => [useLiveUpdates(), useViewportIncidents(bbox)], {
    initialProps: VIEWPORT,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  async function deliverEvent(event: LiveEvent) {
    act(() => services.liveConnection.deliverEvent(event));
    await advanceTime();
  }

  async function panEast(offsetDeg: number) {
    rerender({ ...VIEWPORT, west: VIEWPORT.west + offsetDeg, east: VIEWPORT.east + offsetDeg });
    await advanceTime();
    sendRequest.mockClear();
  }

  await deliverEvent(SUBSCRIBED);
  sendRequest.mockClear();
  return { sendRequest, deliverEvent, panEast };
}

test('does not poll while subscribed', async () => {
  const { sendRequest } = await renderSubscribedViewport();

  await advanceTime(120_000);

  expect(sendRequest).not.toHaveBeenCalled();
});

test('polls every 30 s while the socket is down', async () => {
  const { sendRequest, deliverEvent } = await renderSubscribedViewport();
  await deliverEvent({ type: 'disconnected' });

  await advanceTime(100_000);

  expect(sendRequest).toHaveBeenCalledTimes(3);
});

test('refetches when the server asks for it', async () => {
  const { sendRequest, deliverEvent } = await renderSubscribedViewport();

  await deliverEvent({ type: 'resync_required' });

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('coalesces the resync requests that arrive during a refetch into one more', async () => {
  const { sendRequest, deliverEvent } = await renderSubscribedViewport();
  sendRequest.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, EMPTY_RESPONSE)));

  for (let index = 0; index < 10; index += 1) await deliverEvent({ type: 'resync_required' });
  await advanceTime(20_000);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('refetches once in five minutes of heartbeats', async () => {
  const { sendRequest, deliverEvent } = await renderSubscribedViewport();

  for (let index = 0; index < HEARTBEATS_PER_REFRESH; index += 1) await deliverEvent({ type: 'heartbeat' });

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('does not refetch after a pan within the subscribed area', async () => {
  const { sendRequest, deliverEvent, panEast } = await renderSubscribedViewport();
  await panEast(0.5);

  await deliverEvent(SUBSCRIBED);

  expect(sendRequest).not.toHaveBeenCalled();
});

test('refetches after a pan beyond the subscribed area', async () => {
  const { sendRequest, deliverEvent, panEast } = await renderSubscribedViewport();
  await panEast(5);

  await deliverEvent(SUBSCRIBED);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('does not refetch before the latest subscription is acknowledged', async () => {
  const { sendRequest, deliverEvent, panEast } = await renderSubscribedViewport();
  await panEast(5);
  await panEast(10);

  await deliverEvent(SUBSCRIBED);

  expect(sendRequest).not.toHaveBeenCalled();
});

test.each([
  { west: 178, east: 179.5, expectedArea: { west: 176.5, east: -179 } },
  { west: 179, east: -179, expectedArea: { west: 177, east: -177 } },
  { west: -100, east: 100, expectedArea: { west: -180, east: 180 } },
])('subscribes to $expectedArea for longitudes $west to $east', ({ west, east, expectedArea }) => {
  expect(getSubscriptionArea({ ...VIEWPORT, west, east })).toMatchObject(expectedArea);
});
