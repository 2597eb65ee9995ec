import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DriveSettingsGroup } from '@/components/drive/DriveSettingsGroup';
import { ListGroup, ListRow, ScrollScreen, Section, SegmentedControl, SwitchRow, Text } from '@/components/ui';
import { MAP_LAYER_STYLES, MAP_LAYERS } from '@/constants/mapLayers';
import { colors } from '@/constants/theme';
import { useSettingsStore } from '@/lib/stores/settings';

import { ClearCacheRow } from './ClearCacheRow';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric (km, °C)' },
  { value: 'imperial', label: 'Imperial (mi, °F)' },
] as const;

export function SettingsScreen(): ReactElement {
  const { units, defaultLayers, setUnits, setDefaultLayer } = useSettingsStore();
  return (
    <ScrollScreen>
      <Section title="Units">
        <SegmentedControl label="Units" options={UNIT_OPTIONS} value={units} onChange={setUnits} />
      </Section>
      <ListGroup title="Default layers">
        {MAP_LAYERS.map((layer) => {
          const { label, icon, description, isUsOnly } = MAP_LAYER_STYLES[layer];
          return (
            <SwitchRow
              key={layer}
              icon={icon}
              title={isUsOnly ? `${label} (US)` : label}
              subtitle={description}
              value={defaultLayers.includes(layer)}
              onValueChange={(isEnabled) => setDefaultLayer(layer, isEnabled)}
            />
          );
        })}
      </ListGroup>
      <DriveSettingsGroup />
      <ListGroup title="Privacy" footer="Ambermile keeps no history of where you go or what you search for.">
        <ClearCacheRow />
      </ListGroup>
      <ListGroup title="About">
        <ListRow icon="database-outline" title="Data credits" onPress={() => router.navigate('/settings/credits')} />
        <ListRow
          accessible
          icon="information-outline"
          title="Version"
          trailing={<Text color={colors.textSecondary}>{Constants.expoConfig?.version}</Text>}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
