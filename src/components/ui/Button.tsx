import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, contentColor: colors.onAccent },
  secondary: { backgroundColor: colors.surfaceRaised, contentColor: colors.textPrimary },
  destructive: { backgroundColor: applyOpacity(colors.poor, 0.14), contentColor: colors.poor },
  text: { backgroundColor: colors.transparent, contentColor: colors.accent },
} as const;

const SIZES = {
  small: { minHeight: sizes.touchTarget, textVariant: 'body', iconSize: 18 },
  regular: { minHeight: sizes.button, textVariant: 'header', iconSize: 20 },
  large: { minHeight: sizes.driveTouchTarget, textVariant: 'title', iconSize: 26 },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { backgroundColor, contentColor } = VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[styles.button, { backgroundColor, minHeight }, variant === 'text' && styles.textButton, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={contentColor} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={contentColor} />}
      <Text variant={textVariant} weight="semiBold" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  textButton: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
