import type { Departure, RouteSummary } from '@/lib/api/generated';
import { getCurrentStatus } from '@/lib/reports/rules';
import { MAX_GOOD_RATING_AGE_MS, removeGoodRating, removePastHours } from '@/lib/weather/expiry';

/** An old forecast can still warn, but it cannot recommend. */
function removeRecommendation(departure: Departure): Departure {
  return { ...removeGoodRating(departure), isBest: false };
}

/** Returns what still holds of `route` at `now`, `ageMs` after the device received it. */
export function expireRoute<Route extends RouteSummary>(route: Route, ageMs: number, now: Date): Route {
  const incidents = route.incidents.filter((incident) => getCurrentStatus(incident, now) === 'active');
  const departures = removePastHours(route.departures, (departure) => departure.departsAt, now.getTime());
  return {
    ...route,
    incidents,
    totalCount: route.totalCount - (route.incidents.length - incidents.length),
    departures: ageMs > MAX_GOOD_RATING_AGE_MS ? departures.map(removeRecommendation) : departures,
  };
}
