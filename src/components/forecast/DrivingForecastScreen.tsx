import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AlertRow } from '@/components/alerts/AlertRow';
import { useLocateMe } from '@/components/map/controls/useLocateMe';
import { CachedDataBanner } from '@/components/status/CachedDataBanner';
import { LoadFailure } from '@/components/status/LoadFailure';
import { Banner, Card, ListGroup, ScrollScreen, SegmentedControl } from '@/components/ui';
import { HourlyStrip } from '@/components/weather/HourlyStrip';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import { formatAge, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import { useOrigin } from '@/lib/hooks/useOrigin';
import { ROLE_LABELS, useRoleLocation } from '@/lib/hooks/useRoleLocation';
import type { LocationRole } from '@/lib/queries/persistence';
import { useAlerts, useWeather } from '@/lib/queries/weather';
import { useDestinationStore } from '@/lib/stores/destination';
import { getAlertState } from '@/lib/weather/alerts';
import { NO_FORECAST_TEXT } from '@/lib/weather/descriptions';

import { FactorList } from './FactorList';
import { ForecastPlaceholder } from './ForecastPlaceholder';
import { RatingSummary } from './RatingSummary';

/** The current hour and the three that start inside the rated window. */
const HOUR_COUNT = 4;

function RoleSelector({ value }: { value: LocationRole }): ReactElement {
  const hasDestination = useDestinationStore((state) => state.destination !== null);
  const isOriginMapCenter = useOrigin().isMapCenter;
  const { locateMe } = useLocateMe();
  const roles: LocationRole[] = hasDestination ? ['origin', 'mapCenter', 'destination'] : ['origin', 'mapCenter'];
  return (
    <>
      <SegmentedControl
        label="Forecast location"
        options={roles.map((role) => ({ value: role, label: ROLE_LABELS[role] }))}
        value={value}
        onChange={(role) => router.setParams({ role })}
      />
      {value === 'origin' && isOriginMapCenter && (
        <Banner
          icon="crosshairs-question"
          tone="neutral"
          message="Without your location, Here is the map centre."
          action={{ label: 'Locate me', onPress: locateMe }}
        />
      )}
    </>
  );
}

export function DrivingForecastScreen({ locationRole }: { locationRole: string | undefined }): ReactElement {
  const now = useNow();
  const { role, point, name } = useRoleLocation(locationRole);
  const weather = useWeather(point, role);
  const alerts = useAlerts(point, role);
  const alertState = getAlertState(alerts);
  const isLoading = weather.status === 'loading';
  const snapshot = isLoading ? undefined : weather.data;

  return (
    <ScrollScreen onRefresh={() => Promise.all([weather.refresh(), alerts.refresh()])}>
      <RoleSelector value={role} />
      <CachedDataBanner source={weather} />
      {weather.status === 'current' && (alertState === 'failed' || alertState === 'unavailable') && (
        <Banner
          icon="bell-off-outline"
          message="Couldn't check alerts"
          action={{ label: 'Retry', onPress: alerts.refresh }}
        />
      )}
      {alertState === 'active' && (
        <ListGroup>
          {alerts.data?.alerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} locationRole={role} />
          ))}
        </ListGroup>
      )}
      {isLoading && <ForecastPlaceholder />}
      {!isLoading && !snapshot && (
        <LoadFailure title={NO_FORECAST_TEXT} status={weather.status} onRetry={weather.refresh} />
      )}
      {snapshot && (
        <>
          <RatingSummary
            forecast={snapshot.drivingForecast}
            caption={joinDetails(
              name ?? snapshot.locationName ?? ROLE_LABELS[role],
              `updated ${formatAge(snapshot.updatedAt, now)}`,
            )}
          />
          {snapshot.hourlyForecast.length > 1 && (
            <Card isPadded={false}>
              <HourlyStrip hours={snapshot.hourlyForecast.slice(0, HOUR_COUNT)} />
            </Card>
          )}
          <FactorList forecast={snapshot.drivingForecast} />
          <WeatherAttribution snapshot={snapshot} alertList={alerts.data} />
        </>
      )}
    </ScrollScreen>
  );
}
