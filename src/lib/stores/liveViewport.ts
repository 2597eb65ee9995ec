import { create } from 'zustand';

import type { BoundingBox } from '@/lib/geo';

interface LiveViewportState {
  /** The viewport of the incidents on screen, or null when no screen shows any. */
  bbox: BoundingBox | null;
  /** True while the WebSocket delivers changes for `bbox`, which makes polling unnecessary. */
  isSubscribed: boolean;
}

export const useLiveViewportStore = create<LiveViewportState>()(() => ({ bbox: null, isSubscribed: false }));
