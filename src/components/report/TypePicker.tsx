import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IncidentIcon, Pressable, Text } from '@/components/ui';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import { colors, radii, spacing } from '@/constants/theme';
import type { ReportType } from '@/lib/api/generated';
import { playToggleHaptic } from '@/lib/haptics';

/** The most frequent types come first, on larger tiles. */
const ROWS = [
  { types: ['accident', 'heavy_traffic', 'pothole'], iconSize: 48, textVariant: 'body' },
  { types: ['ponding', 'debris', 'stalled_vehicle', 'other'], iconSize: 42, textVariant: 'caption' },
] as const;

/** At the default text size. Larger text makes the tiles wrap. */
const MIN_TILE_WIDTH = 64;

interface TypePickerProps {
  value: ReportType | null;
  onChange: (type: ReportType) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="What do you see?" style={styles.group}>
      <Text variant="title" role="heading" style={styles.heading}>
        What do you see?
      </Text>
      {ROWS.map(({ types, iconSize, textVariant }) => (
        <View key={types[0]} style={styles.row}>
          {types.map((type) => (
            <Pressable
              key={type}
              role="radio"
              aria-checked={type === value}
              aria-label={INCIDENT_TYPE_STYLES[type].label}
              style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }, type === value && styles.selectedTile]}
              onPress={() => {
                playToggleHaptic();
                onChange(type);
              }}
            >
              <IncidentIcon type={type} size={iconSize} />
              <Text variant={textVariant} weight="medium" align="center" style={styles.label}>
                {INCIDENT_TYPE_STYLES[type].label}
              </Text>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.surfaceSelected, boxShadow: `0 0 0 2px ${colors.accent}` },
  label: { letterSpacing: -0.4 },
});
