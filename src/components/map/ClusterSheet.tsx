import type { ReactElement } from 'react';

import { IncidentRow } from '@/components/incidents/IncidentRow';
import { ListGroup, Sheet, SheetHeader } from '@/components/ui';
import type { IncidentSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatting';
import { closeMapPanel, selectIncident } from '@/lib/stores/mapPanel';

interface ClusterSheetProps {
  incidents: IncidentSummary[];
  onHeightChange: (height: number) => void;
}

/** Lists the incidents of a cluster that zooming cannot split. */
export function ClusterSheet({ incidents, onHeightChange }: ClusterSheetProps): ReactElement {
  return (
    <Sheet onClose={closeMapPanel} onHeightChange={onHeightChange}>
      <SheetHeader title={`${formatCount(incidents.length, 'incident')} at this spot`} onClose={closeMapPanel} />
      <ListGroup>
        {incidents.map((incident) => (
          <IncidentRow key={incident.id} incident={incident} onPress={() => selectIncident(incident)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
