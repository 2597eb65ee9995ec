import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Card, EmptyState, IncidentIcon, ListGroup, ListRow, LoadingRow, StatusBadge } from '@/components/ui';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import type { Incident } from '@/lib/api/generated';
import { capitalizeFirstLetter, formatAge, formatCount, formatDuration, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import { openReport } from '@/lib/navigation';
import { preventLineBreaks } from '@/lib/preventLineBreaks';
import { getCurrentStatus } from '@/lib/reports/rules';
import { selectIncident } from '@/lib/stores/mapPanel';
import { usePendingReports } from '@/lib/stores/reportQueue';

/** The user's active and past reports. */
export function OwnIncidentList({ query }: { query: UseInfiniteQueryResult<Incident[]> }): ReactElement | null {
  const now = useNow();
  const hasPendingReports = usePendingReports().length > 0;

  if (query.isLoading) {
    return (
      <ListGroup title="Your reports">
        <LoadingRow />
        <LoadingRow />
      </ListGroup>
    );
  }
  if (!query.data) return null;
  if (query.data.length === 0 && !hasPendingReports) {
    return (
      <Card isPadded={false}>
        <EmptyState
          icon="binoculars"
          title="You haven't spotted anything yet."
          message="See an accident or a pothole? Tell the drivers behind you."
          action={{ label: 'Report something', onPress: openReport }}
        />
      </Card>
    );
  }

  const incidents = query.data.map((incident) => ({ ...incident, status: getCurrentStatus(incident, now) }));
  const groups = [
    { title: 'Active', incidents: incidents.filter(({ status }) => status === 'active') },
    { title: 'Past', incidents: incidents.filter(({ status }) => status !== 'active') },
  ];
  return (
    <>
      {groups
        .filter((group) => group.incidents.length > 0)
        .map((group) => (
          <ListGroup key={group.title} title={group.title}>
            {group.incidents.map((incident) => (
              <OwnIncidentRow key={incident.id} incident={incident} now={now} />
            ))}
          </ListGroup>
        ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label="Show older reports"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function formatStatus({ status, expiresAt }: Incident, now: Date): string {
  if (status !== 'active' || !expiresAt) {
    return capitalizeFirstLetter(status);
  }
  return `${formatDuration(differenceInMinutes(expiresAt, now, { roundingMethod: 'ceil' }))} left`;
}

function OwnIncidentRow({ incident, now }: { incident: Incident; now: Date }): ReactElement {
  const votes =
    incident.status === 'dismissed'
      ? formatCount(incident.dismissCount, 'dismiss', 'dismisses')
      : incident.confirmCount > 0 && formatCount(incident.confirmCount, 'confirm');
  return (
    <ListRow
      title={INCIDENT_TYPE_STYLES[incident.type].label}
      subtitle={joinDetails(
        capitalizeFirstLetter(formatAge(incident.createdAt, now)),
        votes && preventLineBreaks(votes),
      )}
      leading={<IncidentIcon type={incident.type} />}
      trailing={
        <StatusBadge label={formatStatus(incident, now)} tone={incident.status === 'active' ? 'good' : 'neutral'} />
      }
      onPress={() => {
        selectIncident(incident);
        router.navigate('/');
      }}
    />
  );
}
