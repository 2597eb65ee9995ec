import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { MAP_LAYER_STYLES, type MapLayer } from '@/constants/mapLayers';
import { colors, maxFontScales, radii, sizes, spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/formatting';
import { playToggleHaptic } from '@/lib/haptics';
import { setLayer, useLayer } from '@/lib/stores/layers';

import { FLOATING_STYLE } from '../controls/floatingStyle';

interface LayerChipProps {
  layer: MapLayer;
  /** Shown when it is positive. */
  count: number;
}

export function LayerChip({ layer, count }: LayerChipProps): ReactElement {
  const { label, icon } = MAP_LAYER_STYLES[layer];
  const { isAvailable, isOn } = useLayer(layer);
  const color = isOn ? colors.onAccent : colors.textPrimary;
  const text = joinDetails(label, !isAvailable && 'US only');

  return (
    <Pressable
      role="checkbox"
      aria-label={count > 0 ? `${text}, ${count}` : text}
      aria-checked={isOn}
      disabled={!isAvailable}
      onPress={() => {
        playToggleHaptic();
        setLayer(layer, !isOn);
      }}
      style={styles.target}
    >
      <View style={[styles.chip, isOn && styles.activeChip]}>
        <Icon name={icon} size={17} color={color} />
        <Text variant="secondary" weight="semiBold" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
          {text}
        </Text>
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="caption" weight="bold" color={colors.accent} maxFontSizeMultiplier={maxFontScales.compact}>
              {count.toLocaleString('en-US')}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    ...FLOATING_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 36,
    paddingHorizontal: spacing.md,
    // The scroll view would clip the shadow.
    boxShadow: undefined,
  },
  activeChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  count: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radii.pill, backgroundColor: colors.onAccent },
});
