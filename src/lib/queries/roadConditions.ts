import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { listRoadCells, type RoadCell } from '@/lib/api/generated';
import { formatBoundingBox } from '@/lib/geo';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNow } from '@/lib/hooks/useNow';
import type { Viewport } from '@/lib/stores/viewport';

import { getLoadStatus, type LoadStatus } from './remoteData';

const MIN_ZOOM = 8;
const REFRESH_INTERVAL_MS = 10 * 60_000;
const NO_CELLS: RoadCell[] = [];

export interface RoadConditions {
  /** While a viewport loads, these are the cells of the previous one. */
  cells: RoadCell[];
  attribution: string | undefined;
  /** The time of the forecast's model run. */
  updatedAt: string | null;
  status: LoadStatus | 'zoomed_out';
  refresh: () => void;
}

export function useRoadConditions(viewport: Pick<Viewport, 'bbox' | 'zoom'> | null): RoadConditions {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const now = useNow();
  const query =
    viewport && viewport.zoom >= MIN_ZOOM
      ? { bbox: formatBoundingBox(viewport.bbox), zoom: Math.floor(viewport.zoom) }
      : null;
  const result = useQuery({
    queryKey: ['roadConditions', query],
    queryFn: query
      ? async ({ signal }) => (await listRoadCells({ query, signal, throwOnError: true })).data
      : skipToken,
    enabled: isFocused,
    placeholderData: keepPreviousData,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const data = query ? result.data : undefined;
  const isOverdue = result.isPlaceholderData || now.getTime() - result.dataUpdatedAt > 2 * REFRESH_INTERVAL_MS;
  return {
    cells: data?.cells ?? NO_CELLS,
    attribution: data?.attribution,
    updatedAt: data?.updatedAt ?? null,
    status: viewport && !query ? 'zoomed_out' : getLoadStatus(result, isOnline, isOverdue),
    refresh: () => void result.refetch(),
  };
}
