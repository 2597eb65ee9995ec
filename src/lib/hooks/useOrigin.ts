import { useMemo } from 'react';

import { roundCoordinate, type Coordinate } from '@/lib/geo';
import { useDestinationStore } from '@/lib/stores/destination';
import { usePosition } from '@/lib/stores/position';
import { useMapCenter } from '@/lib/stores/viewport';

/** About 100 m, so that GPS jitter causes few requests and the exact position stays on the device. */
const ORIGIN_STEP_DEG = 0.001;

interface Origin {
  point: Coordinate;
  /** True when the device has no position, and `point` is a map centre. */
  isMapCenter: boolean;
}

export function useOrigin(): Origin {
  const position = usePosition();
  const fallbackOrigin = useDestinationStore((state) => state.fallbackOrigin);
  const mapCenter = useMapCenter();
  const { lat, lng } = roundCoordinate(position ?? fallbackOrigin ?? mapCenter, ORIGIN_STEP_DEG);
  const point = useMemo(() => ({ lat, lng }), [lat, lng]);
  return { point, isMapCenter: position === null };
}
