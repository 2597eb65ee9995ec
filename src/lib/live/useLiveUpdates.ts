import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useServices } from '@/lib/services';
import { useLiveViewportStore } from '@/lib/stores/liveViewport';

import { ViewportSubscription } from './ViewportSubscription';

/** Keeps the live connection open and subscribed while the app is online and in the foreground. Mount it once. */
export function useLiveUpdates(): void {
  const { liveConnection } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const viewport = useLiveViewportStore((state) => state.bbox);
  const [subscription] = useState(() => new ViewportSubscription(liveConnection, queryClient));

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    const unsubscribe = liveConnection.onEvent((event) => subscription.handleEvent(event));
    liveConnection.open();
    return () => {
      liveConnection.close();
      unsubscribe();
    };
  }, [liveConnection, subscription, isForeground, isOnline]);

  // While no screen shows incidents the last viewport stays subscribed, so the Map is current when the user returns.
  useEffect(() => {
    if (viewport) subscription.setViewport(viewport);
  }, [subscription, viewport]);
}
