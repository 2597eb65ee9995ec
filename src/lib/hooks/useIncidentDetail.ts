import { classifyError } from '@/lib/api/errors';
import type { Incident, IncidentSummary } from '@/lib/api/generated';
import { useIncident } from '@/lib/queries/incidents';
import { getCurrentStatus } from '@/lib/reports/rules';
import { useSession } from '@/lib/stores/session';

import { useNow } from './useNow';

export type IncidentDetail = IncidentSummary & Partial<Incident> & Pick<Incident, 'status' | 'isOwn'>;

/** Completes `summary` with the server's current answer, as far as there is one. */
export function useIncidentDetail(summary: IncidentSummary): IncidentDetail {
  const { data, error, isFetchedAfterMount } = useIncident(summary.id);
  const displayName = useSession()?.displayName;
  const now = useNow();

  // An answer that was cached during an earlier visit can be older than the summary that opened this one.
  const incident = data && isFetchedAfterMount ? data : { ...data, ...summary };
  const isDeleted = error !== null && classifyError(error).code === 'not_found';
  return {
    ...incident,
    status: isDeleted ? 'deleted' : getCurrentStatus(incident, now),
    // Display names are unique, so the summary identifies its reporter too.
    isOwn: data?.isOwn ?? (Boolean(displayName) && summary.reporterName === displayName),
  };
}
