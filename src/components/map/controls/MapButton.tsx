import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, Pressable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors } from '@/constants/theme';

import { FLOATING_STYLE } from './floatingStyle';

interface MapButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  size?: number;
  color?: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** A round button that floats over the map. */
export function MapButton({
  icon,
  label,
  size = 48,
  color = colors.accent,
  isLoading = false,
  onPress,
}: MapButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.button, { width: size, height: size }]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : <Icon name={icon} size={size * 0.46} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { ...FLOATING_STYLE, alignItems: 'center', justifyContent: 'center' },
});
