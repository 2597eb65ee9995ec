import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { RATING_STYLES } from '@/constants/ratings';
import { colors, radii, spacing, toneColors } from '@/constants/theme';
import type { Departure } from '@/lib/api/generated';

interface DepartureTileProps {
  departure: Departure;
  timeLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DepartureTile({ departure, timeLabel, isSelected, onPress }: DepartureTileProps): ReactElement {
  const { label, icon, tone } = RATING_STYLES[departure.rating ?? 'unknown'];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${timeLabel}, ${label}${departure.isBest ? ', best time' : ''}`}
      style={[styles.tile, isSelected && styles.selectedTile, departure.isBest && styles.bestTile]}
      onPress={onPress}
    >
      <Text weight="semiBold">{timeLabel}</Text>
      <View style={styles.rating}>
        <Icon name={icon} size={13} color={toneColors[tone]} />
        <Text variant="caption" weight="semiBold" color={toneColors[tone]}>
          {label}
        </Text>
      </View>
      {departure.isBest && (
        <View style={styles.bestTag}>
          <Text variant="label" color={colors.onAccent} maxFontSizeMultiplier={1}>
            Best
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 76,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.surfaceSelected },
  bestTile: { borderColor: colors.accent },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bestTag: {
    position: 'absolute',
    top: -spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
