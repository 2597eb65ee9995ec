import { randomUUID } from 'node:crypto';

import type { IncidentSummary, RoadCell } from '@/lib/api/generated';
import { offsetCoordinate } from '@/lib/geo';

import { CHICAGO } from '../../dev/fakes/positions';

export function createIncident(fields: Partial<IncidentSummary> = {}): IncidentSummary {
  return {
    id: randomUUID(),
    source: 'community',
    type: 'accident',
    ...CHICAGO,
    reporterName: 'Another driver',
    createdAt: new Date().toISOString(),
    confirmCount: 0,
    dismissCount: 0,
    ...fields,
  };
}

/** Returns the point `northM` north and `eastM` east of `CHICAGO`. */
export function getPoint(northM: number, eastM = 0) {
  return offsetCoordinate(offsetCoordinate(CHICAGO, 0, northM), 90, eastM);
}

/** Returns 500 incidents around `CHICAGO`, too far apart to overlap at the initial zoom level. */
export function createIncidentGrid() {
  return Array.from({ length: 500 }, (_, index) =>
    createIncident(getPoint((Math.floor(index / 20) - 12) * 1000, ((index % 20) - 10) * 1000)),
  );
}

/** Returns a cell around `CHICAGO`. */
export function createRoadCell(fields: Partial<RoadCell> = {}): RoadCell {
  return {
    cellId: randomUUID(),
    ...CHICAGO,
    bbox: [-87.7, 41.85, -87.6, 41.92],
    conditions: [],
    hasForecast: true,
    ...fields,
  };
}
