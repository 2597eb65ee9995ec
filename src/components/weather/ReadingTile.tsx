import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { applyOpacity, colors, maxFontScales, radii, spacing } from '@/constants/theme';
import { MISSING_VALUE } from '@/lib/units';

export const READING_TILE_HEIGHT = 88;

interface ReadingTileProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
  /** Lets the tile take width from its siblings when `value` needs it. */
  canWiden?: boolean;
}

export function ReadingTile({ icon, label, value, detail, canWiden = false }: ReadingTileProps): ReactElement {
  const spokenValue = value === MISSING_VALUE ? 'not available' : value;
  return (
    <View
      accessible
      aria-label={`${label}: ${spokenValue}${detail ? `, ${detail}` : ''}`}
      style={[styles.tile, canWiden ? styles.contentWidth : styles.sharedWidth]}
    >
      <Icon name={icon} color={colors.accent} />
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <View>
        <Text variant="header" align="center" maxFontSizeMultiplier={maxFontScales.compact}>
          {value}
        </Text>
        {!!detail && (
          <Text variant="caption" align="center" color={colors.textSecondary}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: READING_TILE_HEIGHT,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.surface, 0.86),
  },
  sharedWidth: { flex: 1 },
  contentWidth: { minWidth: '32%', maxWidth: '40%', paddingHorizontal: spacing.sm },
});
