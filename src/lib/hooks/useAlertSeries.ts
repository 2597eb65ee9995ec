import { useState } from 'react';

import type { Alert, AlertList } from '@/lib/api/generated';
import type { RemoteData } from '@/lib/queries/remoteData';
import { useAlerts } from '@/lib/queries/weather';

import { useRoleLocation } from './useRoleLocation';

interface AlertSeries {
  /** The latest version that was seen. It stays after the alert ends, so that it can be read to the end. */
  alert: Alert | undefined;
  isActive: boolean;
  source: RemoteData<AlertList>;
}

/** Follows the updates of the alert `seriesId` in the list for `role`. */
export function useAlertSeries(seriesId: string, role: string | undefined): AlertSeries {
  // Fixed at mount: driving out of the area must not make the alert look ended.
  const [location] = useState(useRoleLocation(role));
  const source = useAlerts(location.point, location.role);
  const activeAlert = source.data?.alerts.find((alert) => alert.seriesId === seriesId);

  const [lastAlert, setLastAlert] = useState(activeAlert);
  if (activeAlert && activeAlert !== lastAlert) setLastAlert(activeAlert);

  return { alert: activeAlert ?? lastAlert, isActive: activeAlert !== undefined, source };
}
