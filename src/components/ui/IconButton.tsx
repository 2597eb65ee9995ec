import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, sizes } from '@/constants/theme';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: string;
  variant?: 'plain' | 'filled';
}

export function IconButton({
  icon,
  label,
  color = colors.accent,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const isFilled = variant === 'filled';
  return (
    <Pressable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={isFilled && styles.fill}>
        <Icon name={icon} size={isFilled ? 18 : 24} color={color} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  fill: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
