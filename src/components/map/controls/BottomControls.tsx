import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { openReport } from '@/lib/navigation';
import { useViewportStore } from '@/lib/stores/viewport';

import { FLOATING_STYLE } from './floatingStyle';
import { MapButton } from './MapButton';
import { useLocateMe } from './useLocateMe';
import { WeatherPill } from './WeatherPill';

/** The lowest row of buttons with its margin. */
export const ACTION_ROW_HEIGHT = sizes.button + spacing.md;
/** Further out, the weather at the map centre says nothing about what is on screen. */
const MIN_WEATHER_ZOOM = 5;

interface BottomControlsProps {
  /** The height of the sheet that the controls rest on. */
  bottom: number;
  /** Shown under the buttons. */
  children: ReactNode;
}

export function BottomControls({ bottom, children }: BottomControlsProps): ReactElement {
  const { isLocating, locateMe } = useLocateMe();
  const showsWeather = useViewportStore((state) => (state.viewport?.zoom ?? 0) >= MIN_WEATHER_ZOOM);

  return (
    <View style={[styles.container, { bottom: bottom + spacing.md }]}>
      <View style={styles.secondaryActions}>
        <Button
          label="Drive"
          icon="steering"
          variant="secondary"
          size="small"
          onPress={() => router.navigate('/drive')}
          style={styles.driveButton}
        />
        <MapButton icon="near-me" label="Locate me" isLoading={isLocating} onPress={locateMe} />
      </View>
      <View style={styles.actionRow}>
        <Button label="Report" icon="map-marker-plus" onPress={openReport} style={styles.reportButton} />
        {showsWeather && <WeatherPill />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  secondaryActions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 10,
    marginBottom: 10,
    pointerEvents: 'box-none',
  },
  // Reversed, so that with large text the weather pill wraps and Report keeps its position.
  actionRow: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 10,
    pointerEvents: 'box-none',
  },
  driveButton: { ...FLOATING_STYLE, minHeight: 48 },
  reportButton: { borderRadius: radii.pill, boxShadow: shadows.floating },
});
