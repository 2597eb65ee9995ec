import type { ReactElement } from 'react';

import { DestinationSheet } from '@/components/destination/DestinationSheet';
import { IncidentSheet } from '@/components/incidents/IncidentSheet';
import { closeMapPanel, useMapPanelStore } from '@/lib/stores/mapPanel';

import { ClusterSheet } from './ClusterSheet';
import { LayersSheet } from './layers/LayersSheet';

/** Shows one sheet at a time: the open panel, else the destination if there is one. */
export function MapSheets({ onHeightChange }: { onHeightChange: (height: number) => void }): ReactElement {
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
    case 'cluster':
      return <ClusterSheet incidents={panel.incidents} onHeightChange={onHeightChange} />;
    case 'layers':
      return <LayersSheet />;
    case undefined:
      return <DestinationSheet onHeightChange={onHeightChange} />;
  }
}
