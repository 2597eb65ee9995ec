import { useState } from 'react';

import { SEVERITY_STYLES } from '@/constants/alertSeverities';
import type { Alert } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';
import type { Coordinate } from '@/lib/geo';
import { useNow } from '@/lib/hooks/useNow';
import { useOrigin } from '@/lib/hooks/useOrigin';
import { ROLE_LABELS } from '@/lib/hooks/useRoleLocation';
import type { LocationRole } from '@/lib/queries/persistence';
import { useAlerts } from '@/lib/queries/weather';
import { useDestinationStore } from '@/lib/stores/destination';
import { useViewportStore } from '@/lib/stores/viewport';
import { describeAlertPeriod, getAlertIcon } from '@/lib/weather/alerts';
import { openAlert } from '@/lib/weather/navigation';

import type { Notice } from './notice';

const DURATION_MS = 10_000;

interface WatchedLocation {
  /** Changes when the user chooses another location, but not when the device moves. */
  id: string;
  name: string;
  point: Coordinate;
}

function createFixedLocation(name: string, point: Coordinate): WatchedLocation {
  return { id: `${point.lat},${point.lng}`, name, point };
}

function useWatchedOrigin(): WatchedLocation | null {
  const { point, isMapCenter } = useOrigin();
  const hasViewport = useViewportStore((state) => state.viewport !== null);
  if (!isMapCenter) return { id: 'device', name: ROLE_LABELS.origin, point };
  return hasViewport ? createFixedLocation(ROLE_LABELS.mapCenter, point) : null;
}

/** Returns a notice for each alert at `location` whose series was not in the first answer for that location. */
function useLocationNotices(location: WatchedLocation | null, role: LocationRole): Notice[] {
  const { data, isFallback } = useAlerts(location?.point ?? null, role);
  const now = useNow();
  const [baseline, setBaseline] = useState<{ locationId: string; seriesIds: string[] }>();

  if (!location || !data || isFallback) return [];
  if (baseline?.locationId !== location.id) {
    setBaseline({ locationId: location.id, seriesIds: data.alerts.map(({ seriesId }) => seriesId) });
    return [];
  }

  const createNotice = (alert: Alert): Notice => ({
    key: `alert:${alert.seriesId}`,
    message: alert.event,
    detail: joinDetails(location.name, describeAlertPeriod(alert, now)),
    tone: SEVERITY_STYLES[alert.severity].tone,
    icon: getAlertIcon(alert),
    durationMs: DURATION_MS,
    action: { label: 'View', onPress: () => openAlert(alert, role) },
  });
  return data.alerts.filter(({ seriesId }) => !baseline.seriesIds.includes(seriesId)).map(createNotice);
}

/** Polls the alerts at the origin and the destination, and returns a notice for each new one that still applies. */
export function useAlertNotices(): Notice[] {
  const destination = useDestinationStore((state) => state.destination);
  const watchedDestination = destination && createFixedLocation(destination.name, destination);
  const originNotices = useLocationNotices(useWatchedOrigin(), 'origin');
  const destinationNotices = useLocationNotices(watchedDestination, 'destination');
  return [...originNotices, ...destinationNotices];
}
