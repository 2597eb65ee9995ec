import type { QueryClient } from '@tanstack/react-query';

import { containsBoundingBox, formatBoundingBox, measureWidthDeg, wrapBoundingBox, type BoundingBox } from '@/lib/geo';
import type { LiveConnection, LiveEvent } from '@/lib/services';
import { useLiveViewportStore } from '@/lib/stores/liveViewport';

import { applyIncidentChange, applyIncidentRemoval, markViewportCurrent, refreshIncidents } from './cacheUpdates';

/** Five minutes. Events do not carry `isProviderDataStale`, so a slow refresh continues beside them. */
export const HEARTBEATS_PER_REFRESH = 12;

/** Returns `viewport` with a margin of its own size, so that a pan within the margin leaves no gap in the events. */
export function getSubscriptionArea(viewport: BoundingBox): BoundingBox {
  const widthDeg = measureWidthDeg(viewport);
  const heightDeg = viewport.north - viewport.south;
  return wrapBoundingBox({
    west: viewport.west - widthDeg,
    south: viewport.south - heightDeg,
    east: viewport.west + 2 * widthDeg,
    north: viewport.north + heightDeg,
  });
}

/** Keeps the cached incidents of one viewport current from the events of `connection`. */
export class ViewportSubscription {
  private viewport: BoundingBox | null = null;
  private unacknowledgedCount = 0;
  private heartbeatCount = 0;

  constructor(
    private readonly connection: LiveConnection,
    private readonly queryClient: QueryClient,
  ) {}

  setViewport(viewport: BoundingBox): void {
    if (!this.viewport || !containsBoundingBox(getSubscriptionArea(this.viewport), viewport)) {
      useLiveViewportStore.setState({ isSubscribed: false });
    }
    this.viewport = viewport;
    this.sendSubscription();
  }

  handleEvent(event: LiveEvent): void {
    switch (event.type) {
      case 'connected':
        return this.sendSubscription();
      case 'disconnected':
        return this.handleDisconnection();
      case 'subscribed':
        return this.handleAcknowledgement();
      case 'heartbeat':
        return this.handleHeartbeat();
      case 'incident_changed':
        return applyIncidentChange(this.queryClient, event.incident);
      case 'incident_removed':
        return applyIncidentRemoval(this.queryClient, event.id);
      case 'resync_required':
        return refreshIncidents(this.queryClient);
    }
  }

  private sendSubscription(): void {
    if (!this.viewport) return;
    const bbox = formatBoundingBox(getSubscriptionArea(this.viewport));
    if (this.connection.send({ type: 'subscribe', bbox })) this.unacknowledgedCount += 1;
  }

  private handleDisconnection(): void {
    this.unacknowledgedCount = 0;
    useLiveViewportStore.setState({ isSubscribed: false });
  }

  private handleAcknowledgement(): void {
    this.unacknowledgedCount -= 1;
    if (this.unacknowledgedCount > 0 || useLiveViewportStore.getState().isSubscribed) return;
    useLiveViewportStore.setState({ isSubscribed: true });
    refreshIncidents(this.queryClient);
  }

  private handleHeartbeat(): void {
    if (!this.viewport || !useLiveViewportStore.getState().isSubscribed) return;
    markViewportCurrent(this.queryClient, this.viewport);
    this.heartbeatCount += 1;
    if (this.heartbeatCount % HEARTBEATS_PER_REFRESH === 0) refreshIncidents(this.queryClient);
  }
}
