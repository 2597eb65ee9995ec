import { useMemo, useState } from 'react';

import { formatBoundingBox, roundCoordinate, type BoundingBox, type Coordinate } from '@/lib/geo';
import { intersectsUs } from '@/lib/map/coverage';
import { useRoadConditions } from '@/lib/queries/roadConditions';
import { useViewportIncidents, type ViewportIncidents } from '@/lib/queries/viewportIncidents';
import { useAlerts, useWeather } from '@/lib/queries/weather';

import { DRIVE_GRID_STEP_DEG, getDriveViewports, selectDriveViewport } from './driveViewport';
import type { NearbyWeather } from './weatherWarnings';

/** Splits the widest viewport into about 30 cells. */
const ROAD_CELL_ZOOM = 11;

function useDriveIncidents(viewports: BoundingBox[]): ViewportIncidents {
  const [cappedParameters, setCappedParameters] = useState<string[]>([]);
  const bbox = selectDriveViewport(viewports, cappedParameters);
  const incidents = useViewportIncidents(bbox);
  if (bbox && incidents.omittedCount > 0 && !cappedParameters.includes(formatBoundingBox(bbox))) {
    setCappedParameters(viewports.slice(0, viewports.indexOf(bbox) + 1).map(formatBoundingBox));
  }
  return incidents;
}

/** Loads the incidents and weather around `position`, which the server sees only rounded. */
export function useDriveData(position: Coordinate | null): { incidents: ViewportIncidents; weather: NearbyWeather } {
  const { lat, lng } = position ? roundCoordinate(position, DRIVE_GRID_STEP_DEG) : { lat: null, lng: null };
  const viewports = useMemo(() => (lat === null ? [] : getDriveViewports({ lat, lng })), [lat, lng]);
  const cellViewport = useMemo(() => {
    const bbox = viewports.at(0);
    return bbox && intersectsUs(bbox) ? { bbox, zoom: ROAD_CELL_ZOOM } : null;
  }, [viewports]);

  return {
    incidents: useDriveIncidents(viewports),
    weather: {
      alerts: useAlerts(position, 'origin').data?.alerts ?? [],
      cells: useRoadConditions(cellViewport).cells,
      forecast: useWeather(position, 'origin').data?.drivingForecast,
    },
  };
}
