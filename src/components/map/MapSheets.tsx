import type { ReactElement } from 'react';

import { DestinationSheet } from '@/components/destination/DestinationSheet';
import { IncidentSheet } from '@/components/incidents/IncidentSheet';
import type { IncidentSummary } from '@/lib/api/generated';
import { closeMapPanel, useMapPanelStore } from '@/lib/stores/mapPanel';

import { IncidentListSheet } from './IncidentListSheet';
import { LayersSheet } from './layers/LayersSheet';

interface MapSheetsProps {
  viewportIncidents: IncidentSummary[];
  onHeightChange: (height: number) => void;
}

/** Shows one sheet at a time: the open panel, else the destination if there is one. */
export function MapSheets({ viewportIncidents, onHeightChange }: MapSheetsProps): ReactElement {
  const panel = useMapPanelStore((state) => state.panel);

  switch (panel?.kind) {
    case 'incident':
      return (
        <IncidentSheet
          key={panel.incident.id}
          summary={panel.incident}
          onClose={closeMapPanel}
          onHeightChange={onHeightChange}
        />
      );
    case 'list':
      return <IncidentListSheet scope={panel.scope} incidents={panel.incidents} onHeightChange={onHeightChange} />;
    case 'layers':
      return <LayersSheet incidents={viewportIncidents} />;
    case undefined:
      return <DestinationSheet onHeightChange={onHeightChange} />;
  }
}
