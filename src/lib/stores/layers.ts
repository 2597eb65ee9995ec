import { useMemo } from 'react';
import { create } from 'zustand';

import { MAP_LAYER_STYLES, type MapLayer } from '@/constants/mapLayers';
import { intersectsUs } from '@/lib/map/coverage';

import { useSettingsStore } from './settings';
import { useViewportStore } from './viewport';

interface LayerState {
  /** False for a US-only layer while the viewport is abroad. */
  isAvailable: boolean;
  isOn: boolean;
}

/** The toggles made since the app started. A layer without one follows the default in Settings. */
const useLayerToggleStore = create<Partial<Record<MapLayer, boolean>>>()(() => ({}));

export function setLayer(layer: MapLayer, isOn: boolean): void {
  useLayerToggleStore.setState({ [layer]: isOn });
}

export function useLayer(layer: MapLayer): LayerState {
  const isDefault = useSettingsStore((state) => state.defaultLayers.includes(layer));
  const isToggledOn = useLayerToggleStore((state) => state[layer]) ?? isDefault;
  const bbox = useViewportStore((state) => state.viewport?.bbox);
  const { isUsOnly } = MAP_LAYER_STYLES[layer];
  const isAvailable = useMemo(() => !isUsOnly || !bbox || intersectsUs(bbox), [isUsOnly, bbox]);
  return { isAvailable, isOn: isAvailable && isToggledOn };
}
