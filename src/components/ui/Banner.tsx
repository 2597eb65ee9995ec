import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { applyOpacity, colors, radii, spacing, toneColors, type Tone } from '@/constants/theme';
import type { Action } from '@/lib/action';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps extends Pick<ViewProps, 'style'> {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: Action;
}

/** Opaque, so that it also reads over the map. */
export function Banner({ message, icon, tone = 'caution', action, style }: BannerProps): ReactElement {
  const color = toneColors[tone];
  const isWarning = tone === 'caution' || tone === 'poor';
  // A caution can hold an age that changes every minute, so only its first text is spoken.
  const [initialMessage] = useState(message);
  const spokenMessage = tone === 'caution' ? initialMessage : message;
  useAnnouncement(isWarning ? spokenMessage : undefined);

  return (
    <View style={[styles.base, style]}>
      <View style={[styles.content, { backgroundColor: applyOpacity(color, 0.14) }]}>
        <Icon name={icon} size={18} color={color} />
        <Text
          role={isWarning ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          weight="medium"
          color={isWarning ? color : colors.textPrimary}
          style={styles.message}
        >
          {message}
        </Text>
        {action && <Button variant="text" size="small" label={action.label} onPress={action.onPress} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radii.card, backgroundColor: colors.background },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10, paddingRight: spacing.xs },
});
