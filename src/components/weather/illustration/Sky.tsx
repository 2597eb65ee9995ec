import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ILLUSTRATION_COLORS, type ScenePalette } from '@/constants/illustrationColors';
import { colors } from '@/constants/theme';
import type { DayPeriod } from '@/lib/api/generated';

import { HORIZON_Y, scatterPoints, WIDTH } from './geometry';

const STARS = scatterPoints(44, HORIZON_Y - 70);
const CRESCENT_PATH = 'M4 -17A17.5 17.5 0 1 0 16 7 15 15 0 0 1 4 -17Z';
const CLOUD_PATH = 'M0 40C2 28 14 22 26 25 28 8 52 0 66 14 78 6 96 12 98 26 110 24 122 30 124 40Z';
const CLOUD_TRANSFORMS = [
  'translate(-34 140) scale(1.1)',
  'translate(296 162) scale(1.05)',
  'translate(26 222) scale(0.6)',
];

/** Clear of the text in the middle of the header. */
const LIGHT_TRANSFORMS: Record<DayPeriod, string> = {
  dawn: 'translate(112 296)',
  day: 'translate(330 164)',
  dusk: 'translate(272 296)',
  night: 'translate(330 160)',
};

interface SkyProps {
  palette: ScenePalette;
  dayPeriod: DayPeriod;
  /** Hides the sun, the moon and the stars. */
  isOvercast: boolean;
  hasClouds: boolean;
}

export function Sky({ palette, dayPeriod, isOvercast, hasClouds }: SkyProps): ReactElement {
  const id = useId();
  const isNight = dayPeriod === 'night';
  const lightColor = isNight ? ILLUSTRATION_COLORS.moon : ILLUSTRATION_COLORS.sun;
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.sky[0]} />
          <Stop offset={0.74} stopColor={palette.sky[1]} />
          <Stop offset={1} stopColor={palette.sky[2]} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={lightColor} stopOpacity={isNight ? 0.2 : 0.6} />
          <Stop offset={0.45} stopColor={lightColor} stopOpacity={isNight ? 0.06 : 0.14} />
          <Stop offset={1} stopColor={lightColor} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}cloud`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.white} stopOpacity={dayPeriod === 'day' && !isOvercast ? 0.55 : 0.15} />
          <Stop offset={1} stopColor={colors.white} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HORIZON_Y} fill={`url(#${id}sky)`} />
      {isNight &&
        !isOvercast &&
        STARS.map(({ x, y, scale }, index) => (
          <Circle key={index} cx={x} cy={y} r={0.5 + scale * 0.6} fill={lightColor} opacity={0.2 + scale * 0.45} />
        ))}
      {!isOvercast && (
        <G transform={LIGHT_TRANSFORMS[dayPeriod]}>
          <Circle r={84} fill={`url(#${id}glow)`} />
          {isNight ? <Path d={CRESCENT_PATH} fill={lightColor} /> : <Circle r={19} fill={lightColor} />}
        </G>
      )}
      {hasClouds &&
        CLOUD_TRANSFORMS.map((transform) => (
          <Path key={transform} d={CLOUD_PATH} transform={transform} fill={`url(#${id}cloud)`} />
        ))}
    </G>
  );
}
