import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadFailure } from '@/components/status/LoadFailure';
import { LoadStatusBadge } from '@/components/status/LoadStatusBadge';
import { IconButton, Text } from '@/components/ui';
import { colors, maxFontScales, sizes, spacing } from '@/constants/theme';
import { CONDITION_STYLES } from '@/constants/weatherConditions';
import type { WeatherSnapshot } from '@/lib/api/generated';
import { formatAge, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import type { RoleLocation } from '@/lib/hooks/useRoleLocation';
import type { RemoteData } from '@/lib/queries/remoteData';

import { CurrentReadings, CurrentReadingsPlaceholder } from './CurrentReadings';
import { RoadIllustration } from './RoadIllustration';

const HEADER_HEIGHT = 456;

interface WeatherHeaderProps {
  location: RoleLocation;
  weather: RemoteData<WeatherSnapshot>;
  onBack?: () => void;
}

export function WeatherHeader({ location, weather, onBack }: WeatherHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { status, refresh } = weather;
  const isLoading = status === 'loading';
  const snapshot = isLoading ? undefined : weather.data;
  const hasFailed = !isLoading && !snapshot;
  // A current answer can still come from a model run that is too old to rate.
  const isSourceStale = status === 'current' && !snapshot?.stationId && !snapshot?.drivingForecast.rating;

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.sm, minHeight: hasFailed ? 0 : insets.top + HEADER_HEIGHT },
      ]}
    >
      {snapshot && (
        <RoadIllustration
          dayPeriod={snapshot.dayPeriod}
          scene={snapshot.condition ? CONDITION_STYLES[snapshot.condition].scene : 'overcast'}
        />
      )}
      {isLoading && <RoadIllustration dayPeriod="night" scene="overcast" />}
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton icon="chevron-left" label="Back" color={colors.white} onPress={onBack} style={styles.back} />
        )}
        <View style={styles.title}>
          <Text
            variant="title"
            role="heading"
            color={colors.white}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {location.name ?? snapshot?.locationName ?? 'Weather Station'}
          </Text>
          <Text
            variant="secondary"
            color={colors.textPrimary}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {joinDetails(location.label, snapshot?.regionName)}
          </Text>
        </View>
        {snapshot && (
          <LoadStatusBadge
            status={isSourceStale ? 'stale' : status}
            label={`Updated ${formatAge(snapshot.updatedAt, now)}`}
            onRefresh={refresh}
          />
        )}
      </View>
      {snapshot && <CurrentReadings snapshot={snapshot} />}
      {isLoading && <CurrentReadingsPlaceholder />}
      {hasFailed && <LoadFailure title="Weather unavailable" status={status} onRetry={refresh} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.gutter, paddingHorizontal: spacing.gutter },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
});
