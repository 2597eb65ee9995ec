/** Reads and edits the cached `GET /incidents` answers, of which there is one per viewport. */

import { notifyManager, useQueryClient, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { IncidentList, IncidentSummary } from '@/lib/api/generated';
import { containsCoordinate, formatBoundingBox, type BoundingBox } from '@/lib/geo';

export const VIEWPORT_INCIDENTS_KEY = ['viewportIncidents'] as const;

export interface ViewportAnswer extends IncidentList {
  bbox: BoundingBox;
}

export interface CachedViewportAnswer extends ViewportAnswer {
  updatedAtMs: number;
}

/** Returns the new incidents of `answer`, or the same array if they do not change. */
type IncidentsUpdate = (answer: ViewportAnswer) => IncidentSummary[];

/** One log for each request in flight. */
const updateLogs = new Set<IncidentsUpdate[]>();

export function getViewportKey(bbox: BoundingBox | null): QueryKey {
  return [...VIEWPORT_INCIDENTS_KEY, bbox && formatBoundingBox(bbox)];
}

function applyUpdate(answer: ViewportAnswer, update: IncidentsUpdate): ViewportAnswer {
  const incidents = update(answer);
  if (incidents === answer.incidents) return answer;
  return { ...answer, incidents, totalCount: answer.totalCount + incidents.length - answer.incidents.length };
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

function updateCachedAnswers(queryClient: QueryClient, update: IncidentsUpdate): void {
  updateLogs.forEach((updateLog) => updateLog.push(update));
  for (const query of findViewportQueries(queryClient)) {
    const { state } = query;
    const answer = state.data && applyUpdate(state.data, update);
    if (answer === state.data) continue;
    // One changed incident says nothing about the rest of the answer, so its age and any failure stay.
    queryClient.setQueryData(query.queryKey, answer, { updatedAt: state.dataUpdatedAt });
    query.setState({ status: state.status, error: state.error, isInvalidated: state.isInvalidated });
  }
}

/** Repeats on the result of `fetchAnswer` the updates made during its request, which the result may predate. */
export async function fetchWithConcurrentUpdates(fetchAnswer: () => Promise<ViewportAnswer>): Promise<ViewportAnswer> {
  const updateLog: IncidentsUpdate[] = [];
  updateLogs.add(updateLog);
  const answer = await fetchAnswer().finally(() => updateLogs.delete(updateLog));
  return updateLog.reduce(applyUpdate, answer);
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
