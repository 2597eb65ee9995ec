import { useSegments } from 'expo-router';

import { useIsForeground } from '@/lib/hooks/useIsForeground';

/** A native modal would cover a toast, and a toast would cover the warnings of Drive mode. */
const SEGMENTS_WITHOUT_NOTICES = ['alert', 'auth', 'incident', 'report', 'drive'];

/** Whether a toast that the user did not cause would be seen, and would hide nothing urgent. */
export function useCanShowNotice(): boolean {
  const [firstSegment] = useSegments();
  return useIsForeground() && !SEGMENTS_WITHOUT_NOTICES.includes(firstSegment);
}
