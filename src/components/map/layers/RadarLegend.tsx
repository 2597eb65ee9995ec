import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { RADAR_COLORS } from '@/constants/mapStyle';
import { radii, spacing } from '@/constants/theme';

const SCALES = [
  { label: 'Rain', colors: RADAR_COLORS.rain },
  { label: 'Snow', colors: RADAR_COLORS.snow },
];

export function RadarLegend(): ReactElement {
  return (
    <View
      accessible
      aria-label="From light to heavy, rain is green to red and snow is blue to white"
      style={styles.legend}
    >
      {SCALES.map(({ label, colors }) => (
        <Fragment key={label}>
          <Text variant="secondary">{label}</Text>
          <LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.scale} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scale: { flex: 1, height: 6, borderRadius: radii.pill },
});
