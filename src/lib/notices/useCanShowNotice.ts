import { useSegments } from 'expo-router';

import { useIsForeground } from '@/lib/hooks/useIsForeground';

/** The first path segments of the native modals, which cover a toast, and of Drive mode, whose warnings it would cover. */
const SEGMENTS_WITHOUT_NOTICES = ['alert', 'auth', 'incident', 'report', 'drive'];

/** Whether a toast that the user did not cause would be seen, and would hide nothing urgent. */
export function useCanShowNotice(): boolean {
  const [firstSegment] = useSegments();
  return useIsForeground() && !SEGMENTS_WITHOUT_NOTICES.includes(firstSegment);
}
