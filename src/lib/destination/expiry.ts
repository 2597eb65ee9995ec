import { isAfter } from 'date-fns';

import type { RouteSummary } from '@/lib/api/generated';
import { MAX_GOOD_RATING_AGE_MS } from '@/lib/weather/expiry';

/** Returns `route` without the incidents and departures that are over at `now`, `ageMs` after it was received. */
export function expireRoute<Route extends RouteSummary>(route: Route, ageMs: number, now: Date): Route {
  const incidents = route.incidents.filter(({ expiresAt }) => !expiresAt || isAfter(expiresAt, now));
  const departures = route.departures.filter((_, index) => {
    const nextDeparture = route.departures[index + 1];
    return !nextDeparture || isAfter(nextDeparture.departsAt, now);
  });
  return {
    ...route,
    incidents,
    totalCount: route.totalCount - (route.incidents.length - incidents.length),
    departures: ageMs > MAX_GOOD_RATING_AGE_MS ? [] : departures,
  };
}
