import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FLOATING_STYLE } from '@/components/map/controls/floatingStyle';
import { colors, radii, spacing } from '@/constants/theme';

function CountdownBar({ durationMs }: { durationMs: number }): ReactElement {
  const remainingRatio = useSharedValue(1);
  useEffect(() => {
    // The bar is information, not decoration: skipping its animation would show that no time is left.
    remainingRatio.set(
      withTiming(0, { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [remainingRatio, durationMs]);
  const barStyle = useAnimatedStyle(() => ({ width: `${remainingRatio.get() * 100}%` }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.bar, barStyle]} />
    </View>
  );
}

interface DriveCardProps {
  /** Shows how long the card has left. */
  countdownMs?: number;
  children: ReactNode;
}

export function DriveCard({ countdownMs, children }: DriveCardProps): ReactElement {
  return (
    <View style={styles.card}>
      {children}
      {countdownMs !== undefined && <CountdownBar durationMs={countdownMs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...FLOATING_STYLE,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.navigationBar,
  },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceSelected },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
});
