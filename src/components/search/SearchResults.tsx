import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState, ListGroup, LoadingRow } from '@/components/ui';
import type { GeocodeResult, GeocodeResultList } from '@/lib/api/generated';
import type { Coordinate } from '@/lib/geo';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { isSearchable } from '@/lib/queries/townSearch';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  searchText: string;
  search: UseQueryResult<GeocodeResultList>;
  origin: Coordinate;
  onSelect: (town: GeocodeResult) => void;
}

export function SearchResults({ searchText, search, origin, onSelect }: SearchResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const towns = search.data?.results ?? [];

  if (!isOnline) {
    return <EmptyState icon="cloud-off-outline" title="You're offline" message="Search needs a connection." />;
  }
  if (!isSearchable(searchText)) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="Where are you heading?"
        message="See its weather, the incidents on the way and the best time to leave."
      />
    );
  }
  if (search.isError) {
    return (
      <EmptyState
        icon="sync-alert"
        title="Couldn't search"
        message="Check your connection and try again."
        action={{ label: 'Retry', onPress: () => void search.refetch() }}
      />
    );
  }
  if (towns.length === 0 && search.isSuccess && !search.isPlaceholderData) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title="No towns found"
        message="Check the spelling, or try a larger town nearby. Street addresses can't be searched."
      />
    );
  }
  return (
    <ListGroup>
      {towns.length === 0 && <LoadingRow label="Searching" />}
      {towns.map((town) => (
        <SearchResultRow
          key={`${town.name},${town.lat},${town.lng}`}
          town={town}
          searchText={searchText}
          origin={origin}
          onPress={() => onSelect(town)}
        />
      ))}
    </ListGroup>
  );
}
