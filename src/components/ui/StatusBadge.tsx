import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { applyOpacity, maxFontScales, radii, spacing, toneColors, type Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface StatusBadgeProps extends Pick<ViewProps, 'style'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'neutral', icon, style }: StatusBadgeProps): ReactElement {
  const color = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="secondary" weight="semiBold" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
