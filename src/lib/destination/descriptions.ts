import type { Departure, SlowSegment } from '@/lib/api/generated';
import { formatClockTime } from '@/lib/formatting';
import { formatDistance, formatDistanceValue, type UnitSystem } from '@/lib/units';
import { describeHazards } from '@/lib/weather/descriptions';

/** Returns the longest jammed segment, else the longest slow one. */
export function findSlowestSegment(segments: SlowSegment[]): SlowSegment | undefined {
  const longestFirst = [...segments].sort((first, second) => second.endM - second.startM - (first.endM - first.startM));
  return longestFirst.find((segment) => segment.congestion === 'jammed') ?? longestFirst[0];
}

/** Describes `segment` as "miles 0.8 to 2.8" or "km 1.3 to 4.5". */
export function describeSegmentRange({ startM, endM }: SlowSegment, units: UnitSystem): string {
  const unitName = units === 'metric' ? 'km' : 'miles';
  return `${unitName} ${formatDistanceValue(startM, units)} to ${formatDistanceValue(endM, units)}`;
}

/** Describes the weather on a trip: "Snow near Joliet around 9:40 AM". */
export function describeDeparture({ rating, worstPoint }: Departure, units: UnitSystem): string {
  if (!worstPoint) return rating === 'good' ? 'No weather hazards on the way' : 'No forecast for part of the way';
  const { hazards, locationName, distanceFromOriginM, arrivesAt } = worstPoint;
  const location = locationName ? `near ${locationName}` : `after ${formatDistance(distanceFromOriginM, units)},`;
  return `${describeHazards(hazards)} ${location} around ${formatClockTime(arrivesAt)}`;
}
