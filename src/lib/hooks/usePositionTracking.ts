import { useEffect } from 'react';

import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { useServices } from '@/lib/services';
import { usePositionStore } from '@/lib/stores/position';

/** After this long without tracking, the device may be in another town. */
const MAX_UNTRACKED_AGE_MS = 10 * 60_000;

function discardOutdatedPosition(): void {
  const { position } = usePositionStore.getState();
  if (position && Date.now() - position.timestampMs > MAX_UNTRACKED_AGE_MS) {
    usePositionStore.setState({ position: null });
  }
}

/** Keeps the position store current while the app is in the foreground. It never prompts. Mount it once. */
export function usePositionTracking(): void {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const isGranted = usePositionStore((state) => state.permission === 'granted');

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (!isForeground) return;
    void location.getPermission().then((permission) => {
      usePositionStore.setState(permission === 'granted' ? { permission } : { permission, position: null });
    });
  }, [location, isForeground]);

  useEffect(() => {
    if (!isForeground || !isGranted) return;
    discardOutdatedPosition();
    return location.watchPosition('balanced', (position) => usePositionStore.setState({ position }));
  }, [location, isForeground, isGranted]);
}
