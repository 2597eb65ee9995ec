import { skipToken, useQuery, type QueryState, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { classifyError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNow } from '@/lib/hooks/useNow';

import { useCacheSlot, useSlotQuery, type CacheSlot } from './persistence';

/** How long an answer stays current after its refresh is due. */
const REFRESH_GRACE_MS = 60_000;
const MIN_REFRESH_DELAY_MS = 5_000;
const RETRY_DELAY_MS = 60_000;

/** Only `current` allows a screen to say that there are no alerts or incidents. `unavailable`: the server has no feed. */
export type LoadStatus = 'loading' | 'current' | 'stale' | 'offline' | 'failed' | 'unavailable';

export interface RemoteData<Data> {
  /** The latest answer. It stays available under every status. */
  data: Data | undefined;
  status: LoadStatus;
  /** When the device received `data`; 0 without data. */
  receivedAtMs: number;
  ageMs: number;
  /** True when `data` answers an earlier, similar request, because this one has no answer. */
  isFallback: boolean;
  refresh: () => Promise<unknown>;
}

export interface Resource<Params, Data> {
  /** The first element of the query key. */
  name: string;
  refreshIntervalMs: number;
  fetchData: (params: Params, signal: AbortSignal) => Promise<Data>;
  /** Whether the answer for `storedParams` is a usable fallback for `params`. */
  isSimilar: (storedParams: Params, params: Params) => boolean;
}

function getRefreshDelayMs({ status, dataUpdatedAt }: QueryState, refreshIntervalMs: number): number {
  if (status === 'error') return RETRY_DELAY_MS;
  return Math.max(MIN_REFRESH_DELAY_MS, dataUpdatedAt + refreshIntervalMs - Date.now());
}

export function getLoadStatus(result: UseQueryResult, isOnline: boolean, isOverdue: boolean): LoadStatus {
  if (!isOnline) return 'offline';
  if (result.isError) return classifyError(result.error).code === 'data_unavailable' ? 'unavailable' : 'failed';
  if (result.isPending) return 'loading';
  return isOverdue ? 'stale' : 'current';
}

/** Keeps `resource` current while the calling screen is focused, and stores its latest answer in `slot`. */
export function useRemoteData<Params, Data>(
  resource: Resource<Params, Data>,
  params: Params | null,
  slot: CacheSlot,
): RemoteData<Data> {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const now = useNow();

  const queryKey = [resource.name, params];
  const result = useQuery<Data>({
    queryKey,
    queryFn: params ? ({ signal }) => resource.fetchData(params, signal) : skipToken,
    enabled: isFocused,
    staleTime: resource.refreshIntervalMs,
    refetchInterval: (query) => getRefreshDelayMs(query.state, resource.refreshIntervalMs),
  });
  useCacheSlot(slot, queryKey, result);

  const storedQuery = useSlotQuery<Data>(slot);
  const isFallback =
    result.data === undefined &&
    params !== null &&
    storedQuery !== undefined &&
    resource.isSimilar(storedQuery.queryKey[1] as Params, params);
  const { data, dataUpdatedAt } = isFallback ? storedQuery.state : result;
  const ageMs = Math.max(0, now.getTime() - dataUpdatedAt);

  return {
    data,
    status: getLoadStatus(result, isOnline, ageMs > resource.refreshIntervalMs + REFRESH_GRACE_MS),
    receivedAtMs: dataUpdatedAt,
    ageMs,
    isFallback,
    // Offline, the promise of `refetch` would stay pending until the connection returns.
    refresh: () => (isOnline && params ? result.refetch() : Promise.resolve()),
  };
}
