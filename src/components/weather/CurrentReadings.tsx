import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder, Text } from '@/components/ui';
import { colors, maxFontScales, radii, spacing } from '@/constants/theme';
import { CONDITION_STYLES } from '@/constants/weatherConditions';
import type { WeatherSnapshot } from '@/lib/api/generated';
import { useUnits } from '@/lib/stores/settings';
import { formatSpeedValue, formatTemperature, MISSING_VALUE } from '@/lib/units';
import { describeVisibility, describeWind } from '@/lib/weather/descriptions';

import { READING_TILE_HEIGHT, ReadingTile } from './ReadingTile';

export function CurrentReadings({ snapshot }: { snapshot: WeatherSnapshot }): ReactElement {
  const units = useUnits();
  const { tempC, feelsC, condition, gustMs, humidity } = snapshot;
  return (
    <>
      <View accessible style={styles.summary}>
        <Text variant="temperature" color={colors.white} style={tempC !== null && styles.temperature}>
          {formatTemperature(tempC, units)}
        </Text>
        {condition && (
          <Text variant="title" weight="medium" color={colors.white} maxFontSizeMultiplier={maxFontScales.compact}>
            {CONDITION_STYLES[condition].label}
          </Text>
        )}
        {feelsC !== null && (
          <Text color={colors.white} maxFontSizeMultiplier={maxFontScales.compact}>
            Feels like {formatTemperature(feelsC, units)}
          </Text>
        )}
      </View>
      <View style={styles.tiles}>
        <ReadingTile
          icon="weather-windy"
          label="Wind"
          canWiden
          value={describeWind(snapshot, units)}
          detail={gustMs ? `gusts ${formatSpeedValue(gustMs, units)}` : undefined}
        />
        <ReadingTile icon="eye" label="Visibility" value={describeVisibility(snapshot, units)} />
        <ReadingTile icon="water-percent" label="Humidity" value={humidity === null ? MISSING_VALUE : `${humidity}%`} />
      </View>
    </>
  );
}

export function CurrentReadingsPlaceholder(): ReactElement {
  return (
    <>
      <View accessible role="progressbar" aria-label="Loading weather" style={[styles.summary, styles.placeholders]}>
        <LoadingPlaceholder width={148} height={84} radius={radii.sheet} />
        <LoadingPlaceholder width={112} height={18} />
        <LoadingPlaceholder width={88} height={12} />
      </View>
      <View style={styles.tiles}>
        {[0, 1, 2].map((index) => (
          <LoadingPlaceholder key={index} height={READING_TILE_HEIGHT} radius={radii.card} style={styles.tile} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', paddingBottom: spacing.xl },
  // Offsets the degree sign, so that the digits look centred.
  temperature: { paddingLeft: spacing.xl },
  placeholders: { gap: spacing.md, paddingTop: spacing.lg },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
