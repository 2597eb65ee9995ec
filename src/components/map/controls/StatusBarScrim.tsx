import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, spacing } from '@/constants/theme';

/** Fades the map out under the status bar, so that the clock stays readable. */
export function StatusBarScrim(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[
        applyOpacity(colors.background, 0.95),
        applyOpacity(colors.background, 0.7),
        applyOpacity(colors.background, 0),
      ]}
      style={[styles.scrim, { height: insets.top + spacing.xxl }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
