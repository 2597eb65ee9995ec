import { create } from 'zustand';

import type { DevicePosition, LocationPermission } from '@/lib/services';

interface PositionState {
  /** Null until the system has been asked. */
  permission: LocationPermission | null;
  /** The latest position. It is never persisted. */
  position: DevicePosition | null;
}

export const usePositionStore = create<PositionState>()(() => ({ permission: null, position: null }));

/** Returns the device's latest position, or null without permission or a signal. */
export function usePosition(): DevicePosition | null {
  return usePositionStore((state) => state.position);
}
