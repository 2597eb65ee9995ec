import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Icon, Text } from '@/components/ui';
import { RATING_STYLES } from '@/constants/ratings';
import { spacing, toneColors } from '@/constants/theme';
import type { DrivingForecast } from '@/lib/api/generated';
import { describeForecast, NO_FORECAST_TEXT } from '@/lib/weather/descriptions';

function Glow({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={0.2} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.08} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface RatingSummaryProps {
  forecast: DrivingForecast;
  /** Where and how old the forecast is. */
  caption: string;
}

export function RatingSummary({ forecast, caption }: RatingSummaryProps): ReactElement {
  const { rating } = forecast;
  const { label, icon, tone } = RATING_STYLES[rating ?? 'unknown'];
  const color = toneColors[tone];
  return (
    <View style={styles.summary}>
      <Glow color={color} />
      <View style={styles.rating}>
        <Icon name={icon} size={rating ? 44 : 28} color={color} />
        <Text role="heading" variant={rating ? 'display' : 'title'} color={rating ? color : undefined} align="center">
          {rating ? label : NO_FORECAST_TEXT}
        </Text>
      </View>
      <Text variant="paragraph" align="center">
        {rating ? `${describeForecast(forecast)} in the next 3 hours` : "We can't rate the next 3 hours"}
      </Text>
      <Text variant="secondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  glow: { position: 'absolute', inset: -spacing.md, pointerEvents: 'none' },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
