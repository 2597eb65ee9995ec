import { usePositionTracking } from '@/lib/hooks/usePositionTracking';
import { useReportQueueWorker } from '@/lib/reports/useReportQueueWorker';

/** Runs the work that belongs to no screen. As a component of its own, it never re-renders the navigator. */
export function AppEffects(): null {
  usePositionTracking();
  useReportQueueWorker();
  return null;
}
