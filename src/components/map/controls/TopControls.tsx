import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/ui';
import { MAP_LAYERS } from '@/constants/mapLayers';
import { spacing } from '@/constants/theme';
import type { ViewportIncidents } from '@/lib/queries/viewportIncidents';
import { useLayer } from '@/lib/stores/layers';

import { LayerChip } from '../layers/LayerChip';
import { IncidentNotices } from './IncidentNotices';
import { PermissionBanner } from './PermissionBanner';
import { SearchBar } from './SearchBar';

/** The search bar and the chips. Notices come and go over the map without moving it. */
export const TOP_CONTROLS_HEIGHT = 108;

export function TopControls({ incidents }: { incidents: ViewportIncidents }): ReactElement {
  const insets = useSafeAreaInsets();
  const showsIncidents = useLayer('incidents').isOn;
  const incidentCount = incidents.incidents.length + incidents.omittedCount;

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <SearchBar />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {MAP_LAYERS.map((layer) => (
          <LayerChip key={layer} layer={layer} count={layer === 'incidents' ? incidentCount : 0} />
        ))}
      </ScrollView>
      <View style={styles.notices}>
        <PermissionBanner />
        <OfflineBanner updatedAtMs={incidents.receivedAtMs} />
        {showsIncidents && <IncidentNotices {...incidents} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 6 },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
