import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, FormScreen, Hint, IconButton, TextField } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { GeocodeResult } from '@/lib/api/generated';
import { setDestinationAtTown } from '@/lib/destination/selection';
import { useOrigin } from '@/lib/hooks/useOrigin';
import { closeScreen } from '@/lib/navigation';
import { MAX_SEARCH_LENGTH, useTownSearch } from '@/lib/queries/townSearch';

import { SearchResults } from './SearchResults';

function selectTown(town: GeocodeResult): void {
  setDestinationAtTown(town);
  closeScreen();
}

export function SearchScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const origin = useOrigin().point;
  const search = useTownSearch(searchText, origin);

  function selectFirstTown(): void {
    const firstTown = search.data?.results[0];
    if (firstTown && !search.isPlaceholderData) selectTown(firstTown);
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.field}>
          <TextField
            label="Town or city"
            isLabelHidden
            icon="magnify"
            shape="pill"
            placeholder="Town or city"
            autoFocus
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={selectFirstTown}
            trailing={
              searchText !== '' && (
                <IconButton
                  icon="close-circle"
                  label="Clear search"
                  color={colors.textSecondary}
                  onPress={() => setSearchText('')}
                />
              )
            }
          />
        </View>
        <Button variant="text" label="Cancel" onPress={closeScreen} />
      </View>
      <FormScreen keyboardDismissMode="on-drag">
        <SearchResults searchText={searchText} search={search} origin={origin} onSelect={selectTown} />
        <Hint icon="gesture-tap-hold" message="For an exact spot, press and hold the map." style={styles.hint} />
      </FormScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  field: { flex: 1 },
  hint: { justifyContent: 'center' },
});
