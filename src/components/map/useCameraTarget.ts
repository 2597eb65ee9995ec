import { useEffect, useRef, useState } from 'react';

import { CITY_ZOOM, type CameraTarget } from '@/lib/map/camera';
import { usePositionStore } from '@/lib/stores/position';
import { moveCamera, useViewportStore, WORLD_CAMERA } from '@/lib/stores/viewport';

function getLastViewedCamera(): CameraTarget {
  const { center, zoom } = useViewportStore.getState().viewport ?? WORLD_CAMERA;
  return { center, zoom };
}

/** Opens on the last viewed area, and moves to the first position unless the map has been moved before it arrives. */
export function useCameraTarget(): { target: CameraTarget; onGestureStart: () => void } {
  const [initialTarget] = useState(getLastViewedCamera);
  const requestedTarget = useViewportStore((state) => state.cameraTarget);
  const hasPosition = usePositionStore((state) => state.position !== null);
  const hasGesturedRef = useRef(false);

  useEffect(() => {
    const { position } = usePositionStore.getState();
    if (!position || hasGesturedRef.current || requestedTarget) return;
    moveCamera({ center: { lat: position.lat, lng: position.lng }, zoom: CITY_ZOOM, durationMs: 0 });
  }, [hasPosition, requestedTarget]);

  return { target: requestedTarget ?? initialTarget, onGestureStart: () => (hasGesturedRef.current = true) };
}
