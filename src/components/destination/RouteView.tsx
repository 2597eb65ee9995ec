import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CachedDataBanner } from '@/components/status/CachedDataBanner';
import { LoadFailure } from '@/components/status/LoadFailure';
import { IconButton, ListGroup, LoadingPlaceholder, LoadingRow, Sheet, SheetHeader } from '@/components/ui';
import { radii } from '@/constants/theme';
import { sampleGuideLine } from '@/lib/destination/guideLine';
import { getBoundingBox, measureDistanceM } from '@/lib/geo';
import { useRoleLocation } from '@/lib/hooks/useRoleLocation';
import { useRouteSummary } from '@/lib/queries/route';
import { setRouteViewOpen, type Destination } from '@/lib/stores/destination';
import { useUnits } from '@/lib/stores/settings';
import { moveCamera } from '@/lib/stores/viewport';
import { formatDistance } from '@/lib/units';

import { RouteIncidentList } from './RouteIncidentList';
import { RouteStrip } from './RouteStrip';
import { TripForecast } from './TripForecast';

const MAX_HEIGHT_RATIO = 0.66;
/** Keeps incidents just beyond either end of the line in view. */
const FIT_MARGIN_M = 1000;

function closeRouteView(): void {
  setRouteViewOpen(false);
}

interface RouteViewProps {
  destination: Destination;
  onHeightChange: (height: number) => void;
}

export function RouteView({ destination, onHeightChange }: RouteViewProps): ReactElement {
  const origin = useRoleLocation('origin');
  const route = useRouteSummary(origin.point, destination);
  const distanceM = measureDistanceM(origin.point, destination);
  const distance = formatDistance(distanceM, useUnits());
  const { data, status } = route;
  const isCurrent = status === 'current' && !data?.isProviderDataStale;

  // Fitting again for each new position would undo the user's panning.
  const fitGuideLine = useEffectEvent(() => {
    const points = sampleGuideLine(origin.point, destination, -FIT_MARGIN_M, distanceM + FIT_MARGIN_M);
    moveCamera({ bbox: getBoundingBox(points) });
  });
  useEffect(() => fitGuideLine(), []);

  return (
    <Sheet
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onBack={closeRouteView}
      onHeightChange={onHeightChange}
      collapsibleHeader={
        <SheetHeader
          leading={<IconButton icon="chevron-left" label="Back" onPress={closeRouteView} style={styles.backButton} />}
          title={`To ${destination.name}`}
          subtitle={`${distance} in a straight line, not your road`}
        />
      }
    >
      <CachedDataBanner source={route} />
      {data && (
        <>
          <RouteStrip
            route={data}
            isCurrent={isCurrent}
            originLabel={origin.label}
            destinationLabel={destination.name}
          />
          <TripForecast route={data} />
          <RouteIncidentList route={data} isCurrent={isCurrent} />
        </>
      )}
      {!data && status === 'loading' && (
        <>
          <LoadingPlaceholder height={88} radius={radii.card} />
          <LoadingPlaceholder height={148} radius={radii.card} />
          <ListGroup>
            <LoadingRow label="Loading route" />
            <LoadingRow />
          </ListGroup>
        </>
      )}
      {!data && status !== 'loading' && (
        <LoadFailure title="Route unavailable" status={status} onRetry={route.refresh} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backButton: { marginHorizontal: -10 },
});
