import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { applyOpacity, colors, radii, spacing, toneColors, type Tone } from '@/constants/theme';
import type { Action } from '@/lib/action';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends Pick<ViewProps, 'style'> {
  icon: IconName;
  title: string;
  /** What the user can do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
}

/** Replaces content that is absent or failed to load. */
export function EmptyState({ icon, title, message, tone = 'accent', action, style }: EmptyStateProps): ReactElement {
  const color = toneColors[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.outerCircle, { backgroundColor: applyOpacity(color, 0.06) }]}>
        <View style={[styles.innerCircle, { backgroundColor: applyOpacity(color, 0.12) }]}>
          <Icon name={icon} size={30} color={color} />
        </View>
      </View>
      <Text variant="header" role="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color={colors.textSecondary} align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  outerCircle: { marginBottom: spacing.xs, padding: spacing.md, borderRadius: radii.pill },
  innerCircle: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  message: { maxWidth: 300 },
  button: { minWidth: 168, marginTop: spacing.md },
});
