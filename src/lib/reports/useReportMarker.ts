import { useEffect, useState } from 'react';

import type { Coordinate } from '@/lib/geo';
import { isPositionFresh, useLocateDevice } from '@/lib/hooks/useLocateDevice';
import { useServices, type DevicePosition } from '@/lib/services';
import { usePositionStore } from '@/lib/stores/position';

import { isPositionApproximate, type ReportMarker } from './rules';

interface ReportMarkerState {
  /** The device position at which the marker started; null until there is one. */
  initialPosition: Coordinate | null;
  marker: ReportMarker | null;
  isLocating: boolean;
  moveMarker: (coordinate: Coordinate) => void;
  /** Puts the marker back on the device's current position. */
  resetMarker: () => void;
}

/** The marker of a new report. It starts at the first fresh position and does not follow the device after that. */
export function useReportMarker(): ReportMarkerState {
  const { location } = useServices();
  const locateDevice = useLocateDevice();
  const [initialPosition, setInitialPosition] = useState<DevicePosition | null>(null);
  const [movedPosition, setMovedPosition] = useState<Coordinate | null>(null);
  const [isLocating, setIsLocating] = useState(true);

  useEffect(() => {
    if (!isLocating) return;
    void locateDevice().then((position) => {
      setInitialPosition((currentPosition) => currentPosition ?? position);
      setIsLocating(false);
    });
  }, [isLocating, locateDevice]);

  // A signal or a permission that returns later needs no tap on Try again.
  useEffect(() => {
    if (initialPosition) return;
    return usePositionStore.subscribe(({ position }) => {
      if (position && isPositionFresh(position, Date.now())) setInitialPosition(position);
    });
  }, [initialPosition]);

  // The position that the map tracks saves battery, so a measurement at high accuracy can improve on it.
  const isApproximate = initialPosition !== null && isPositionApproximate(initialPosition);
  useEffect(() => {
    if (!isApproximate) return;
    void location.getPosition().then((position) => position && setInitialPosition(position));
  }, [isApproximate, location]);

  const position = movedPosition ?? initialPosition;
  return {
    initialPosition,
    marker: position && { lat: position.lat, lng: position.lng, isMoved: movedPosition !== null, isApproximate },
    isLocating,
    moveMarker: setMovedPosition,
    resetMarker: () => {
      setInitialPosition(null);
      setMovedPosition(null);
      setIsLocating(true);
    },
  };
}
