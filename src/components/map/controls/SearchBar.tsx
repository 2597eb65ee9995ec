import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Pressable, Text } from '@/components/ui';
import { colors, maxFontScales, spacing } from '@/constants/theme';
import { formatDestination, useDestinationStore } from '@/lib/stores/destination';
import { openMapPanel } from '@/lib/stores/mapPanel';

import { FLOATING_STYLE } from './floatingStyle';

export function SearchBar(): ReactElement {
  const destination = useDestinationStore((state) => state.destination);

  return (
    <View style={styles.bar}>
      <Pressable aria-label="Search for a destination" onPress={() => router.navigate('/search')} style={styles.field}>
        <Icon name="magnify" size={24} color={colors.accent} />
        <Text
          variant="paragraph"
          color={destination ? colors.textPrimary : colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.text}
        >
          {destination ? formatDestination(destination) : 'Where to? Town or city'}
        </Text>
      </Pressable>
      <View style={styles.divider} />
      <IconButton
        icon="layers"
        label="Layers"
        color={colors.textPrimary}
        onPress={() => openMapPanel({ kind: 'layers' })}
        style={styles.layersButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...FLOATING_STYLE, flexDirection: 'row', alignItems: 'center', marginHorizontal: spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: 48,
    paddingLeft: 14,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
  divider: { width: 1, height: spacing.xl, backgroundColor: colors.border },
  layersButton: { width: 52, height: 48 },
});
