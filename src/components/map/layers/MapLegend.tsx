import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { TRAFFIC_COLORS } from '@/constants/mapStyle';
import { colors, radii, spacing } from '@/constants/theme';

function LegendItem({ label, symbolStyle }: { label: string; symbolStyle: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={styles.item}>
      <View style={symbolStyle} />
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

export function MapLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      <View style={styles.row}>
        <LegendItem label="Free" symbolStyle={[styles.line, { backgroundColor: TRAFFIC_COLORS.free }]} />
        <LegendItem label="Slow" symbolStyle={[styles.line, { backgroundColor: TRAFFIC_COLORS.slow }]} />
        <LegendItem label="Jammed" symbolStyle={[styles.line, { backgroundColor: TRAFFIC_COLORS.jammed }]} />
      </View>
      <View style={styles.row}>
        <LegendItem label="From a spotter" symbolStyle={[styles.marker, { borderRadius: radii.pill }]} />
        <LegendItem label="From an agency" symbolStyle={styles.marker} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { width: 16, height: 5, borderRadius: radii.pill },
  marker: {
    width: 16,
    height: 16,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
});
