import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, LoadingPlaceholder, Pressable, RatingBadge, Text } from '@/components/ui';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { colors, sizes, spacing } from '@/constants/theme';
import { CONDITION_STYLES } from '@/constants/weatherConditions';
import type { AlertList, WeatherSnapshot } from '@/lib/api/generated';
import type { RoleLocation } from '@/lib/hooks/useRoleLocation';
import type { LoadStatus, RemoteData } from '@/lib/queries/remoteData';
import { useUnits } from '@/lib/stores/settings';
import { formatSpeed, formatTemperature } from '@/lib/units';
import { openDrivingForecast, openWeatherStation } from '@/lib/weather/navigation';

import { AlertCountRow, IncidentCountRow } from './CountRows';

function WeatherSummary({ weather: { data, status } }: { weather: RemoteData<WeatherSnapshot> }): ReactElement {
  const units = useUnits();
  if (status === 'loading') {
    return (
      <View role="progressbar" aria-label="Loading weather" style={styles.missingSummary}>
        <LoadingPlaceholder width={80} height={40} />
        <LoadingPlaceholder width="85%" height={12} />
      </View>
    );
  }
  if (!data) {
    return (
      <View style={styles.missingSummary}>
        <Icon name="weather-cloudy-alert" size={34} color={colors.textSecondary} />
        <Text variant="secondary">Weather unavailable</Text>
      </View>
    );
  }
  const { tempC, condition, dayPeriod, windMs } = data;
  return (
    <View>
      <View style={styles.temperatureRow}>
        <Text variant="reading">{formatTemperature(tempC, units)}</Text>
        <WeatherIcon condition={condition} dayPeriod={dayPeriod} size={32} />
      </View>
      <View style={styles.detailRow}>
        {condition && <Text variant="secondary">{CONDITION_STYLES[condition].label}</Text>}
        {windMs !== null && (
          <View style={styles.wind}>
            <Icon name="weather-windy" size={13} color={colors.textSecondary} />
            <Text variant="secondary">{formatSpeed(windMs, units)}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

function RatingLink({ location, weather }: Pick<LocationColumnProps, 'location' | 'weather'>): ReactElement {
  if (weather.status === 'loading') {
    return (
      <View style={styles.ratingRow}>
        <LoadingPlaceholder width={72} height={24} />
      </View>
    );
  }
  if (!weather.data && weather.status !== 'offline') {
    return (
      <Pressable style={styles.ratingRow} onPress={weather.refresh}>
        <Text weight="semiBold" color={colors.accent}>
          Retry
        </Text>
      </Pressable>
    );
  }
  return (
    <Pressable
      accessibilityHint="Opens the Driving Forecast"
      style={styles.ratingRow}
      onPress={() => openDrivingForecast(location.role)}
    >
      <RatingBadge rating={weather.data?.drivingForecast.rating ?? null} />
    </Pressable>
  );
}

interface LocationColumnProps {
  location: RoleLocation;
  weather: RemoteData<WeatherSnapshot>;
  alerts: RemoteData<AlertList>;
  incidentCount: number | undefined;
  incidentStatus: LoadStatus;
}

export function LocationColumn({
  location,
  weather,
  alerts,
  incidentCount,
  incidentStatus,
}: LocationColumnProps): ReactElement {
  return (
    <Card role="group" aria-label={location.label} isPadded={false} style={styles.column}>
      <Pressable
        accessibilityHint="Opens the Weather Station"
        style={styles.summary}
        onPress={() => openWeatherStation(location.role)}
      >
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {location.label}
        </Text>
        <Text weight="semiBold" numberOfLines={1}>
          {location.name ?? weather.data?.locationName ?? 'Starting point'}
        </Text>
        <WeatherSummary weather={weather} />
      </Pressable>
      <RatingLink location={location} weather={weather} />
      <Divider />
      <AlertCountRow alerts={alerts} locationRole={location.role} />
      <Divider />
      <IncidentCountRow point={location.point} count={incidentCount} status={incidentStatus} />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  summary: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  missingSummary: { minHeight: 72, justifyContent: 'flex-end', gap: spacing.sm },
  temperatureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  detailRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
  wind: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  ratingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
