import { useState, type ReactElement } from 'react';

import { IncidentRow } from '@/components/incidents/IncidentRow';
import { Button, ListGroup, ListRow, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { RouteSummary } from '@/lib/api/generated';
import { formatCount, joinDetails } from '@/lib/formatting';
import { selectIncident } from '@/lib/stores/mapPanel';
import { useUnits } from '@/lib/stores/settings';
import { formatDistance } from '@/lib/units';

/** The half-width of the corridor in `GET /route`. */
const CORRIDOR_RADIUS_M = 2000;
const PAGE_SIZE = 25;

interface RouteIncidentListProps {
  route: RouteSummary;
  isCurrent: boolean;
}

export function RouteIncidentList({ route, isCurrent }: RouteIncidentListProps): ReactElement {
  const units = useUnits();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { incidents, totalCount, isProviderDataStale } = route;
  const footer = joinDetails(
    `Within ${formatDistance(CORRIDOR_RADIUS_M, units)} of the line`,
    totalCount > incidents.length && `the nearest ${incidents.length} are listed`,
    isProviderDataStale && 'closures and roadworks may be out of date',
  );

  return (
    <ListGroup
      title={`${totalCount > 0 ? formatCount(totalCount, 'incident') : 'Incidents'} along the way`}
      footer={footer}
    >
      {incidents.length === 0 && (
        <ListRow
          icon={isCurrent ? 'road-variant' : 'help-circle-outline'}
          iconColor={colors.textSecondary}
          title={isCurrent ? 'No incidents reported along the way' : 'Incidents unknown'}
        />
      )}
      {incidents.slice(0, visibleCount).map((incident) => (
        <IncidentRow
          key={incident.id}
          incident={incident}
          trailing={<Text weight="semiBold">{formatDistance(incident.distanceFromOriginM, units)}</Text>}
          onPress={() => selectIncident(incident)}
        />
      ))}
      {incidents.length > visibleCount && (
        <Button
          variant="text"
          size="small"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
