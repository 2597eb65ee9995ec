import { measureBearingDeg, measureDistanceM, type Coordinate } from '@/lib/geo';
import type { DevicePosition } from '@/lib/services';

const MAX_ACCURACY_RADIUS_M = 100;
/** Below this speed the reported heading is noise. */
const MIN_MOVING_SPEED_MPS = 2;
/** A stationary device's positions scatter within this distance. */
const JITTER_RADIUS_M = 30;
/** A stationary device can stop reporting, whereas a moving one is soon far from its last position. */
const MAX_AGE_MS = { moving: 10_000, stationary: 60_000 };

/** The vehicle's position and direction with the GPS noise removed. */
export interface Motion extends Coordinate {
  /** Null until the vehicle has moved. It keeps its value through a stop. */
  headingDeg: number | null;
  speedMps: number;
  /** When the vehicle reached this position. */
  movedAtMs: number;
  /** When the latest usable position was measured. */
  timestampMs: number;
}

export function updateMotion(previous: Motion | null, position: DevicePosition): Motion | null {
  const { lat, lng, headingDeg, speedMps, accuracyM, timestampMs } = position;
  if (accuracyM !== null && accuracyM > MAX_ACCURACY_RADIUS_M) return previous;

  const moved = { lat, lng, movedAtMs: timestampMs, timestampMs };
  if (headingDeg !== null && speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS) {
    return { ...moved, headingDeg, speedMps };
  }
  if (!previous) return { ...moved, headingDeg: null, speedMps: 0 };

  const distanceM = measureDistanceM(previous, position);
  if (distanceM <= Math.max(JITTER_RADIUS_M, 2 * (accuracyM ?? 0))) return { ...previous, speedMps: 0, timestampMs };

  // The vehicle is creeping, or the device reports no course: both are derived from the displacement.
  const elapsedS = Math.max(1, (timestampMs - previous.movedAtMs) / 1000);
  return { ...moved, headingDeg: measureBearingDeg(previous, position), speedMps: distanceM / elapsedS };
}

export function isMotionCurrent({ speedMps, timestampMs }: Motion, nowMs: number): boolean {
  return nowMs - timestampMs <= (speedMps > 0 ? MAX_AGE_MS.moving : MAX_AGE_MS.stationary);
}
