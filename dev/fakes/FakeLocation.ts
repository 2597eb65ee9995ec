import type { DevicePosition, LocationPermission, LocationService, Unsubscribe } from '@/lib/services';

import { Emitter } from './Emitter';

/** Without `timestampMs`, the position is always fresh. */
export type FakePosition = Pick<DevicePosition, 'lat' | 'lng'> & Partial<DevicePosition>;

export class FakeLocation implements LocationService {
  /** The user's answer to the permission prompt. */
  promptResult: LocationPermission = 'granted';
  private readonly updates = new Emitter<DevicePosition>();

  constructor(
    private position: FakePosition | null,
    public permission: LocationPermission,
  ) {}

  /** Moves the device and notifies the watchers. Null means no signal. */
  setPosition(position: FakePosition | null): void {
    this.position = position;
    const devicePosition = this.readPosition();
    if (devicePosition) {
      this.updates.emit(devicePosition);
    }
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async getPosition(): Promise<DevicePosition | null> {
    return this.readPosition();
  }

  watchPosition(_accuracy: string, listener: (position: DevicePosition) => void): Unsubscribe {
    const devicePosition = this.readPosition();
    if (devicePosition) {
      listener(devicePosition);
    }
    return this.updates.subscribe(listener);
  }

  private readPosition(): DevicePosition | null {
    if (this.permission !== 'granted' || !this.position) {
      return null;
    }
    return { timestampMs: Date.now(), accuracyM: 5, headingDeg: null, speedMps: null, ...this.position };
  }
}
