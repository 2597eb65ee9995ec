import { usePositionTracking } from '@/lib/hooks/usePositionTracking';

/** Runs the work that belongs to no screen. As a component of its own, it never re-renders the navigator. */
export function AppEffects(): null {
  usePositionTracking();
  return null;
}
