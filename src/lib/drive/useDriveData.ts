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

interface DriveData {
  incidents: ViewportIncidents;
  weather: NearbyWeather;
  isWeatherKnown: boolean;
}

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
export function useDriveData(position: Coordinate | null): DriveData {
  const { lat, lng } = position ? roundCoordinate(position, DRIVE_GRID_STEP_DEG) : { lat: null, lng: null };
  const viewports = useMemo(() => (lat === null ? [] : getDriveViewports({ lat, lng })), [lat, lng]);
  const cellViewport = useMemo(() => {
    const bbox = viewports.at(0);
    return bbox && intersectsUs(bbox) ? { bbox, zoom: ROAD_CELL_ZOOM } : null;
  }, [viewports]);

  const alerts = useAlerts(position, 'origin');
  const roadConditions = useRoadConditions(cellViewport);
  const weather = useWeather(position, 'origin');
  const forecast = weather.data?.drivingForecast;
  // Each source reloads whenever the rounded position changes, so loading does not count as a failure.
  const hasFailure = [alerts, roadConditions, weather].some(
    ({ status }) => status === 'failed' || status === 'unavailable',
  );
  const lacksRating = weather.status === 'current' ? forecast?.rating === null : forecast === undefined;

  return {
    incidents: useDriveIncidents(viewports),
    weather: { alerts: alerts.data?.alerts ?? [], cells: roadConditions.cells, forecast },
    isWeatherKnown: !hasFailure && !lacksRating,
  };
}
