import { colors } from '@/constants/theme';
import type { SlowSegment } from '@/lib/api/generated';
import { measureBearingDeg, measureDistanceM, offsetCoordinate, type Coordinate } from '@/lib/geo';
import type { MapPolyline } from '@/lib/services/map';

/** Short enough for the great circle to look smooth on a Mercator map. */
const MAX_STEP_M = 25_000;

/** Returns points on the great circle from `origin` to `destination`, between `startM` and `endM` from `origin`. */
export function sampleGuideLine(
  origin: Coordinate,
  destination: Coordinate,
  startM = 0,
  endM = measureDistanceM(origin, destination),
): Coordinate[] {
  const bearingDeg = measureBearingDeg(origin, destination);
  const stepCount = Math.max(1, Math.ceil((endM - startM) / MAX_STEP_M));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    offsetCoordinate(origin, bearingDeg, startM + ((endM - startM) * index) / stepCount),
  );
}

/** Returns the neutral guide line with `slowSegments` drawn over it. */
export function createGuidePolylines(
  origin: Coordinate,
  destination: Coordinate,
  slowSegments: SlowSegment[],
): MapPolyline[] {
  const coordinates = sampleGuideLine(origin, destination);
  return [
    { id: 'guide', coordinates, color: colors.textPrimary, width: 4, isDotted: true },
    ...slowSegments.map(({ startM, endM, congestion }) => ({
      id: `${congestion}-${startM}-${endM}`,
      coordinates: sampleGuideLine(origin, destination, startM, endM),
      color: colors[congestion],
      width: 7,
    })),
  ];
}
