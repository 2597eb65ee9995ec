import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAP_COLORS } from '@/constants/mapStyle';
import { getVisibleBoundingBox, NO_PADDING, resolveCameraTarget, type CameraTarget } from '@/lib/map/camera';
import { useServices } from '@/lib/services';
import type { MapCamera, MapPadding, MapProps, MapSize } from '@/lib/services/map';
import { usePositionStore } from '@/lib/stores/position';
import type { Viewport } from '@/lib/stores/viewport';

/** Merges a layout, a padding change and the camera move that follow one another into one viewport. */
const SETTLE_DELAY_MS = 120;
const MIN_UNPADDED_HEIGHT = 120;

export interface MapCanvasProps extends Omit<MapProps, 'camera' | 'size' | 'padding' | 'onCameraSettle'> {
  /** The map moves whenever it receives a different object. */
  target: CameraTarget;
  padding?: MapPadding;
  style?: StyleProp<ViewStyle>;
  /** Must be a stable function. It receives a new `target` as the move starts, so that data loads meanwhile. */
  onViewportSettle?: (viewport: Viewport) => void;
}

/** A map that keeps `target` in view as its size and padding change, until the user moves it. */
export function MapCanvas({
  target,
  padding: { top, bottom } = NO_PADDING,
  showsPosition = true,
  style,
  onGestureStart,
  onViewportSettle,
  ...mapProps
}: MapCanvasProps): ReactElement {
  const { MapView } = useServices();
  const isLocationGranted = usePositionStore((state) => state.permission === 'granted');
  const [{ width, height }, setSize] = useState<MapSize>(useWindowDimensions());
  const size = useMemo(() => ({ width, height }), [width, height]);
  const padding = useMemo(
    () => ({ top, bottom: Math.max(0, Math.min(bottom, height - top - MIN_UNPADDED_HEIGHT)) }),
    [top, bottom, height],
  );
  const targetCamera = useMemo(() => resolveCameraTarget(target, size, padding), [target, size, padding]);

  // After a gesture the camera object stays the same, so that a padding change does not move the map back.
  const [overridden, setOverridden] = useState<{ target: CameraTarget; camera: MapCamera } | null>(null);
  const camera = overridden?.target === target ? overridden.camera : targetCamera;

  const [settled, setSettled] = useState<{ requestedCamera: MapCamera; camera: MapCamera } | null>(null);
  const { center, zoom } = settled?.requestedCamera === camera ? settled.camera : camera;

  useEffect(() => {
    if (!onViewportSettle) return;
    const bbox = getVisibleBoundingBox({ center, zoom }, size, padding);
    const timer = setTimeout(() => onViewportSettle({ center, zoom, bbox }), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [center, zoom, size, padding, onViewportSettle]);

  return (
    <View
      style={[styles.container, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen is laid out at size 0.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <MapView
        {...mapProps}
        camera={camera}
        size={size}
        padding={padding}
        showsPosition={showsPosition && isLocationGranted}
        onGestureStart={() => {
          setOverridden({ target, camera });
          onGestureStart?.();
        }}
        onCameraSettle={(settledCamera) => setSettled({ requestedCamera: camera, camera: settledCamera })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: MAP_COLORS.land },
});
