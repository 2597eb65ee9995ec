import type { ReactElement, ReactNode } from 'react';

import { IncidentIcon, ListRow } from '@/components/ui';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import type { IncidentSummary } from '@/lib/api/generated';
import { formatAge, formatCount, formatDayAndTime, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';

/** Starts with the time, so that truncating a long note does not hide it. */
function describeIncident({ source, note, createdAt, expiresAt, confirmCount }: IncidentSummary, now: Date): string {
  if (source === 'provider') {
    return joinDetails(`Until ${expiresAt ? formatDayAndTime(expiresAt, now) : 'further notice'}`, note);
  }
  return joinDetails(formatAge(createdAt, now), note ?? (confirmCount > 0 && formatCount(confirmCount, 'confirm')));
}

interface IncidentRowProps {
  incident: IncidentSummary;
  trailing?: ReactNode;
  onPress: () => void;
}

export function IncidentRow({ incident, trailing, onPress }: IncidentRowProps): ReactElement {
  const now = useNow();
  return (
    <ListRow
      leading={<IncidentIcon type={incident.type} source={incident.source} />}
      title={INCIDENT_TYPE_STYLES[incident.type].label}
      subtitle={describeIncident(incident, now)}
      subtitleLineCount={2}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
