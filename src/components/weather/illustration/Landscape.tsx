import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ILLUSTRATION_COLORS, type ScenePalette } from '@/constants/illustrationColors';
import { colors } from '@/constants/theme';
import type { WeatherScene } from '@/constants/weatherConditions';

import {
  CENTER_LINE_PATH,
  FAR_HILLS_PATH,
  HORIZON_Y,
  MIDDLE_HILLS_PATH,
  NEAR_HILLS_PATH,
  ROAD_EDGES_PATH,
  ROAD_PATH,
  TREES_PATH,
  WIDTH,
} from './geometry';

const HILL_PATHS = [FAR_HILLS_PATH, MIDDLE_HILLS_PATH, NEAR_HILLS_PATH];

interface LandscapeProps {
  palette: ScenePalette;
  scene: WeatherScene;
}

export function Landscape({ palette, scene }: LandscapeProps): ReactElement {
  const fogId = useId();
  const fogColor = palette.sky[2];
  return (
    <G>
      <Defs>
        <LinearGradient id={fogId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={fogColor} stopOpacity={0} />
          <Stop offset={0.4} stopColor={fogColor} stopOpacity={0.85} />
          <Stop offset={1} stopColor={fogColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {HILL_PATHS.map((path, index) => (
        <G key={index}>
          <Path d={path} fill={palette.hills[index]} />
          {scene === 'snow' && <Path d={path} fill={ILLUSTRATION_COLORS.snow} opacity={0.16 + index * 0.13} />}
        </G>
      ))}
      <Path d={TREES_PATH} fill={palette.hills[2]} />
      <Path d={ROAD_PATH} fill={ILLUSTRATION_COLORS.asphalt} />
      <Path d={ROAD_EDGES_PATH} fill={colors.textPrimary} opacity={0.3} />
      <Path d={CENTER_LINE_PATH} fill={colors.accent} />
      {scene === 'fog' && <Rect y={HORIZON_Y - 72} width={WIDTH} height={170} fill={`url(#${fogId})`} />}
    </G>
  );
}
