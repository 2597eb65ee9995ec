/** The report rules that the app checks before it asks the server, which applies them again. */
import { differenceInSeconds, isAfter } from 'date-fns';

import type { IncidentStatus, IncidentSummary } from '@/lib/api/generated';
import { measureDistanceM, type Coordinate } from '@/lib/geo';

export const MAX_MOVED_MARKER_DISTANCE_M = 5000;
const MAX_UNMOVED_MARKER_DISTANCE_M = 1000;
const EDIT_WINDOW_S = 600;

export interface ReportMarker extends Coordinate {
  /** True once the user has chosen the position on purpose. */
  isMoved: boolean;
}

/** `needs_confirmation` means that the device has moved away from a marker that the user never touched. */
export function checkMarker(marker: ReportMarker, device: Coordinate): 'valid' | 'needs_confirmation' | 'too_far' {
  const distanceM = measureDistanceM(marker, device);
  if (distanceM > MAX_MOVED_MARKER_DISTANCE_M) {
    return 'too_far';
  }
  return marker.isMoved || distanceM <= MAX_UNMOVED_MARKER_DISTANCE_M ? 'valid' : 'needs_confirmation';
}

export function isEditWindowOpen({ createdAt }: Pick<IncidentSummary, 'createdAt'>, now: Date): boolean {
  return differenceInSeconds(now, createdAt) <= EDIT_WINDOW_S;
}

/** Returns the status at `now`, since a cached incident can expire after it was fetched. */
export function getCurrentStatus(
  { status = 'active', expiresAt }: Pick<IncidentSummary, 'expiresAt'> & { status?: IncidentStatus },
  now: Date,
): IncidentStatus {
  return status === 'active' && expiresAt && !isAfter(expiresAt, now) ? 'expired' : status;
}
