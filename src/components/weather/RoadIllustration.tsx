import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { CLEAR_PALETTES, OVERCAST_PALETTES } from '@/constants/illustrationColors';
import { applyOpacity, colors } from '@/constants/theme';
import type { WeatherScene } from '@/constants/weatherConditions';
import type { DayPeriod } from '@/lib/api/generated';

import { HEIGHT, WIDTH } from './illustration/geometry';
import { Landscape } from './illustration/Landscape';
import { Precipitation } from './illustration/Precipitation';
import { Sky } from './illustration/Sky';

interface RoadIllustrationProps {
  dayPeriod: DayPeriod;
  scene?: WeatherScene;
}

/** A road through hills. It fills its parent, behind its siblings, and fades into the screen's background. */
export const RoadIllustration = memo(function RoadIllustration({
  dayPeriod,
  scene = 'clear',
}: RoadIllustrationProps): ReactElement {
  const isOvercast = scene !== 'clear' && scene !== 'clouds';
  const hasClouds = scene !== 'clear' && scene !== 'fog';
  const palette = (isOvercast ? OVERCAST_PALETTES : CLEAR_PALETTES)[dayPeriod];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Sky palette={palette} dayPeriod={dayPeriod} isOvercast={isOvercast} hasClouds={hasClouds} />
        <Landscape palette={palette} scene={scene} />
      </Svg>
      {(scene === 'rain' || scene === 'snow') && <Precipitation kind={scene} />}
      <LinearGradient colors={[applyOpacity(colors.background, 0), colors.background]} style={styles.fade} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '28%' },
});
