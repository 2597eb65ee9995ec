import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas } from '@/components/map/MapCanvas';
import { Icon } from '@/components/ui';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';
import type { IncidentSummary } from '@/lib/api/generated';
import { LOOK_AHEAD_DISTANCE_M } from '@/lib/drive/incidentsAhead';
import type { Motion } from '@/lib/drive/motion';
import { measureDistanceM } from '@/lib/geo';
import { clusterIncidents } from '@/lib/map/clusters';
import {
  createClusterMarker,
  createPendingMarker,
  createSelectedMarker,
  MAX_MARKER_COUNT,
} from '@/lib/map/incidentMarkers';
import { useLayer } from '@/lib/stores/layers';
import { usePendingMarkers } from '@/lib/stores/reportQueue';
import { useMapCenter } from '@/lib/stores/viewport';

/** One move lasts until the next position arrives, so that the map glides. */
const CAMERA = { zoom: 15.2, pitchDeg: 55, durationMs: 1000 };
const MARKER_RADIUS_M = 1.5 * LOOK_AHEAD_DISTANCE_M;
/** The usual height of the card of what is ahead. It is fixed, so that the vehicle stays put as the card changes. */
const CARD_HEIGHT = 236;

interface DriveMapProps {
  motion: Motion | null;
  incidents: IncidentSummary[];
  nextIncident: IncidentSummary | undefined;
}

export function DriveMap({ motion, incidents, nextIncident }: DriveMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    top: insets.top + CARD_HEIGHT,
    bottom: insets.bottom + spacing.md + sizes.driveTouchTarget,
  };

  const mapCenter = useMapCenter();
  const { lat, lng } = motion ?? mapCenter;
  const headingDeg = motion?.headingDeg ?? 0;
  const camera = useMemo(() => ({ ...CAMERA, center: { lat, lng }, headingDeg }), [lat, lng, headingDeg]);

  const raisedMarkers = [
    ...usePendingMarkers().map(createPendingMarker),
    ...(nextIncident ? [createSelectedMarker(nextIncident)] : []),
  ];
  const otherIncidents = incidents.filter(
    (incident) => incident !== nextIncident && measureDistanceM(camera.center, incident) <= MARKER_RADIUS_M,
  );
  const clusters = clusterIncidents(otherIncidents, CAMERA.zoom, MAX_MARKER_COUNT - raisedMarkers.length);

  return (
    <>
      <MapCanvas
        isLocked
        target={camera}
        padding={padding}
        showsTraffic={useLayer('traffic').isOn}
        showsPosition={false}
        markers={[...clusters.map(createClusterMarker), ...raisedMarkers]}
        style={styles.map}
      />
      {/* The camera keeps the vehicle at one point on the screen, so a view there is steadier than a marker. */}
      {motion && (
        <View style={[styles.vehicleArea, padding]}>
          <View style={styles.vehicle}>
            <Icon
              name={motion.headingDeg === null ? 'circle-medium' : 'navigation'}
              size={26}
              color={colors.onAccent}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  vehicleArea: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  vehicle: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.info,
    boxShadow: `0 0 0 12px ${applyOpacity(colors.info, 0.2)}`,
  },
});
