import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, LoadingPlaceholder, Pressable, RatingBadge, StatusBadge, Text } from '@/components/ui';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { RATING_STYLES } from '@/constants/ratings';
import { colors, maxFontScales, spacing } from '@/constants/theme';
import { formatAge } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import { useAlerts, useWeather } from '@/lib/queries/weather';
import { useUnits } from '@/lib/stores/settings';
import { useMapCenter } from '@/lib/stores/viewport';
import { formatTemperature } from '@/lib/units';
import { findOverridingAlert } from '@/lib/weather/alerts';

import { FLOATING_STYLE } from './floatingStyle';

function openWeatherTab(): void {
  router.navigate('/weather');
}

/** The weather at the map centre. */
export function WeatherPill(): ReactElement {
  const center = useMapCenter();
  const { data: snapshot, status, receivedAtMs } = useWeather(center, 'mapCenter');
  const alert = findOverridingAlert(useAlerts(center, 'mapCenter').data?.alerts ?? []);
  const units = useUnits();
  const now = useNow();
  const alertBadge = alert && <StatusBadge icon="bell-alert" tone="poor" label="Alert" />;

  if (!snapshot) {
    const isLoading = status === 'loading';
    return (
      <Pressable
        aria-label={alert?.event ?? (isLoading ? 'Loading weather' : 'No weather')}
        onPress={openWeatherTab}
        style={styles.pill}
      >
        <Icon name={isLoading ? 'thermometer' : 'cloud-off-outline'} size={22} color={colors.textSecondary} />
        {alertBadge ??
          (isLoading ? (
            <LoadingPlaceholder width={92} height={20} />
          ) : (
            <Text variant="secondary" weight="medium" maxFontSizeMultiplier={maxFontScales.compact}>
              No weather
            </Text>
          ))}
      </Pressable>
    );
  }

  const { rating } = snapshot.drivingForecast;
  const temperature = formatTemperature(snapshot.tempC, units);
  const age = status === 'current' || status === 'loading' ? null : formatAge(receivedAtMs, now);
  const summary = [temperature, alert?.event ?? RATING_STYLES[rating ?? 'unknown'].label, age];
  return (
    <Pressable
      aria-label={`Weather: ${summary.filter(Boolean).join(', ')}`}
      onPress={openWeatherTab}
      style={styles.pill}
    >
      <WeatherIcon condition={snapshot.condition} dayPeriod={snapshot.dayPeriod} size={22} />
      <Text variant="header" maxFontSizeMultiplier={maxFontScales.compact}>
        {temperature}
      </Text>
      {alertBadge ?? (rating && <RatingBadge rating={rating} />)}
      {age && (
        <Text variant="caption" color={colors.caution} maxFontSizeMultiplier={1} style={styles.age}>
          {age}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...FLOATING_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 48,
    paddingHorizontal: spacing.md,
  },
  age: {
    position: 'absolute',
    top: -10,
    left: spacing.md,
    paddingHorizontal: 6,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
