import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useIsFocused } from 'expo-router';

import { listRadarFrames, type RadarFrame } from '@/lib/api/generated';
import { formatBoundingBox, measureWidthDeg, wrapBoundingBox, type BoundingBox } from '@/lib/geo';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNow } from '@/lib/hooks/useNow';

import { getLoadStatus, type LoadStatus } from './remoteData';

const REFRESH_INTERVAL_MS = 2 * 60_000;
const MAX_CURRENT_AGE_S = 20 * 60;
/** The box only selects a radar domain, so a coarse one saves a request on most pans. */
const BBOX_STEP_DEG = 5;
const NO_FRAMES: RadarFrame[] = [];

export interface Radar {
  /** Oldest first. */
  frames: RadarFrame[];
  attribution: string | undefined;
  /** `stale` when the newest frame is older than `MAX_CURRENT_AGE_S`. */
  status: LoadStatus;
  refresh: () => void;
}

export function getRadarTileUrl(apiUrl: string, frame: RadarFrame): string {
  return `${apiUrl}/radar/tiles/${encodeURIComponent(frame.id)}/{z}/{x}/{y}`;
}

function roundOutward(bbox: BoundingBox): BoundingBox {
  const roundDown = (degrees: number): number => Math.floor(degrees / BBOX_STEP_DEG) * BBOX_STEP_DEG;
  return wrapBoundingBox({
    west: roundDown(bbox.west),
    south: roundDown(bbox.south),
    east: roundDown(bbox.west + measureWidthDeg(bbox)) + BBOX_STEP_DEG,
    north: roundDown(bbox.north) + BBOX_STEP_DEG,
  });
}

export function useRadar(bbox: BoundingBox | null): Radar {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const now = useNow();
  const query = { bbox: bbox ? formatBoundingBox(roundOutward(bbox)) : undefined };
  const result = useQuery({
    queryKey: ['radarFrames', query],
    queryFn: async ({ signal }) => (await listRadarFrames({ query, signal, throwOnError: true })).data,
    enabled: bbox !== null && isFocused,
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const newestFrame = result.data?.frames.at(-1);
  const isStale = newestFrame !== undefined && differenceInSeconds(now, newestFrame.observedAt) > MAX_CURRENT_AGE_S;
  const status = getLoadStatus(result, isOnline, isStale);
  // Without the server there are no tiles either, and a loop over an empty map would look like dry weather.
  const canPlay = bbox !== null && (status === 'current' || status === 'stale');
  return {
    frames: canPlay && result.data ? result.data.frames : NO_FRAMES,
    attribution: result.data?.attribution,
    status,
    refresh: () => void result.refetch(),
  };
}
