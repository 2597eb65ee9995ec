import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, Text } from '@/components/ui';
import { colors, maxFontScales, radii, spacing } from '@/constants/theme';
import type { Congestion, RouteSummary } from '@/lib/api/generated';
import { describeSegmentRange, findSlowestSegment } from '@/lib/destination/descriptions';
import { capitalizeFirstLetter, formatCount } from '@/lib/formatting';
import { useUnits } from '@/lib/stores/settings';

const STRIP_HEIGHT = 10;
/** Keeps a short segment of a long route visible. */
const MIN_SEGMENT_PERCENT = 1;
const CONGESTION_LEVELS: Congestion[] = ['jammed', 'slow'];

interface RouteStripProps {
  route: RouteSummary;
  isCurrent: boolean;
  originLabel: string;
  destinationLabel: string;
}

export function RouteStrip({ route, isCurrent, originLabel, destinationLabel }: RouteStripProps): ReactElement {
  const units = useUnits();
  const { slowSegments, distanceM } = route;
  const slowestSegment = findSlowestSegment(slowSegments);
  const emptyTitle = isCurrent ? 'No slowdowns reported' : 'Slowdowns unknown';
  const toPercent = (lengthM: number): number => (100 * lengthM) / Math.max(1, distanceM);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <Text weight="semiBold" style={styles.flexible}>
          {slowestSegment ? `Slowest: ${describeSegmentRange(slowestSegment, units)}` : emptyTitle}
        </Text>
        {slowestSegment && <Text variant="secondary">{formatCount(slowestSegment.incidentCount, 'report')}</Text>}
      </View>
      <View style={styles.track}>
        <Svg width="100%" height={STRIP_HEIGHT}>
          {slowSegments.map(({ startM, endM, congestion }) => (
            <Rect
              key={startM}
              x={`${Math.min(100 - MIN_SEGMENT_PERCENT, toPercent(startM))}%`}
              width={`${Math.max(MIN_SEGMENT_PERCENT, toPercent(endM - startM))}%`}
              height={STRIP_HEIGHT}
              fill={colors[congestion]}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.row}>
        <Text variant="secondary" numberOfLines={1} style={styles.flexible}>
          {originLabel}
        </Text>
        {slowestSegment &&
          CONGESTION_LEVELS.map((congestion) => (
            <View key={congestion} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[congestion] }]} />
              <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={maxFontScales.compact}>
                {capitalizeFirstLetter(congestion)}
              </Text>
            </View>
          ))}
        <Text variant="secondary" align="right" numberOfLines={1} style={styles.flexible}>
          {destinationLabel}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 6, height: 6, borderRadius: radii.pill },
});
