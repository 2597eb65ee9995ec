import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useViewportStore } from '@/lib/stores/viewport';

const LOAD_TIMEOUT_MS = 15_000;

interface MapLoad {
  /** The map's `key`, which changes on each retry. */
  attempt: number;
  hasFailed: boolean;
  markLoaded: () => void;
  retry: () => void;
}

/** The map has no error event, so it has failed when it has not loaded after `LOAD_TIMEOUT_MS` online and in view. */
export function useMapLoad(): MapLoad {
  const [attempt, setAttempt] = useState(0);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timed_out'>('loading');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const canLoad = useIsForeground() && isFocused && isOnline;
  // A map that keeps moving never finishes loading, so each new viewport restarts the timer.
  const viewport = useViewportStore((state) => state.viewport);

  useEffect(() => {
    if (status !== 'loading' || !canLoad) return;
    const timer = setTimeout(() => setStatus('timed_out'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, canLoad, viewport]);

  return {
    attempt,
    hasFailed: status === 'timed_out' && isOnline,
    markLoaded: () => setStatus('loaded'),
    retry: () => {
      setAttempt(attempt + 1);
      setStatus('loading');
    },
  };
}
