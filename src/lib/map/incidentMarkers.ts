import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import type { IncidentSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatting';
import { CLUSTER_SIZES, type MapMarker } from '@/lib/services/map';
import type { PendingMarker } from '@/lib/stores/reportQueue';

import type { IncidentCluster } from './clusters';

/** Native maps drop frames with more markers than this. */
export const MAX_MARKER_COUNT = 100;

const SOURCE_LABELS = { community: 'community report', provider: 'from a road agency' } as const;

function createIncidentMarker({ id, lat, lng, type, source }: IncidentSummary): MapMarker {
  const accessibilityLabel = `${INCIDENT_TYPE_STYLES[type].label}, ${SOURCE_LABELS[source]}`;
  return { id, lat, lng, image: `${source}-${type}`, accessibilityLabel };
}

export function createSelectedMarker(incident: IncidentSummary): MapMarker {
  return { ...createIncidentMarker(incident), image: `${incident.source}-${incident.type}-selected`, isRaised: true };
}

/** The marker takes the id of the cluster's first incident. */
export function createClusterMarker({ lat, lng, incidents }: IncidentCluster): MapMarker {
  const imageSize = CLUSTER_SIZES.findLast((size) => size <= incidents.length);
  if (imageSize === undefined) return createIncidentMarker(incidents[0]);
  const accessibilityLabel = formatCount(incidents.length, 'incident');
  return { id: incidents[0].id, lat, lng, image: `cluster-${imageSize}`, accessibilityLabel };
}

export function createPendingMarker({ localId, type, lat, lng }: PendingMarker): MapMarker {
  const accessibilityLabel = `${INCIDENT_TYPE_STYLES[type].label}, waiting to send`;
  return { id: localId, lat, lng, image: `pending-${type}`, accessibilityLabel, isRaised: true };
}
