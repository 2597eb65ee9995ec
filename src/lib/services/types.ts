import type { LiveClientMessage, LiveServerMessage, ReportNotification } from '@/lib/api/generated';

import type { MapComponent } from './map';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface DevicePosition {
  lat: number;
  lng: number;
  /** When the position was measured, in milliseconds since the epoch. */
  timestampMs: number;
  accuracyM: number | null;
  /** The direction of travel, clockwise from true north. */
  headingDeg: number | null;
  speedMps: number | null;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves with null when there is no permission, or no position within 10 s. */
  getPosition(): Promise<DevicePosition | null>;
  /** `navigation` reports about once a second with heading and speed; `balanced` saves battery. */
  watchPosition(accuracy: 'balanced' | 'navigation', listener: (position: DevicePosition) => void): Unsubscribe;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type LiveEvent = LiveServerMessage | { type: 'connected' } | { type: 'disconnected' };

export interface LiveConnection {
  /** Connects, and reconnects after each failure until `close`. */
  open(): void;
  close(): void;
  /** Discards `message` and returns false while disconnected. */
  send(message: LiveClientMessage): boolean;
  onEvent(listener: (event: LiveEvent) => void): Unsubscribe;
}

export interface PushGateway {
  /** Selects the user whose notifications arrive, by session token; null selects none. */
  register(token: string | null): void;
  onMessage(listener: (notification: ReportNotification) => void): Unsubscribe;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}

export interface SpeechService {
  /** Queues `text` after any utterance in progress. */
  speak(text: string): void;
  stop(): void;
}

/** Everything that differs between the phone, the preview and the tests. Each entry point creates one. */
export interface Services {
  apiUrl: string;
  MapView: MapComponent;
  location: LocationService;
  connectivity: ConnectivityService;
  secureStorage: SecureStorage;
  liveConnection: LiveConnection;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
  speech: SpeechService;
}
