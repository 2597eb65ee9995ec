import { create } from 'zustand';

import type { RadarFrame } from '@/lib/api/generated';

/** A null `frameId` selects the newest frame. */
const useRadarPlaybackStore = create<{ frameId: string | null }>()(() => ({ frameId: null }));

export function selectRadarFrame(frameId: string | null): void {
  useRadarPlaybackStore.setState({ frameId });
}

/** Returns the index in `frames` of the frame on the map: the selected one while it exists, else the newest. */
export function useRadarFrameIndex(frames: RadarFrame[]): number {
  const index = useRadarPlaybackStore((state) => frames.findIndex(({ id }) => id === state.frameId));
  return index >= 0 ? index : frames.length - 1;
}
