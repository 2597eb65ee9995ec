import { useEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { DEFAULT_MOVE_DURATION_MS, interpolateCamera } from '@/lib/map/camera';
import type { MapCamera, MapSize } from '@/lib/services/map';

import { toNativeCamera } from './conversions';

/** Android cancels a camera move when the padding changes, so a move waits until the padding has been applied. */
const CAMERA_DELAY_MS = 50;

/** Calls `onFrame` with a progress of up to 1 on each frame of `durationMs`. Returns a function that cancels. */
function startAnimation(durationMs: number, onFrame: (progress: number) => void): () => void {
  const startMs = Date.now();
  let frameId = requestAnimationFrame(function runFrame() {
    const progress = Math.min(1, (Date.now() - startMs) / durationMs);
    onFrame(progress);
    if (progress < 1) frameId = requestAnimationFrame(runFrame);
  });
  return () => cancelAnimationFrame(frameId);
}

/** Moves the map to each new `camera`, as soon as `canMove` is true. */
export function useNativeCamera(
  mapRef: RefObject<MapView | null>,
  camera: MapCamera,
  size: MapSize,
  canMove: boolean,
): void {
  const appliedCameraRef = useRef<MapCamera>(null);
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    const startCamera = appliedCameraRef.current;
    if (!canMove || startCamera === camera) return;
    const isAnimated = startCamera !== null && !isReducedMotion && camera.durationMs !== 0;

    // Google's map for iOS ignores the duration of a move, so a move that names one is driven frame by frame.
    if (isAnimated && camera.durationMs && Platform.OS === 'ios') {
      return startAnimation(camera.durationMs, (progress) => {
        appliedCameraRef.current = progress < 1 ? interpolateCamera(startCamera, camera, progress) : camera;
        mapRef.current?.setCamera(toNativeCamera(appliedCameraRef.current, size));
      });
    }

    const timer = setTimeout(() => {
      const nativeCamera = toNativeCamera(camera, size);
      const duration = camera.durationMs ?? DEFAULT_MOVE_DURATION_MS;
      appliedCameraRef.current = camera;
      if (isAnimated) mapRef.current?.animateCamera(nativeCamera, { duration });
      else mapRef.current?.setCamera(nativeCamera);
    }, CAMERA_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mapRef, camera, size, canMove, isReducedMotion]);
}
