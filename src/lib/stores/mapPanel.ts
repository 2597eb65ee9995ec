import { create } from 'zustand';

import type { IncidentSummary } from '@/lib/api/generated';
import { CITY_ZOOM } from '@/lib/map/camera';

import { centerMap } from './viewport';

/** The sheet that is open over the map. While one is open it replaces the destination sheet. */
type MapPanel =
  | { kind: 'layers' }
  | { kind: 'list'; scope: 'cluster' | 'viewport'; incidents: IncidentSummary[] }
  | { kind: 'incident'; incident: IncidentSummary };

export const useMapPanelStore = create<{ panel: MapPanel | null }>()(() => ({ panel: null }));

export function openMapPanel(panel: MapPanel): void {
  useMapPanelStore.setState({ panel });
}

export function closeMapPanel(): void {
  useMapPanelStore.setState({ panel: null });
}

/** Opens Incident Detail on the Map screen, and centres the map on the incident. */
export function selectIncident(incident: IncidentSummary): void {
  openMapPanel({ kind: 'incident', incident });
  centerMap(incident, CITY_ZOOM);
}
