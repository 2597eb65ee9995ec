import type { ReportNotification } from '@/lib/api/generated';
import type { PushGateway, Unsubscribe } from '@/lib/services';

import { Emitter } from './Emitter';

export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null;
  private readonly notifications = new Emitter<ReportNotification>();

  deliverMessage(notification: ReportNotification): void {
    this.notifications.emit(notification);
  }

  register(token: string | null): void {
    this.registeredToken = token;
  }

  onMessage(listener: (notification: ReportNotification) => void): Unsubscribe {
    return this.notifications.subscribe(listener);
  }
}
