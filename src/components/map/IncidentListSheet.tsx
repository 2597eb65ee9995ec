import type { ReactElement } from 'react';

import { IncidentRow } from '@/components/incidents/IncidentRow';
import { ListGroup, Sheet, SheetHeader } from '@/components/ui';
import type { IncidentSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatting';
import { closeMapPanel, selectIncident } from '@/lib/stores/mapPanel';

const MAX_ROW_COUNT = 50;
const SCOPE_PHRASES = { cluster: 'at this spot', viewport: 'in view' } as const;

interface IncidentListSheetProps {
  scope: keyof typeof SCOPE_PHRASES;
  incidents: IncidentSummary[];
  onHeightChange: (height: number) => void;
}

export function IncidentListSheet({ scope, incidents, onHeightChange }: IncidentListSheetProps): ReactElement {
  return (
    <Sheet maxHeightRatio={0.7} onClose={closeMapPanel} onHeightChange={onHeightChange}>
      <SheetHeader
        title={`${formatCount(incidents.length, 'incident')} ${SCOPE_PHRASES[scope]}`}
        subtitle={incidents.length > MAX_ROW_COUNT ? `Showing the first ${MAX_ROW_COUNT}` : undefined}
        onClose={closeMapPanel}
      />
      <ListGroup>
        {incidents.slice(0, MAX_ROW_COUNT).map((incident) => (
          <IncidentRow key={incident.id} incident={incident} onPress={() => selectIncident(incident)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
