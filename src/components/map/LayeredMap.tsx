import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IncidentSummary, RadarFrame, RoadCell } from '@/lib/api/generated';
import { setDestinationAtPoint } from '@/lib/destination/selection';
import { useDestinationShapes } from '@/lib/hooks/useDestinationShapes';
import { MAX_MARKER_COUNT } from '@/lib/map/incidentMarkers';
import { createCellMarkers, createCellPolygon } from '@/lib/map/roadCellShapes';
import { getRadarTileUrl } from '@/lib/queries/radar';
import { useServices } from '@/lib/services';
import type { MapPadding } from '@/lib/services/map';
import { useDestinationStore } from '@/lib/stores/destination';
import { useLayer } from '@/lib/stores/layers';
import { closeMapPanel } from '@/lib/stores/mapPanel';
import { usePositionStore } from '@/lib/stores/position';
import { useRadarFrameIndex } from '@/lib/stores/radarPlayback';
import { setViewport, useViewportStore, WORLD_CAMERA } from '@/lib/stores/viewport';

import { MapCanvas } from './MapCanvas';
import { useCameraTarget } from './useCameraTarget';
import { useIncidentMarkers } from './useIncidentMarkers';

interface LayeredMapProps {
  incidents: IncidentSummary[];
  radarFrames: RadarFrame[];
  roadCells: RoadCell[];
  padding: MapPadding;
  onLoad: () => void;
}

/** The Map screen's map with everything that is drawn on it. */
export function LayeredMap({ incidents, radarFrames, roadCells, padding, onLoad }: LayeredMapProps): ReactElement {
  const { apiUrl } = useServices();
  const zoom = useViewportStore((state) => (state.viewport ?? WORLD_CAMERA).zoom);
  const isRouteViewOpen = useDestinationStore((state) => state.isRouteViewOpen);
  const destinationShapes = useDestinationShapes();

  const radarFrameIndex = useRadarFrameIndex(radarFrames);
  const tileLayers = radarFrames.map((frame, index) => ({
    urlTemplate: getRadarTileUrl(apiUrl, frame),
    isVisible: index === radarFrameIndex,
  }));
  const polygons = useMemo(() => roadCells.map(createCellPolygon), [roadCells]);
  const position = usePositionStore((state) => (roadCells.length > 0 ? state.position : null));
  const otherMarkers = [...createCellMarkers(roadCells, zoom, position), ...destinationShapes.markers];
  const { markers, onMarkerPress } = useIncidentMarkers(
    isRouteViewOpen ? destinationShapes.incidents : incidents,
    zoom,
    MAX_MARKER_COUNT - otherMarkers.length,
  );

  return (
    <MapCanvas
      {...useCameraTarget()}
      style={StyleSheet.absoluteFill}
      padding={padding}
      showsTraffic={useLayer('traffic').isOn}
      tileLayers={tileLayers}
      polygons={polygons}
      polylines={destinationShapes.polylines}
      markers={[...otherMarkers, ...markers]}
      onLoad={onLoad}
      onViewportSettle={setViewport}
      onMarkerPress={onMarkerPress}
      onPress={closeMapPanel}
      onLongPress={setDestinationAtPoint}
    />
  );
}
