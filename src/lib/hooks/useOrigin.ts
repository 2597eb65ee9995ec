import { useMemo } from 'react';

import type { Coordinate } from '@/lib/geo';
import { useDestinationStore } from '@/lib/stores/destination';
import { usePosition } from '@/lib/stores/position';
import { useMapCenter } from '@/lib/stores/viewport';

interface Origin {
  point: Coordinate;
  /** True when the device has no position, and `point` is a map centre. */
  isMapCenter: boolean;
}

export function useOrigin(): Origin {
  const position = usePosition();
  const fallbackOrigin = useDestinationStore((state) => state.fallbackOrigin);
  const mapCenter = useMapCenter();
  const { lat, lng } = position ?? fallbackOrigin ?? mapCenter;
  const point = useMemo(() => ({ lat, lng }), [lat, lng]);
  return { point, isMapCenter: position === null };
}
