/** Applies the events of the live connection to the query cache. */

import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import type { IncidentSummary } from '@/lib/api/generated';
import { measureDistanceM, type BoundingBox, type Coordinate } from '@/lib/geo';
import { ACCOUNT_KEY } from '@/lib/queries/account';
import {
  getViewportKey,
  removeCachedIncident,
  upsertCachedIncident,
  VIEWPORT_INCIDENTS_KEY,
} from '@/lib/queries/incidentCache';
import { INCIDENT_KEY, ROUTE_KEY } from '@/lib/queries/incidents';
import type { Route } from '@/lib/queries/route';
import { useSessionStore } from '@/lib/stores/session';

/** A route counts the incidents within 5 km of either end, and a detour to one of them is at most twice that. */
const MAX_ROUTE_DETOUR_M = 10_000;

function isNearRoute({ origin, destination, distanceM }: Route, point: Coordinate): boolean {
  return measureDistanceM(origin, point) + measureDistanceM(point, destination) <= distanceM + MAX_ROUTE_DETOUR_M;
}

/**
 * Invalidates the matching queries once their requests in flight, which may predate a change, have ended. Cancelling
 * those requests instead would let a stream of changes prevent every answer.
 */
async function refreshQueries(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

function refreshRoutes(queryClient: QueryClient, isAffected: (route: Route) => boolean): void {
  const predicate = ({ state }: Query): boolean => state.data !== undefined && isAffected(state.data as Route);
  void refreshQueries(queryClient, { queryKey: ROUTE_KEY, predicate });
}

export function applyIncidentChange(queryClient: QueryClient, incident: IncidentSummary): void {
  upsertCachedIncident(queryClient, incident);
  void refreshQueries(queryClient, { queryKey: [...INCIDENT_KEY, incident.id] });
  refreshRoutes(queryClient, (route) => isNearRoute(route, incident));
  if (incident.reporterName && incident.reporterName === useSessionStore.getState().session?.displayName) {
    void refreshQueries(queryClient, { queryKey: ACCOUNT_KEY });
  }
}

export function applyIncidentRemoval(queryClient: QueryClient, incidentId: string): void {
  removeCachedIncident(queryClient, incidentId);
  void refreshQueries(queryClient, { queryKey: [...INCIDENT_KEY, incidentId] });
  refreshRoutes(queryClient, (route) => route.incidents.some(({ id }) => id === incidentId));
}

/** Refetches the incidents on screen after a period in which events may have been missed. */
export function refreshIncidents(queryClient: QueryClient): void {
  void refreshQueries(queryClient, { queryKey: VIEWPORT_INCIDENTS_KEY });
  void refreshQueries(queryClient, { queryKey: INCIDENT_KEY });
}

/** Resets the age of the answer for `viewport`, unless its refetch is due, in flight or has failed. */
export function markViewportCurrent(queryClient: QueryClient, viewport: BoundingBox): void {
  const queryKey = getViewportKey(viewport);
  const state = queryClient.getQueryState(queryKey);
  if (state?.status === 'success' && state.fetchStatus === 'idle' && !state.isInvalidated) {
    queryClient.setQueryData(queryKey, state.data);
  }
}
