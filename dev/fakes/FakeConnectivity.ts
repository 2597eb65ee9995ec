import type { ConnectivityService, Unsubscribe } from '@/lib/services';

import { Emitter } from './Emitter';

export class FakeConnectivity implements ConnectivityService {
  private readonly changes = new Emitter<boolean>();

  constructor(private isOnline: boolean) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }
}
