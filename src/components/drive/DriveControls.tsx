import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapButton } from '@/components/map/controls/MapButton';
import { Button } from '@/components/ui';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { playToggleHaptic } from '@/lib/haptics';
import { closeScreen } from '@/lib/navigation';
import { useDriveSettingsStore } from '@/lib/stores/driveSettings';

interface DriveControlsProps {
  canReport: boolean;
  onReport: () => void;
}

export function DriveControls({ canReport, onReport }: DriveControlsProps): ReactElement {
  const isSpeechEnabled = useDriveSettingsStore((settings) => settings.isSpeechEnabled);

  return (
    <View style={styles.row}>
      <MapButton
        icon="close"
        label="End drive"
        size={sizes.driveTouchTarget}
        color={colors.textPrimary}
        onPress={closeScreen}
      />
      <Button
        size="large"
        icon="map-marker-plus"
        label="Report"
        disabled={!canReport}
        onPress={onReport}
        style={styles.reportButton}
      />
      <MapButton
        icon={isSpeechEnabled ? 'volume-high' : 'volume-off'}
        label={isSpeechEnabled ? 'Mute' : 'Unmute'}
        size={sizes.driveTouchTarget}
        color={isSpeechEnabled ? colors.textPrimary : colors.poor}
        onPress={() => {
          playToggleHaptic();
          useDriveSettingsStore.setState({ isSpeechEnabled: !isSpeechEnabled });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reportButton: { flex: 1, paddingHorizontal: 0, borderRadius: radii.pill, boxShadow: shadows.floating },
});
