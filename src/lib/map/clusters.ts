import Supercluster from 'supercluster';

import type { IncidentSummary } from '@/lib/api/generated';
import { getBoundingBox, measureDistanceM, type Coordinate } from '@/lib/geo';
import type { MapCamera } from '@/lib/services/map';

import { getMetersPerPoint, getProjectedCenter, TILE_SIZE } from './camera';

/** Markers closer than this many points would overlap. */
const CLUSTER_RADIUS = 44;
/** More markers than this hide the roads on a phone's screen. */
const MAX_CLUSTER_COUNT = 40;
const RADIUS_GROWTH_FACTOR = 1.25;
const MAX_EXPANSION_ZOOM = 18;
/** The diagonal, in points, over which a pressed cluster's incidents are spread. */
const EXPANDED_DIAGONAL = 220;

/** One or more incidents that share a marker. */
export interface IncidentCluster extends Coordinate {
  incidents: IncidentSummary[];
}

function clusterWithinRadius(incidents: IncidentSummary[], zoom: number, radius: number): IncidentCluster[] {
  // Supercluster has whole zoom levels only, so the radius is scaled to level 0 and only that level is built.
  const index = new Supercluster<IncidentSummary>({ maxZoom: 0, extent: TILE_SIZE, radius: radius / 2 ** zoom });
  index.load(
    incidents.map((incident) => ({
      type: 'Feature',
      properties: incident,
      geometry: { type: 'Point', coordinates: [incident.lng, incident.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], 0).map(({ geometry, properties }) => ({
    lng: geometry.coordinates[0],
    lat: geometry.coordinates[1],
    incidents:
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties],
  }));
}

/** Groups the incidents that would overlap at `zoom`, and more of them until at most `maxCount` groups remain. */
export function clusterIncidents(incidents: IncidentSummary[], zoom: number, maxCount: number): IncidentCluster[] {
  // The groups depend on the order, which the server does not keep between answers.
  const sortedIncidents = [...incidents].sort((first, second) => (first.id < second.id ? -1 : 1));
  for (let radius = CLUSTER_RADIUS; ; radius *= RADIUS_GROWTH_FACTOR) {
    const clusters = clusterWithinRadius(sortedIncidents, zoom, radius);
    if (clusters.length <= Math.max(1, Math.min(maxCount, MAX_CLUSTER_COUNT))) return clusters;
  }
}

/** Returns the camera that separates `cluster`'s incidents, or null when zooming in from `zoom` cannot. */
export function getExpansionCamera(cluster: IncidentCluster, zoom: number): MapCamera | null {
  const bbox = getBoundingBox(cluster.incidents);
  const center = getProjectedCenter(bbox);
  if (zoom >= MAX_EXPANSION_ZOOM || clusterIncidents(cluster.incidents, MAX_EXPANSION_ZOOM, Infinity).length === 1) {
    return null;
  }
  const diagonalM = measureDistanceM({ lat: bbox.south, lng: bbox.west }, { lat: bbox.north, lng: bbox.east });
  const zoomStep = Math.log2((EXPANDED_DIAGONAL * getMetersPerPoint({ center, zoom })) / diagonalM);
  return { center, zoom: Math.min(MAX_EXPANSION_ZOOM, zoom + Math.max(1, zoomStep)) };
}
