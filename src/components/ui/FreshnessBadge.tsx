import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, maxFontScales, radii, sizes, spacing } from '@/constants/theme';

import { Pressable } from './Pressable';
import { Text } from './Text';

const DOT_COLORS = {
  live: colors.good,
  loading: colors.textSecondary,
  stale: colors.caution,
  failed: colors.poor,
} as const;

interface FreshnessBadgeProps {
  status: keyof typeof DOT_COLORS;
  label: string;
  /** Makes the badge a button. */
  onRefresh?: () => void;
}

export function FreshnessBadge({ status, label, onRefresh }: FreshnessBadgeProps): ReactElement {
  const badge = (
    <View style={styles.badge}>
      <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]} />
      <Text variant="caption" maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </Text>
    </View>
  );
  if (!onRefresh) return badge;
  return (
    <Pressable aria-label={`${label}. Refresh`} onPress={onRefresh} style={styles.target}>
      {badge}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.background, 0.6),
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
