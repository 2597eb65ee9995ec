import { router } from 'expo-router';
import { useMemo } from 'react';

import type { IncidentSummary } from '@/lib/api/generated';
import { clusterIncidents, getExpansionCamera, type IncidentCluster } from '@/lib/map/clusters';
import { createClusterMarker, createPendingMarker, createSelectedMarker } from '@/lib/map/incidentMarkers';
import type { MapMarker } from '@/lib/services/map';
import { openMapPanel, selectIncident, useMapPanelStore } from '@/lib/stores/mapPanel';
import { usePendingMarkers } from '@/lib/stores/reportQueue';
import { centerMap, moveCamera } from '@/lib/stores/viewport';

interface IncidentMarkers {
  markers: MapMarker[];
  onMarkerPress: (markerId: string) => void;
}

function openCluster(cluster: IncidentCluster, zoom: number): void {
  if (cluster.incidents.length === 1) return selectIncident(cluster.incidents[0]);
  const camera = getExpansionCamera(cluster, zoom);
  if (camera) return moveCamera(camera);
  openMapPanel({ kind: 'list', scope: 'cluster', incidents: cluster.incidents });
  centerMap(cluster, zoom);
}

/** Returns at most `maxCount` markers for `incidents`, the selected incident and the user's unsent reports. */
export function useIncidentMarkers(incidents: IncidentSummary[], zoom: number, maxCount: number): IncidentMarkers {
  const selectedIncident = useMapPanelStore(({ panel }) => (panel?.kind === 'incident' ? panel.incident : null));
  const selectedId = selectedIncident?.id;
  const selectedMarkers = selectedIncident
    ? [createSelectedMarker(incidents.find(({ id }) => id === selectedId) ?? selectedIncident)]
    : [];
  const pendingMarkers = usePendingMarkers().map(createPendingMarker);

  const maxClusterCount = maxCount - selectedMarkers.length - pendingMarkers.length;
  const clusters = useMemo(() => {
    const otherIncidents = incidents.filter(({ id }) => id !== selectedId);
    return clusterIncidents(otherIncidents, zoom, maxClusterCount);
  }, [incidents, selectedId, zoom, maxClusterCount]);

  return {
    markers: [...clusters.map(createClusterMarker), ...pendingMarkers, ...selectedMarkers],
    onMarkerPress: (markerId) => {
      const cluster = clusters.find((candidate) => candidate.incidents[0].id === markerId);
      if (cluster) openCluster(cluster, zoom);
      else if (pendingMarkers.some(({ id }) => id === markerId)) router.navigate('/profile');
    },
  };
}
