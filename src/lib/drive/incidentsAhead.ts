import type { IncidentSummary } from '@/lib/api/generated';
import { measureBearingDeg, measureDistanceM, toRadians, type Coordinate } from '@/lib/geo';

import type { Motion } from './motion';

export const LOOK_AHEAD_DISTANCE_M = 2000;

const ANNOUNCEMENT_LEAD_TIME_S = 30;
const MIN_ANNOUNCEMENT_DISTANCE_M = 150;
/** An incident nearer than this is beside the vehicle, like a report that the driver has just made. */
const MIN_AHEAD_DISTANCE_M = 15;
/** The corridor's half width at the vehicle. It widens with distance to allow for bends and heading noise. */
const CORRIDOR_HALF_WIDTH_M = 35;
const CORRIDOR_SPREAD_DEG = 7;
/** An announced incident gets a wider corridor, so that heading noise does not take it off the card. */
const ANNOUNCED_CORRIDOR_FACTOR = 2;
const MAX_PASSED_DISTANCE_M = 150;

export interface IncidentAhead {
  incident: IncidentSummary;
  distanceM: number;
}

/** Splits the way to `target` into its parts along and across the heading. Returns null without a heading. */
function measureOffset(motion: Motion, target: Coordinate): { alongM: number; acrossM: number } | null {
  if (motion.headingDeg === null) return null;
  const distanceM = measureDistanceM(motion, target);
  const angle = toRadians(measureBearingDeg(motion, target) - motion.headingDeg);
  return { alongM: distanceM * Math.cos(angle), acrossM: Math.abs(distanceM * Math.sin(angle)) };
}

function isAhead(motion: Motion, target: Coordinate, corridorFactor: number): boolean {
  const offset = measureOffset(motion, target);
  if (!offset || offset.alongM < MIN_AHEAD_DISTANCE_M || offset.alongM > LOOK_AHEAD_DISTANCE_M) return false;
  const halfWidthM = CORRIDOR_HALF_WIDTH_M + offset.alongM * Math.tan(toRadians(CORRIDOR_SPREAD_DEG));
  return offset.acrossM <= halfWidthM * corridorFactor;
}

/** Returns the incidents in the corridor in front of the vehicle, nearest first. */
export function findIncidentsAhead(
  motion: Motion,
  incidents: IncidentSummary[],
  announcedIds: string[],
): IncidentAhead[] {
  return incidents
    .filter((incident) => isAhead(motion, incident, announcedIds.includes(incident.id) ? ANNOUNCED_CORRIDOR_FACTOR : 1))
    .map((incident) => ({ incident, distanceM: measureDistanceM(motion, incident) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function isAnnouncementDue({ speedMps }: Motion, distanceM: number): boolean {
  return distanceM <= Math.max(MIN_ANNOUNCEMENT_DISTANCE_M, speedMps * ANNOUNCEMENT_LEAD_TIME_S);
}

/** Whether the vehicle has just driven past `target`, close enough for the driver to have seen it. */
export function hasJustPassed(motion: Motion, target: Coordinate): boolean {
  const offset = measureOffset(motion, target);
  if (!offset || offset.alongM > 0 || offset.alongM < -MAX_PASSED_DISTANCE_M) return false;
  return offset.acrossM <= CORRIDOR_HALF_WIDTH_M * ANNOUNCED_CORRIDOR_FACTOR;
}
