import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playToggleHaptic } from '@/lib/haptics';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              playToggleHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                weight="semiBold"
                color={isSelected ? colors.textPrimary : colors.textSecondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.surface },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
  label: { fontSize: 14 },
});
