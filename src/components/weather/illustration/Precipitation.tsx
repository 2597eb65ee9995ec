import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/illustrationColors';

import { HEIGHT, scatterPoints, WIDTH } from './geometry';

const PARTICLES = scatterPoints(64, HEIGHT);
const FALL_DURATIONS_MS = { rain: 1300, snow: 14_000 };
/** Identical tiles, so that a move by one tile's height loops without a visible jump. */
const TILE_INDEXES = [0, 1, 2];

/** Falling rain or snow. It is static when the system reduces motion or the screen is not focused. */
export function Precipitation({ kind }: { kind: 'rain' | 'snow' }): ReactElement {
  const offsetY = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      offsetY.set(0);
      offsetY.set(withRepeat(withTiming(HEIGHT, { duration: FALL_DURATIONS_MS[kind], easing: Easing.linear }), -1));
      return () => cancelAnimation(offsetY);
    }, [kind, offsetY]),
  );
  const fallStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const color = ILLUSTRATION_COLORS[kind];
  const particles = PARTICLES.map(({ x, y, scale }, index) => {
    const left = `${(100 * x) / WIDTH}%`;
    return kind === 'snow' ? (
      <Circle key={index} cx={left} cy={y} r={0.8 + scale * 1.5} fill={color} opacity={0.2 + scale * 0.4} />
    ) : (
      <Line key={index} x1={left} x2={left} y1={y} y2={y + 9 + scale * 14} stroke={color} opacity={0.1 + scale * 0.3} />
    );
  });

  return (
    <Animated.View style={[styles.layer, fallStyle]}>
      {TILE_INDEXES.map((index) => (
        <Svg key={index} width="100%" height={HEIGHT}>
          {particles}
        </Svg>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -HEIGHT, left: 0, right: 0 },
});
