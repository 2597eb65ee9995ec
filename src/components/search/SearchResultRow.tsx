import type { ReactElement } from 'react';

import { ListRow, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { GeocodeResult } from '@/lib/api/generated';
import { measureDistanceM, type Coordinate } from '@/lib/geo';
import { useUnits } from '@/lib/stores/settings';
import { formatDistance } from '@/lib/units';

/** Ignores case and accents. */
const baseLetterCollator = new Intl.Collator('en', { sensitivity: 'base' });

interface SearchResultRowProps {
  town: GeocodeResult;
  searchText: string;
  origin: Coordinate;
  onPress: () => void;
}

export function SearchResultRow({ town, searchText, origin, onPress }: SearchResultRowProps): ReactElement {
  const units = useUnits();
  const typedName = searchText.trim().slice(0, town.name.length);
  const isPrefixMatch = baseLetterCollator.compare(town.name.slice(0, typedName.length), typedName) === 0;
  const matchLength = isPrefixMatch ? typedName.length : 0;
  const area = [town.region, town.country].filter(Boolean).join(', ');
  const distance = formatDistance(measureDistanceM(origin, town), units);

  return (
    <ListRow
      aria-label={[town.name, area, distance].filter(Boolean).join(', ')}
      icon="map-marker"
      title={
        <>
          <Text weight="bold" color={colors.accent}>
            {town.name.slice(0, matchLength)}
          </Text>
          {town.name.slice(matchLength)}
        </>
      }
      subtitle={area}
      trailing={<Text variant="secondary">{distance}</Text>}
      onPress={onPress}
    />
  );
}
