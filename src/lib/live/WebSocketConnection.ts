import type { LiveClientMessage, LiveServerMessage } from '@/lib/api/generated';
import { zLiveServerMessage } from '@/lib/api/generated/zod.gen';
import type { LiveConnection, LiveEvent, Unsubscribe } from '@/lib/services';

export const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 s. */
export const HEARTBEAT_TIMEOUT_MS = 40_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** The jitter spreads the reconnections of all the clients of an instance that stopped. */
export function getReconnectDelayMs(failureCount: number): number {
  const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  return (backoffMs * (1 + Math.random())) / 2;
}

function parseMessage(text: string): LiveServerMessage {
  try {
    return zLiveServerMessage.parse(JSON.parse(text));
  } catch {
    // An invalid message may have described a change.
    return { type: 'resync_required' };
  }
}

export class WebSocketConnection implements LiveConnection {
  private readonly listeners = new Set<(event: LiveEvent) => void>();
  private socket: WebSocket | null = null;
  /** The timeout of `socket`, or the reconnection delay while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly url: string) {}

  open(): void {
    const socket = new WebSocket(this.url);
    this.socket = socket;
    this.restartTimeout(CONNECT_TIMEOUT_MS);
    socket.onopen = () => this.handleEvent({ type: 'connected' });
    socket.onmessage = ({ data }) => this.handleEvent(parseMessage(data));
    socket.onclose = () => this.scheduleReconnection();
    // A `close` event follows every `error` event.
    socket.onerror = () => undefined;
  }

  close(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (!socket) return;
    this.socket = null;
    // Android ignores `close` during the handshake.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    this.emitEvent({ type: 'disconnected' });
  }

  send(message: LiveClientMessage): boolean {
    if (!this.socket || this.socket.readyState !== WebSocket.OPEN) return false;
    this.socket.send(JSON.stringify(message));
    return true;
  }

  onEvent(listener: (event: LiveEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private handleEvent(event: LiveEvent): void {
    // A handshake does not reset the backoff, because a server can accept and then drop every connection.
    if (event.type === 'heartbeat') this.failureCount = 0;
    this.restartTimeout(HEARTBEAT_TIMEOUT_MS);
    this.emitEvent(event);
  }

  private emitEvent(event: LiveEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnection(), timeoutMs);
  }

  private scheduleReconnection(): void {
    this.close();
    this.timer = setTimeout(() => this.open(), getReconnectDelayMs(this.failureCount));
    this.failureCount += 1;
  }
}
