import type { ReactElement } from 'react';

import { Button, ListGroup, Sheet, SheetHeader, SwitchRow } from '@/components/ui';
import { MAP_LAYER_STYLES, MAP_LAYERS, type MapLayer } from '@/constants/mapLayers';
import type { IncidentSummary } from '@/lib/api/generated';
import { setLayer, useLayer } from '@/lib/stores/layers';
import { closeMapPanel, openMapPanel } from '@/lib/stores/mapPanel';

import { MapLegend } from './MapLegend';

function LayerRow({ layer }: { layer: MapLayer }): ReactElement {
  const { label, icon, description } = MAP_LAYER_STYLES[layer];
  const { isAvailable, isOn } = useLayer(layer);
  return (
    <SwitchRow
      title={label}
      subtitle={isAvailable ? description : 'US only'}
      icon={icon}
      value={isOn}
      disabled={!isAvailable}
      onValueChange={(value) => setLayer(layer, value)}
    />
  );
}

export function LayersSheet({ incidents }: { incidents: IncidentSummary[] }): ReactElement {
  // Screen readers cannot reach a native map's markers, so the list is their way to an incident.
  const listButton = incidents.length > 0 && (
    <Button
      variant="text"
      size="small"
      label="List incidents"
      onPress={() => openMapPanel({ kind: 'list', scope: 'viewport', incidents })}
    />
  );

  return (
    <Sheet onClose={closeMapPanel}>
      <SheetHeader title="Layers" trailing={listButton} onClose={closeMapPanel} />
      <ListGroup>
        {MAP_LAYERS.map((layer) => (
          <LayerRow key={layer} layer={layer} />
        ))}
      </ListGroup>
      <MapLegend />
    </Sheet>
  );
}
