import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

const PULSE_DURATION_MS = 850;

interface LoadingPlaceholderProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block. Reanimated skips the pulse when the system reduces motion. */
export function LoadingPlaceholder({
  width = '100%',
  height,
  radius = radii.tile,
  style,
}: LoadingPlaceholderProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style, pulseStyle]}
    />
  );
}
