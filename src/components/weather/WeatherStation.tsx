import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertsCard } from '@/components/alerts/AlertsCard';
import { CachedDataBanner } from '@/components/status/CachedDataBanner';
import { DataCard, ScrollScreen } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useRoleLocation } from '@/lib/hooks/useRoleLocation';
import { useAlerts, useWeather } from '@/lib/queries/weather';
import { openDrivingForecast } from '@/lib/weather/navigation';

import { DrivingSummaryCard } from './DrivingSummaryCard';
import { HourlyStrip } from './HourlyStrip';
import { WeatherAttribution } from './WeatherAttribution';
import { WeatherHeader } from './WeatherHeader';

interface WeatherStationProps {
  locationRole: string;
  /** Set when the screen is pushed over the tabs. */
  onBack?: () => void;
}

export function WeatherStation({ locationRole, onBack }: WeatherStationProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const location = useRoleLocation(locationRole);
  const weather = useWeather(location.point, location.role);
  const alerts = useAlerts(location.point, location.role);
  const snapshot = weather.status === 'loading' ? undefined : weather.data;

  return (
    <>
      <ScrollScreen
        contentContainerStyle={styles.content}
        hasBottomInset={onBack !== undefined}
        refreshOffset={insets.top}
        scrollEventThrottle={32}
        onRefresh={() => Promise.all([weather.refresh(), alerts.refresh()])}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
      >
        <WeatherHeader location={location} weather={weather} onBack={onBack} />
        <CachedDataBanner source={weather} />
        <AlertsCard alerts={alerts} locationRole={location.role} />
        {snapshot && (
          <>
            <DrivingSummaryCard snapshot={snapshot} onPress={() => openDrivingForecast(location.role)} />
            {snapshot.hourlyForecast.length > 1 && (
              <DataCard title="Hour by hour" icon="clock-outline">
                <HourlyStrip hours={snapshot.hourlyForecast} />
              </DataCard>
            )}
            <WeatherAttribution snapshot={snapshot} alertList={alerts.data} />
          </>
        )}
      </ScrollScreen>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.navigationBar },
});
