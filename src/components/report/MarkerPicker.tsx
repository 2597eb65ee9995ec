import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MiniMap } from '@/components/map/MiniMap';
import { Banner, Card, Hint } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ReportType } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';
import { measureDistanceM, type Coordinate } from '@/lib/geo';
import { STREET_ZOOM } from '@/lib/map/camera';
import { checkMarker, MAX_MOVED_MARKER_DISTANCE_M, type ReportMarker } from '@/lib/reports/rules';
import type { MapMarker } from '@/lib/services/map';
import { usePosition } from '@/lib/stores/position';
import { useUnits } from '@/lib/stores/settings';
import { formatDistance } from '@/lib/units';

const MAP_HEIGHT = 150;
/** Under this distance the marker is at the device, within the accuracy of a position. */
const MIN_SHOWN_DISTANCE_M = 20;

interface MarkerPickerProps {
  /** The map moves here whenever it receives a different object. */
  center: Coordinate;
  marker: ReportMarker;
  type: ReportType | null;
  onMove: (coordinate: Coordinate) => void;
  onReset: () => void;
}

export function MarkerPicker({ center, marker, type, onMove, onReset }: MarkerPickerProps): ReactElement {
  const units = useUnits();
  const position = usePosition() ?? center;
  const markerStatus = checkMarker(marker, position);
  const distanceM = measureDistanceM(marker, position);
  const distance = formatDistance(distanceM, units);
  const maxDistance = formatDistance(MAX_MOVED_MARKER_DISTANCE_M, units);

  const target = useMemo(() => ({ center, zoom: STREET_ZOOM }), [center]);
  const markers = useMemo<MapMarker[]>(
    () => [
      {
        id: 'report',
        lat: marker.lat,
        lng: marker.lng,
        image: `community-${type ?? 'other'}-selected`,
        accessibilityLabel: 'Report pin',
        isDraggable: true,
      },
    ],
    [marker.lat, marker.lng, type],
  );

  return (
    <Card isPadded={false}>
      {markerStatus === 'approximate' && (
        <Banner icon="crosshairs-question" message="Your location is only approximate." style={styles.banner} />
      )}
      {markerStatus === 'too_far' && (
        <Banner
          icon="map-marker-alert"
          tone="poor"
          message={`The pin is ${distance} away. Keep it within ${maxDistance}.`}
          action={{ label: 'Reset', onPress: onReset }}
          style={styles.banner}
        />
      )}
      <MiniMap
        height={MAP_HEIGHT}
        accessibilityLabel="Map of the report's location"
        isLocked={false}
        target={target}
        markers={markers}
        onPress={onMove}
        onMarkerDragEnd={onMove}
      />
      <Hint
        icon="gesture-tap-hold"
        message={joinDetails(
          'Hold and drag the pin to adjust',
          distanceM >= MIN_SHOWN_DISTANCE_M && `${distance} from you`,
        )}
        style={styles.hint}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.xs },
  hint: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
