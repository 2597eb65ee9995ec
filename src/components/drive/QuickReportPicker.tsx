import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IncidentIcon, Pressable, Text } from '@/components/ui';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import { colors, radii, spacing } from '@/constants/theme';
import type { ReportType } from '@/lib/api/generated';
import { zReportType } from '@/lib/api/generated/zod.gen';
import { playToggleHaptic } from '@/lib/haptics';
import { useHardwareBack } from '@/lib/hooks/useHardwareBack';

import { DriveCard } from './DriveCard';

const ICON_SIZE = 38;

function PickerTile({ icon, label, onPress }: { icon: ReactNode; label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.tile}>
      {icon}
      <Text variant="header" numberOfLines={2} adjustsFontSizeToFit maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

interface QuickReportPickerProps {
  onSelect: (type: ReportType) => void;
  onCancel: () => void;
}

export function QuickReportPicker({ onSelect, onCancel }: QuickReportPickerProps): ReactElement {
  useHardwareBack(onCancel);

  return (
    <DriveCard>
      <Text variant="title" role="heading">
        What do you see?
      </Text>
      <View style={styles.grid}>
        {zReportType.options.map((type) => (
          <PickerTile
            key={type}
            icon={<IncidentIcon type={type} size={ICON_SIZE} />}
            label={INCIDENT_TYPE_STYLES[type].label}
            onPress={() => {
              playToggleHaptic();
              onSelect(type);
            }}
          />
        ))}
        <PickerTile
          icon={<Icon name="close" size={ICON_SIZE} color={colors.textSecondary} />}
          label="Cancel"
          onPress={onCancel}
        />
      </View>
    </DriveCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginHorizontal: -6, marginBottom: -6 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 72,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flex: 1 },
});
