import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { RATING_STYLES } from '@/constants/ratings';
import { colors, radii, spacing, toneColors } from '@/constants/theme';
import { CONDITION_STYLES } from '@/constants/weatherConditions';
import type { HourlyForecast } from '@/lib/api/generated';
import { formatHour, joinDetails } from '@/lib/formatting';
import { useUnits } from '@/lib/stores/settings';
import { formatTemperature, MISSING_VALUE } from '@/lib/units';

import { WeatherIcon } from './WeatherIcon';

function HourColumn({ hour, timeLabel }: { hour: HourlyForecast; timeLabel: string }): ReactElement {
  const temperature = formatTemperature(hour.tempC, useUnits());
  const { label, tone } = RATING_STYLES[hour.rating ?? 'unknown'];
  const conditionLabel = hour.condition && CONDITION_STYLES[hour.condition].label;
  return (
    <View accessible aria-label={joinDetails(timeLabel, conditionLabel, temperature, label)} style={styles.column}>
      <Text variant="secondary">{timeLabel}</Text>
      <WeatherIcon condition={hour.condition} dayPeriod={hour.dayPeriod} size={26} />
      <Text variant="header">{temperature}</Text>
      <View style={[styles.bar, { backgroundColor: hour.rating ? toneColors[tone] : colors.track }]} />
      <Text variant="caption" weight="semiBold" color={toneColors[tone]}>
        {hour.rating ? label : MISSING_VALUE}
      </Text>
    </View>
  );
}

/** The hours share the available width, and scroll when they need more. The first of `hours` is the current one. */
export function HourlyStrip({ hours }: { hours: HourlyForecast[] }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      {hours.map((hour, index) => (
        <HourColumn key={hour.startsAt} hour={hour} timeLabel={index === 0 ? 'Now' : formatHour(hour.startsAt)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  column: { flexGrow: 1, flexBasis: 58, minWidth: 58, alignItems: 'center', gap: spacing.xs },
  bar: { alignSelf: 'stretch', height: 5, marginVertical: 2, borderRadius: radii.pill },
});
