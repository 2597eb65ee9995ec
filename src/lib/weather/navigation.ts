/** Routes carry a location's role, so that the navigation history holds no coordinates. */

import { router } from 'expo-router';

import type { Alert } from '@/lib/api/generated';
import type { LocationRole } from '@/lib/queries/persistence';

export function openAlert(alert: Alert, role: LocationRole): void {
  router.navigate({ pathname: '/alert/[id]', params: { id: alert.seriesId, role } });
}

export function openDrivingForecast(role: LocationRole): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/forecast', params: { role } });
}

export function openWeatherStation(role: LocationRole): void {
  router.navigate({ pathname: '/station/[role]', params: { role } });
}
