import type { ReactElement } from 'react';

import { ListGroup, Sheet, SheetHeader, SwitchRow } from '@/components/ui';
import { MAP_LAYER_STYLES, MAP_LAYERS, type MapLayer } from '@/constants/mapLayers';
import { setLayer, useLayer } from '@/lib/stores/layers';
import { closeMapPanel } from '@/lib/stores/mapPanel';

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

export function LayersSheet(): ReactElement {
  return (
    <Sheet onClose={closeMapPanel}>
      <SheetHeader title="Layers" onClose={closeMapPanel} />
      <ListGroup>
        {MAP_LAYERS.map((layer) => (
          <LayerRow key={layer} layer={layer} />
        ))}
      </ListGroup>
      <MapLegend />
    </Sheet>
  );
}
