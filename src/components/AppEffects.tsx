import { usePositionTracking } from '@/lib/hooks/usePositionTracking';
import { useLiveUpdates } from '@/lib/live/useLiveUpdates';
import { useNotices } from '@/lib/notices/useNotices';
import { useReportQueueWorker } from '@/lib/reports/useReportQueueWorker';

/** Runs the work that belongs to no screen. As a component of its own, it never re-renders the navigator. */
export function AppEffects(): null {
  usePositionTracking();
  useReportQueueWorker();
  useLiveUpdates();
  useNotices();
  return null;
}
