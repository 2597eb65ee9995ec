import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors, spacing, toneColors, type Tone } from '@/constants/theme';

import { FLOATING_STYLE } from './floatingStyle';

interface StatusPillProps {
  message: string;
  /** Without an icon the pill shows a spinner. */
  icon?: IconName;
  tone?: Tone;
}

export function StatusPill({ message, icon, tone = 'neutral' }: StatusPillProps): ReactElement {
  return (
    <View style={styles.pill}>
      {icon ? (
        <Icon name={icon} size={16} color={toneColors[tone]} />
      ) : (
        <ActivityIndicator size={16} color={colors.accent} />
      )}
      <Text variant="secondary" weight="medium" color={colors.textPrimary} aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...FLOATING_STYLE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
