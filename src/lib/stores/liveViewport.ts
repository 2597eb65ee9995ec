import { create } from 'zustand';

interface LiveViewportState {
  /** The `bbox` parameter of the incidents on screen, or null when no screen shows any. */
  bbox: string | null;
  /** True while the WebSocket delivers changes for `bbox`, which makes polling unnecessary. */
  isSubscribed: boolean;
}

export const useLiveViewportStore = create<LiveViewportState>()(() => ({ bbox: null, isSubscribed: false }));
