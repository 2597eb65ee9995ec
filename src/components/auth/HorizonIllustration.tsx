import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadIllustration } from '@/components/weather/RoadIllustration';
import { applyOpacity, colors } from '@/constants/theme';

/** Fills its parent with the road at dusk, cropped at the bottom so that the sky has room for text. */
export function HorizonIllustration(): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.scene}>
        <RoadIllustration dayPeriod="dusk" />
      </View>
      <LinearGradient colors={[applyOpacity(colors.background, 0), colors.background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scene: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -72 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 64 },
});
