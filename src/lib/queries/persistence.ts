/**
 * Keeps query answers across restarts without keeping a location history: the device has a fixed set of slots, and
 * each slot stores only its latest answer.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, useQueryClient, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import * as z from 'zod';

import type { Unsubscribe } from '@/lib/services';
import { createPersistedStore } from '@/lib/stores/createPersistedStore';
import { useDestinationStore } from '@/lib/stores/destination';

const STORAGE_KEY = 'ambermile.queryCache';
/** Raise it when a persisted response changes shape; the stored cache is then discarded. */
const FORMAT_VERSION = '1';
const MAX_STORED_AGE_MS = 24 * 60 * 60_000;
const MAX_UNUSED_AGE_MS = 10 * 60_000;
/** Each pan adds an answer of up to 500 incidents, and each live event scans all of them. */
export const MAX_UNUSED_QUERY_COUNT = 100;

export type LocationRole = 'origin' | 'mapCenter' | 'destination';
export type CacheSlot = `${'weather' | 'alerts'}.${LocationRole}` | 'viewport' | 'route' | 'profile' | 'ownIncidents';

const DESTINATION_SLOTS: string[] = ['weather.destination', 'alerts.destination', 'route'] satisfies CacheSlot[];

const useSlotStore = createPersistedStore<{ queryHashes: Record<string, string> }>(
  { name: 'cacheSlots', version: 1, schema: z.object({ queryHashes: z.record(z.string(), z.string()) }) },
  () => ({ queryHashes: {} }),
);

function isInSlot(query: Query): boolean {
  return Object.values(useSlotStore.getState().queryHashes).includes(query.queryHash);
}

function isUnused(query: Query): boolean {
  return query.getObserversCount() === 0 && query.state.fetchStatus !== 'fetching' && !isInSlot(query);
}

function evictUnusedQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ predicate: isUnused })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(
      ({ state }, index) => index >= MAX_UNUSED_QUERY_COUNT || Date.now() - state.dataUpdatedAt > MAX_UNUSED_AGE_MS,
    )
    .forEach((query) => queryCache.remove(query));
}

/** A query's hash holds its coordinates, so a slot is cleared as soon as its answer is of no use. */
function clearSlots(shouldClear: (slot: string, queryHash: string) => boolean): void {
  const entries = Object.entries(useSlotStore.getState().queryHashes);
  useSlotStore.setState({ queryHashes: Object.fromEntries(entries.filter((entry) => !shouldClear(...entry))) });
}

function removeExpiredAnswers(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: ({ state }) => Date.now() - state.dataUpdatedAt > MAX_STORED_AGE_MS });
  clearSlots((_slot, queryHash) => queryClient.getQueryCache().get(queryHash) === undefined);
}

/** Makes the query at `queryKey` the one that `slot` stores, as soon as `result` holds its answer. */
export function useCacheSlot(slot: CacheSlot | null, queryKey: QueryKey, result: { dataUpdatedAt: number }): void {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const { dataUpdatedAt } = result;

  useEffect(() => {
    const { queryHashes } = useSlotStore.getState();
    if (slot !== null && dataUpdatedAt > 0 && queryHashes[slot] !== queryHash) {
      useSlotStore.setState({ queryHashes: { ...queryHashes, [slot]: queryHash } });
      evictUnusedQueries(queryClient);
    }
  }, [queryClient, slot, queryHash, dataUpdatedAt]);
}

/** Returns the query that `slot` stores, as a fallback while the query for the current location has no answer. */
export function useSlotQuery<Data>(slot: CacheSlot): Query<Data> | undefined {
  const queryHash = useSlotStore((state) => state.queryHashes[slot]);
  return useQueryClient().getQueryCache().get<Data>(queryHash);
}

/** Removes every cached answer from memory and from the device. Mounted queries fetch again. */
export async function clearCachedData(queryClient: QueryClient): Promise<void> {
  useSlotStore.setState({ queryHashes: {} });
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
  await AsyncStorage.removeItem(STORAGE_KEY);
}

/** Stores each answer without the error of a failed refresh, which holds the request and its bearer token. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Restores the slots' answers into `queryClient`, and stores each later change until unsubscribed. */
export async function persistQueryCache(queryClient: QueryClient): Promise<Unsubscribe> {
  let isSubscribed = true;
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // The persister throttles its writes, so one can be due after the subscription has ended.
    setItem: (key: string, value: string) => isSubscribed && AsyncStorage.setItem(key, value),
  };
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY, serialize: serializeCache }),
    buster: FORMAT_VERSION,
    maxAge: MAX_STORED_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: (query: Query) => isInSlot(query) && query.state.data !== undefined },
  };

  // The library deletes an unreadable cache before it rejects, and the app then starts with an empty one.
  await persistQueryClientRestore(options).catch(() => undefined);

  const unsubscribeFromCache = persistQueryClientSubscribe(options);
  const unsubscribeFromSlots = useSlotStore.subscribe(() => void persistQueryClientSave(options));
  const unsubscribeFromDestination = useDestinationStore.subscribe(({ destination }) => {
    if (destination === null) clearSlots((slot) => DESTINATION_SLOTS.includes(slot));
  });
  // `maxAge` counts from the last save, so with daily use it would never expire an answer.
  removeExpiredAnswers(queryClient);

  return () => {
    isSubscribed = false;
    unsubscribeFromDestination();
    unsubscribeFromCache();
    unsubscribeFromSlots();
  };
}
