import { useCallback } from 'react';

import { useServices, type DevicePosition, type LocationService } from '@/lib/services';
import { usePositionStore } from '@/lib/stores/position';

const MAX_POSITION_AGE_MS = 60_000;
/** The tracked position saves power and can be too coarse for a report. */
const MAX_REUSED_ACCURACY_M = 100;

export function isPositionFresh(position: Pick<DevicePosition, 'timestampMs'>, nowMs: number): boolean {
  return nowMs - position.timestampMs <= MAX_POSITION_AGE_MS;
}

async function locateDevice(location: LocationService): Promise<DevicePosition | null> {
  if (usePositionStore.getState().permission !== 'granted') {
    const permission = await location.requestPermission();
    usePositionStore.setState({ permission });
    if (permission !== 'granted') return null;
  }

  const latestPosition = usePositionStore.getState().position;
  const isPrecise = (latestPosition?.accuracyM ?? 0) <= MAX_REUSED_ACCURACY_M;
  if (latestPosition && isPrecise && isPositionFresh(latestPosition, Date.now())) return latestPosition;

  const position = await location.getPosition();
  if (!position || !isPositionFresh(position, Date.now())) return null;
  usePositionStore.setState({ position });
  return position;
}

/**
 * Returns a function that asks for permission if needed, and resolves with a position that is at most
 * `MAX_POSITION_AGE_MS` old, or with null without permission or a signal.
 */
export function useLocateDevice(): () => Promise<DevicePosition | null> {
  const { location } = useServices();
  return useCallback(() => locateDevice(location), [location]);
}
