/** The report rules that the app checks before it asks the server, which applies them again. */
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isAfter } from 'date-fns/isAfter';

import type { IncidentStatus, IncidentSummary } from '@/lib/api/generated';
import { measureDistanceM, type Coordinate } from '@/lib/geo';
import type { DevicePosition } from '@/lib/services';

export const MAX_MOVED_MARKER_DISTANCE_M = 5000;
const MAX_UNMOVED_MARKER_DISTANCE_M = 1000;
const MAX_PRECISE_ACCURACY_M = 200;
const EDIT_WINDOW_S = 600;

export interface ReportMarker extends Coordinate {
  /** True once the user has chosen the position on purpose. */
  isMoved: boolean;
  /** True when the device position at which the marker started is too inexact to post. */
  isApproximate: boolean;
}

export function isPositionApproximate({ accuracyM }: Pick<DevicePosition, 'accuracyM'>): boolean {
  return accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M;
}

/** `needs_confirmation` means that the device has moved away from a marker that the user never touched. */
type MarkerStatus = 'valid' | 'approximate' | 'needs_confirmation' | 'too_far';

export function checkMarker(marker: ReportMarker, device: Coordinate): MarkerStatus {
  const distanceM = measureDistanceM(marker, device);
  if (distanceM > MAX_MOVED_MARKER_DISTANCE_M) {
    return 'too_far';
  }
  if (marker.isMoved) {
    return 'valid';
  }
  if (marker.isApproximate) {
    return 'approximate';
  }
  return distanceM <= MAX_UNMOVED_MARKER_DISTANCE_M ? 'valid' : 'needs_confirmation';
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
