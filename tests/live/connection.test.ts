import { createLiveServices } from '@/lib/live/createLiveServices';
import { CONNECT_TIMEOUT_MS, getReconnectDelayMs, HEARTBEAT_TIMEOUT_MS } from '@/lib/live/WebSocketConnection';

const MAX_FIRST_DELAY_MS = 1000;

let sockets: FakeWebSocket[] = [];

class FakeWebSocket {
  static readonly OPEN = 1;
  readyState = 0;
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  completeHandshake() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }
}

function openConnection() {
  const services = createLiveServices('https://api.example.com');
  services.liveConnection.open();
  return services;
}

jest.useFakeTimers();
Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(() => {
  sockets = [];
  jest.clearAllTimers();
});

test('uses TLS when the API does', () => {
  openConnection();

  expect(sockets[0].url).toBe('wss://api.example.com/live');
});

test('reconnects when the handshake times out', () => {
  openConnection();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS + MAX_FIRST_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

test('replaces a socket that misses a heartbeat', () => {
  openConnection();
  sockets[0].completeHandshake();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + MAX_FIRST_DELAY_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('keeps a socket that receives heartbeats', () => {
  openConnection();
  sockets[0].completeHandshake();
  setInterval(() => sockets[0].onmessage?.({ data: '{"type":"heartbeat"}' }), 25_000);

  jest.advanceTimersByTime(10 * HEARTBEAT_TIMEOUT_MS);

  expect(sockets).toHaveLength(1);
});

test('backs off from a server that drops each connection after its handshake', () => {
  openConnection();
  sockets[0].onclose?.();
  jest.advanceTimersToNextTimer();
  sockets[1].completeHandshake();
  sockets[1].onclose?.();

  jest.advanceTimersByTime(MAX_FIRST_DELAY_MS - 1);

  expect(sockets).toHaveLength(2);
});

test.each([
  { failureCount: 0, randomValue: 0, expectedMs: 500 },
  { failureCount: 0, randomValue: 1, expectedMs: 1000 },
  { failureCount: 3, randomValue: 1, expectedMs: 8000 },
  { failureCount: 2000, randomValue: 1, expectedMs: 30_000 },
])('waits $expectedMs ms after $failureCount failures', ({ failureCount, randomValue, expectedMs }) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

  expect(getReconnectDelayMs(failureCount)).toBe(expectedMs);
});

test('stops reconnecting once closed', () => {
  const { liveConnection } = openConnection();
  sockets[0].onclose?.();

  liveConnection.close();

  expect(jest.getTimerCount()).toBe(0);
});

test.each(['<html>', '{"type":"incident_changed","incident":{}}'])('treats the message %s as a gap', (data) => {
  const listener = jest.fn();
  openConnection().liveConnection.onEvent(listener);

  sockets[0].onmessage?.({ data });

  expect(listener).toHaveBeenCalledWith({ type: 'resync_required' });
});

test('sends the registered token again after reconnecting', () => {
  openConnection().pushGateway.register('session-token');
  sockets[0].onclose?.();
  jest.advanceTimersToNextTimer();

  sockets[1].completeHandshake();

  expect(sockets[1].send).toHaveBeenCalledWith('{"type":"authenticate","token":"session-token"}');
});
