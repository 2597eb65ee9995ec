import { useMemo } from 'react';

import { getWeather, listAlerts, type AlertList, type WeatherSnapshot } from '@/lib/api/generated';
import { measureDistanceM, roundCoordinate, type Coordinate } from '@/lib/geo';
import { useNow } from '@/lib/hooks/useNow';
import { expireForecast, removeEndedAlerts, removeGoodRatings } from '@/lib/weather/expiry';

import type { LocationRole } from './persistence';
import { useRemoteData, type RemoteData, type Resource } from './remoteData';

const WEATHER_STEP_DEG = 0.05;
const ALERTS_STEP_DEG = 0.01;
const MAX_FALLBACK_DISTANCE_M = 25_000;

function isNearby(storedPoint: Coordinate, point: Coordinate): boolean {
  return measureDistanceM(storedPoint, point) <= MAX_FALLBACK_DISTANCE_M;
}

const WEATHER: Resource<Coordinate, WeatherSnapshot> = {
  name: 'weather',
  refreshIntervalMs: 10 * 60_000,
  fetchData: async (point, signal) => (await getWeather({ query: point, signal, throwOnError: true })).data,
  isSimilar: isNearby,
};

const ALERTS: Resource<Coordinate, AlertList> = {
  name: 'alerts',
  refreshIntervalMs: 60_000,
  fetchData: async (point, signal) => (await listAlerts({ query: point, signal, throwOnError: true })).data,
  isSimilar: isNearby,
};

/** Returns the weather at `point`, without the ratings that its age or location no longer supports. */
export function useWeather(point: Coordinate | null, role: LocationRole): RemoteData<WeatherSnapshot> {
  const weather = useRemoteData(WEATHER, point && roundCoordinate(point, WEATHER_STEP_DEG), `weather.${role}`);
  const { data, ageMs, isFallback } = weather;
  const snapshot = useMemo(
    () => data && expireForecast(isFallback ? removeGoodRatings(data) : data, ageMs),
    [data, ageMs, isFallback],
  );
  return { ...weather, data: snapshot };
}

/** Returns the alerts at `point` that have not ended, most severe first. */
export function useAlerts(point: Coordinate | null, role: LocationRole): RemoteData<AlertList> {
  const alerts = useRemoteData(ALERTS, point && roundCoordinate(point, ALERTS_STEP_DEG), `alerts.${role}`);
  const now = useNow();
  const alertList = useMemo(() => alerts.data && removeEndedAlerts(alerts.data, now), [alerts.data, now]);
  return { ...alerts, data: alertList };
}
