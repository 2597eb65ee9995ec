/** Reads and edits the cached `GET /incidents` answers, of which there is one per viewport. */

import { notifyManager, useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { IncidentList, IncidentSummary } from '@/lib/api/generated';
import { containsCoordinate, type BoundingBox } from '@/lib/geo';

export const VIEWPORT_INCIDENTS_KEY = ['viewportIncidents'] as const;

export interface ViewportAnswer extends IncidentList {
  bbox: BoundingBox;
}

export interface CachedViewportAnswer extends ViewportAnswer {
  updatedAtMs: number;
}

function findViewportQueries(queryClient: QueryClient): Query<ViewportAnswer>[] {
  return queryClient.getQueryCache().findAll({ queryKey: VIEWPORT_INCIDENTS_KEY }) as Query<ViewportAnswer>[];
}

/** Returns every cached answer, and renders the caller again when one of them changes. */
export function useCachedAnswers(): CachedViewportAnswer[] {
  const queryClient = useQueryClient();
  useSyncExternalStore(
    useCallback(
      (listener: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
      [queryClient],
    ),
    () => findViewportQueries(queryClient).reduce((count, { state }) => count + state.dataUpdateCount, 0),
  );
  return findViewportQueries(queryClient).flatMap(({ state }) =>
    state.data ? [{ ...state.data, updatedAtMs: state.dataUpdatedAt }] : [],
  );
}

function updateCachedAnswers(
  queryClient: QueryClient,
  getIncidents: (answer: ViewportAnswer) => IncidentSummary[],
): void {
  for (const { queryKey, state } of findViewportQueries(queryClient)) {
    if (!state.data) continue;
    const incidents = getIncidents(state.data);
    if (incidents === state.data.incidents) continue;
    const totalCount = state.data.totalCount + incidents.length - state.data.incidents.length;
    // One changed incident does not make the rest of the answer newer, so `updatedAt` stays.
    queryClient.setQueryData(queryKey, { ...state.data, incidents, totalCount }, { updatedAt: state.dataUpdatedAt });
  }
}

/** Replaces `incident` in, or adds it to, every cached viewport that contains it. */
export function upsertCachedIncident(queryClient: QueryClient, incident: IncidentSummary): void {
  updateCachedAnswers(queryClient, ({ bbox, incidents }) => {
    if (incidents.some(({ id }) => id === incident.id)) {
      return incidents.map((cached) => (cached.id === incident.id ? incident : cached));
    }
    return containsCoordinate(bbox, incident) ? [...incidents, incident] : incidents;
  });
}

export function removeCachedIncident(queryClient: QueryClient, incidentId: string): void {
  updateCachedAnswers(queryClient, ({ incidents }) =>
    incidents.some(({ id }) => id === incidentId) ? incidents.filter(({ id }) => id !== incidentId) : incidents,
  );
}
