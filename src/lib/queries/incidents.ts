/** Queries and mutations of a single incident. */
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/lib/api/generated';
import { zIncidentSummary } from '@/lib/api/generated/zod.gen';
import { useSession } from '@/lib/stores/session';

import { ACCOUNT_KEY } from './account';
import { removeCachedIncident, upsertCachedIncident } from './incidentCache';

const REFETCH_INTERVAL_MS = 30_000;

export const INCIDENT_KEY = ['incident'] as const;
export const ROUTE_KEY = ['route'] as const;

/** The key ends in `userId` because `isOwn` and `ownVote` depend on who asks. */
function getIncidentKey(incidentId: string, userId: string | undefined): unknown[] {
  return [...INCIDENT_KEY, incidentId, userId];
}

function invalidateIncident(queryClient: QueryClient, incidentId: string): void {
  void queryClient.invalidateQueries({ queryKey: [...INCIDENT_KEY, incidentId] });
}

function invalidateIncidentLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
  void queryClient.invalidateQueries({ queryKey: ROUTE_KEY });
}

/** Applies `incident`, as the server returned it to `userId` after a change, to every screen that shows it. */
export function cacheIncident(queryClient: QueryClient, incident: api.Incident, userId: string | undefined): void {
  const queryKey = getIncidentKey(incident.id, userId);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, incident);
  if (incident.status === 'active') {
    upsertCachedIncident(queryClient, zIncidentSummary.parse(incident));
  } else {
    removeCachedIncident(queryClient, incident.id);
  }
  invalidateIncidentLists(queryClient);
}

export function useIncident(id: string): UseQueryResult<api.Incident> {
  return useQuery({
    queryKey: getIncidentKey(id, useSession()?.userId),
    queryFn: async ({ signal }) => (await api.getIncident({ path: { id }, signal, throwOnError: true })).data,
    refetchInterval: REFETCH_INTERVAL_MS,
    // Keeps an open form mounted while a change of session changes the key.
    placeholderData: (previousIncident) => (previousIncident?.id === id ? previousIncident : undefined),
  });
}

export function useVote(): UseMutationResult<api.Incident, Error, { incidentId: string; kind: api.VoteKind }> {
  const queryClient = useQueryClient();
  const userId = useSession()?.userId;
  return useMutation({
    mutationFn: async ({ incidentId, kind }) =>
      (await api.castVote({ path: { id: incidentId }, body: { kind }, throwOnError: true })).data,
    onSuccess: (incident) => cacheIncident(queryClient, incident, userId),
    // A refusal such as `incident_inactive` means that the cached incident is out of date.
    onError: (_error, { incidentId }) => invalidateIncident(queryClient, incidentId),
  });
}

export function useUpdateIncident(id: string): UseMutationResult<api.Incident, Error, api.UpdateIncidentRequest> {
  const queryClient = useQueryClient();
  const userId = useSession()?.userId;
  return useMutation({
    mutationFn: async (body) => (await api.updateIncident({ path: { id }, body, throwOnError: true })).data,
    onSuccess: (incident) => cacheIncident(queryClient, incident, userId),
  });
}

export function useDeleteIncident(id: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.deleteIncident({ path: { id }, throwOnError: true }),
    onSuccess: () => {
      removeCachedIncident(queryClient, id);
      invalidateIncidentLists(queryClient);
    },
  });
}
