import type { LiveConnection, LiveEvent, Unsubscribe } from '@/lib/services';

import { Emitter } from './Emitter';

/** A connection whose server sends only what `deliverEvent` is given. Until it sends `subscribed`, the app polls. */
export class FakeLiveConnection implements LiveConnection {
  isOpen = false;
  private readonly events = new Emitter<LiveEvent>();

  deliverEvent(event: LiveEvent): void {
    this.events.emit(event);
  }

  open(): void {
    this.isOpen = true;
    this.deliverEvent({ type: 'connected' });
  }

  close(): void {
    this.isOpen = false;
    this.deliverEvent({ type: 'disconnected' });
  }

  send(): boolean {
    return this.isOpen;
  }

  onEvent(listener: (event: LiveEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }
}
