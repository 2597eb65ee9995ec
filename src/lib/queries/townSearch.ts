import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { searchTowns, type GeocodeResultList } from '@/lib/api/generated';
import { roundCoordinate, type Coordinate } from '@/lib/geo';

export const MAX_SEARCH_LENGTH = 100;
const MIN_SEARCH_LENGTH = 2;
const RANKING_STEP_DEG = 0.05;

export function isSearchable(text: string): boolean {
  return [...text.trim().normalize()].length >= MIN_SEARCH_LENGTH;
}

/** Searches for `text`, ranking towns near `origin` higher. The previous results stay while the next ones load. */
export function useTownSearch(text: string, origin: Coordinate): UseQueryResult<GeocodeResultList> {
  const query = { q: text.trim(), ...roundCoordinate(origin, RANKING_STEP_DEG) };
  return useQuery({
    queryKey: ['townSearch', query],
    queryFn: async ({ signal }) => (await searchTowns({ query, signal, throwOnError: true })).data,
    enabled: isSearchable(text),
    placeholderData: isSearchable(text) ? keepPreviousData : undefined,
    // Cached queries would be a search history.
    gcTime: 0,
  });
}
