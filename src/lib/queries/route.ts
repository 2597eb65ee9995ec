import { useEffect, useMemo } from 'react';

import { getRoute, type RouteSummary } from '@/lib/api/generated';
import { expireRoute } from '@/lib/destination/expiry';
import { measureDistanceM, roundCoordinate, type Coordinate } from '@/lib/geo';
import { useNow } from '@/lib/hooks/useNow';
import { setRouteOrigin, useDestinationStore } from '@/lib/stores/destination';

import { useRemoteData, type RemoteData, type Resource } from './remoteData';

/** About 100 m, so that the exact position stays on the device. */
const ORIGIN_STEP_DEG = 0.001;
/** Each new origin aborts the request for the previous one, so it must not change every few seconds of a drive. */
const MAX_ORIGIN_DRIFT_M = 1000;
const MAX_FALLBACK_DISTANCE_M = 5000;

interface RouteEndpoints {
  origin: Coordinate;
  destination: Coordinate;
}

/** Distances are measured from `origin`, which trails the device's position while it moves. */
export interface Route extends RouteSummary, RouteEndpoints {}

const ROUTE: Resource<RouteEndpoints, Route> = {
  name: 'route',
  refreshIntervalMs: 30_000,
  async fetchData({ origin, destination }, signal) {
    const query = {
      originLat: origin.lat,
      originLng: origin.lng,
      destinationLat: destination.lat,
      destinationLng: destination.lng,
    };
    const { data } = await getRoute({ query, signal, throwOnError: true });
    return { ...data, origin, destination };
  },
  isSimilar: (stored, { origin, destination }) =>
    measureDistanceM(stored.destination, destination) === 0 &&
    measureDistanceM(stored.origin, origin) <= MAX_FALLBACK_DISTANCE_M,
};

/** Returns the origin that all callers share, which follows `origin` in steps of `MAX_ORIGIN_DRIFT_M`. */
function useRouteOrigin(origin: Coordinate, isEnabled: boolean): Coordinate {
  const sharedOrigin = useDestinationStore((state) => state.routeOrigin);
  const isNearby = sharedOrigin !== null && measureDistanceM(sharedOrigin, origin) <= MAX_ORIGIN_DRIFT_M;
  const routeOrigin = isNearby ? sharedOrigin : roundCoordinate(origin, ORIGIN_STEP_DEG);
  useEffect(() => {
    if (isEnabled && !isNearby) setRouteOrigin(routeOrigin);
  }, [isEnabled, isNearby, routeOrigin]);
  return routeOrigin;
}

export function useRouteSummary(origin: Coordinate, destination: Coordinate | null): RemoteData<Route> {
  const routeOrigin = useRouteOrigin(origin, destination !== null);
  const endpoints = destination && {
    origin: routeOrigin,
    destination: { lat: destination.lat, lng: destination.lng },
  };
  const route = useRemoteData(ROUTE, endpoints, 'route');
  const now = useNow();
  const data = useMemo(() => route.data && expireRoute(route.data, route.ageMs, now), [route.data, route.ageMs, now]);
  return { ...route, data };
}
