import { getLocales } from 'expo-localization';
import * as z from 'zod';

import { MAP_LAYERS, type MapLayer } from '@/constants/mapLayers';
import type { UnitSystem } from '@/lib/units';

import { createPersistedStore } from './createPersistedStore';

interface SettingsState {
  units: UnitSystem;
  /** The layers that are on when the app starts. */
  defaultLayers: MapLayer[];
  setUnits: (units: UnitSystem) => void;
  setDefaultLayer: (layer: MapLayer, isEnabled: boolean) => void;
}

export function getLocaleUnits(): UnitSystem {
  const { measurementSystem, regionCode } = getLocales()[0];
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isImperial ? 'imperial' : 'metric';
}

export const useSettingsStore = createPersistedStore<SettingsState>(
  {
    name: 'settings',
    version: 1,
    schema: z.object({ units: z.enum(['metric', 'imperial']), defaultLayers: z.array(z.enum(MAP_LAYERS)) }),
  },
  (set) => ({
    units: getLocaleUnits(),
    defaultLayers: ['traffic', 'incidents'],
    setUnits: (units) => set({ units }),
    setDefaultLayer: (layer, isEnabled) =>
      set(({ defaultLayers }) => {
        const otherLayers = defaultLayers.filter((defaultLayer) => defaultLayer !== layer);
        return { defaultLayers: isEnabled ? [...otherLayers, layer] : otherLayers };
      }),
  }),
);

export function useUnits(): UnitSystem {
  return useSettingsStore((state) => state.units);
}
