import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';

interface MiniMapProps extends Omit<MapCanvasProps, 'style' | 'padding'> {
  height: number;
  accessibilityLabel: string;
}

/** A map the size of a card. It is locked by default, so that it does not trap the page's scrolling. */
export function MiniMap({ height, accessibilityLabel, isLocked = true, ...canvasProps }: MiniMapProps): ReactElement {
  return (
    <View role="group" aria-label={accessibilityLabel} style={[styles.frame, { height }]}>
      <MapCanvas {...canvasProps} isLocked={isLocked} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 14, overflow: 'hidden' },
});
