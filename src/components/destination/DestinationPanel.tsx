import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CachedDataBanner } from '@/components/status/CachedDataBanner';
import { LoadStatusBadge } from '@/components/status/LoadStatusBadge';
import { Button, Sheet, SheetHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/formatting';
import { measureDistanceM } from '@/lib/geo';
import { useRoleLocation } from '@/lib/hooks/useRoleLocation';
import { useRouteSummary } from '@/lib/queries/route';
import { useAlerts, useWeather } from '@/lib/queries/weather';
import {
  clearDestination,
  setPanelCollapsed,
  setRouteViewOpen,
  useDestinationStore,
  type Destination,
} from '@/lib/stores/destination';
import { useUnits } from '@/lib/stores/settings';
import { formatDistance } from '@/lib/units';

import { LocationColumn } from './LocationColumn';

/** Leaves the search bar and some of the map visible on a small phone. */
const MAX_HEIGHT_RATIO = 0.7;

interface DestinationPanelProps {
  destination: Destination;
  onHeightChange: (height: number) => void;
}

export function DestinationPanel({ destination, onHeightChange }: DestinationPanelProps): ReactElement {
  const isCollapsed = useDestinationStore((state) => state.isPanelCollapsed);
  const originLocation = useRoleLocation('origin');
  const destinationLocation = useRoleLocation('destination');
  const origin = originLocation.point;
  const distance = formatDistance(measureDistanceM(origin, destination), useUnits());

  const originWeather = useWeather(origin, 'origin');
  const originAlerts = useAlerts(origin, 'origin');
  const destinationWeather = useWeather(destination, 'destination');
  const destinationAlerts = useAlerts(destination, 'destination');
  const route = useRouteSummary(origin, destination);
  const incidentStatus = route.data?.isProviderDataStale ? 'unavailable' : route.status;

  const sources = [originWeather, destinationWeather, route, originAlerts, destinationAlerts];
  const outdatedSources = sources.filter((source) => source.status !== 'current');
  const cachedSource = outdatedSources.find((source) => source.data !== undefined);
  const refreshAll = (): Promise<unknown> => Promise.all(sources.map((source) => source.refresh()));

  return (
    <Sheet
      isCollapsed={isCollapsed}
      onCollapsedChange={setPanelCollapsed}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onHeightChange={onHeightChange}
      collapsibleHeader={
        <SheetHeader
          title={destination.name}
          subtitle={joinDetails(destination.region, `${distance} away`)}
          trailing={<LoadStatusBadge status={outdatedSources.at(0)?.status ?? 'current'} onRefresh={refreshAll} />}
        />
      }
    >
      {cachedSource && <CachedDataBanner source={{ ...cachedSource, refresh: refreshAll }} />}
      <View style={styles.row}>
        <LocationColumn
          location={originLocation}
          weather={originWeather}
          alerts={originAlerts}
          incidentCount={route.data?.originIncidentCount}
          incidentStatus={incidentStatus}
        />
        <LocationColumn
          location={destinationLocation}
          weather={destinationWeather}
          alerts={destinationAlerts}
          incidentCount={route.data?.destinationIncidentCount}
          incidentStatus={incidentStatus}
        />
      </View>
      <View style={styles.row}>
        <Button variant="secondary" label="Clear" onPress={clearDestination} style={styles.clearButton} />
        <Button
          icon="map-marker-path"
          label="Route view"
          onPress={() => setRouteViewOpen(true)}
          style={styles.routeButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { flexGrow: 1 },
  routeButton: { flexGrow: 2, flexShrink: 1 },
});
