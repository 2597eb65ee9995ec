import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { listIncidents, type IncidentSummary } from '@/lib/api/generated';
import { formatBoundingBox, type BoundingBox } from '@/lib/geo';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNow } from '@/lib/hooks/useNow';
import { mergeCachedAnswers, type CachedIncidents } from '@/lib/map/cachedIncidents';
import { getCurrentStatus } from '@/lib/reports/rules';
import { useLiveViewportStore } from '@/lib/stores/liveViewport';

import { fetchWithConcurrentUpdates, getViewportKey, useCachedAnswers, type ViewportAnswer } from './incidentCache';
import { useCacheSlot } from './persistence';
import { getLoadStatus, type LoadStatus } from './remoteData';

const POLL_INTERVAL_MS = 30_000;
const NO_INCIDENTS: CachedIncidents = { incidents: [], updatedAtMs: 0, isComplete: false };

export interface ViewportIncidents {
  /** The active incidents. Until the viewport has its own answer, they come from the cached answers that overlap it. */
  incidents: IncidentSummary[];
  /** How many more incidents the viewport holds than the server returned. */
  omittedCount: number;
  /** True when `incidents` were all of the viewport's incidents at `receivedAtMs`. */
  isComplete: boolean;
  isProviderDataStale: boolean;
  status: LoadStatus;
  /** 0 without data. */
  receivedAtMs: number;
  refresh: () => void;
}

async function fetchViewportAnswer(bbox: BoundingBox, signal: AbortSignal): Promise<ViewportAnswer> {
  const { data } = await listIncidents({ query: { bbox: formatBoundingBox(bbox) }, signal, throwOnError: true });
  return { ...data, bbox };
}

function usePublishLiveViewport(bbox: BoundingBox | null): void {
  useEffect(() => {
    if (bbox === null) return;
    useLiveViewportStore.setState({ bbox });
    // Another screen may have published its viewport since.
    return () => useLiveViewportStore.setState((state) => (state.bbox === bbox ? { bbox: null } : state));
  }, [bbox]);
}

/** Keeps the incidents in `bbox` current while the calling screen is focused. `bbox` must be memoized. */
export function useViewportIncidents(bbox: BoundingBox | null): ViewportIncidents {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const now = useNow();
  const isSubscribed = useLiveViewportStore((state) => state.isSubscribed);

  const queryKey = getViewportKey(bbox);
  const result = useQuery({
    queryKey,
    queryFn: bbox ? ({ signal }) => fetchWithConcurrentUpdates(() => fetchViewportAnswer(bbox, signal)) : skipToken,
    enabled: isFocused,
    // Events keep a good answer current, but they cannot replace one that failed.
    refetchInterval: ({ state }) => (isSubscribed && state.status !== 'error' ? false : POLL_INTERVAL_MS),
  });
  useCacheSlot('viewport', queryKey, result);
  usePublishLiveViewport(isFocused ? bbox : null);

  const { data, dataUpdatedAt } = result;
  const omittedCount = data ? data.totalCount - data.incidents.length : 0;
  const cachedAnswers = useCachedAnswers();
  let known = NO_INCIDENTS;
  if (data) known = { incidents: data.incidents, updatedAtMs: dataUpdatedAt, isComplete: omittedCount === 0 };
  else if (bbox) known = mergeCachedAnswers(cachedAnswers, bbox);
  const incidents = useMemo(
    () => known.incidents.filter((incident) => getCurrentStatus(incident, now) === 'active'),
    [known.incidents, now],
  );
  const isOverdue = result.isFetching && now.getTime() - dataUpdatedAt > 2 * POLL_INTERVAL_MS;

  return {
    incidents,
    omittedCount,
    isComplete: known.isComplete,
    isProviderDataStale: data?.isProviderDataStale ?? false,
    status: getLoadStatus(result, isOnline, isOverdue),
    receivedAtMs: known.updatedAtMs,
    refresh: () => void result.refetch(),
  };
}
