import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, toneColors, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface MetricTileProps {
  icon: IconName;
  value: string | number;
  label: string;
  tone?: Tone;
}

/** Shares the width of its row equally with its siblings. */
export function MetricTile({ icon, value, label, tone = 'accent' }: MetricTileProps): ReactElement {
  const color = toneColors[tone];
  return (
    <Card accessible aria-label={`${label}: ${value}`} isPadded={false} style={[styles.tile, { borderColor: color }]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="title" align="center" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </Text>
      <Text variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderTopWidth: 2,
  },
  value: { fontSize: 18, lineHeight: 24 },
});
