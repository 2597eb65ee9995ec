/** Removes from a cached answer whatever the passing of time has invalidated. */

import { isAfter } from 'date-fns/isAfter';
import { millisecondsInHour } from 'date-fns/constants';

import type { AlertList, DrivingForecast, Rating, WeatherSnapshot } from '@/lib/api/generated';

export const MAX_GOOD_RATING_AGE_MS = millisecondsInHour;
const FORECAST_WINDOW_MS = 3 * millisecondsInHour;

export function removeGoodRating<Rated extends { rating: Rating | null }>(rated: Rated): Rated {
  return rated.rating === 'good' ? { ...rated, rating: null } : rated;
}

export function removeGoodRatings(snapshot: WeatherSnapshot): WeatherSnapshot {
  const { drivingForecast, hourlyForecast } = snapshot;
  return {
    ...snapshot,
    hourlyForecast: hourlyForecast.map(removeGoodRating),
    drivingForecast: { ...removeGoodRating(drivingForecast), factors: drivingForecast.factors.map(removeGoodRating) },
  };
}

function clearDrivingForecast(forecast: DrivingForecast): DrivingForecast {
  const factors = forecast.factors.map(({ kind }) => ({ kind, rating: null, value: null }));
  return { ...forecast, rating: null, hazards: [], precipitationType: null, factors };
}

/** Each of `hours` ends when the next one starts, and the last one an hour after its start. */
export function removePastHours<Hour>(hours: Hour[], getStart: (hour: Hour) => string, nowMs: number): Hour[] {
  const startsMs = hours.map((hour) => Date.parse(getStart(hour)));
  return hours.filter((_, index) => (startsMs.at(index + 1) ?? startsMs[index] + millisecondsInHour) > nowMs);
}

/** Returns what still holds of `snapshot`, `ageMs` after the device received it. */
export function expireForecast(snapshot: WeatherSnapshot, ageMs: number): WeatherSnapshot {
  const { drivingForecast, hourlyForecast } = ageMs > MAX_GOOD_RATING_AGE_MS ? removeGoodRatings(snapshot) : snapshot;
  return {
    ...snapshot,
    hourlyForecast: removePastHours(hourlyForecast, (hour) => hour.startsAt, Date.parse(snapshot.fetchedAt) + ageMs),
    drivingForecast: ageMs > FORECAST_WINDOW_MS ? clearDrivingForecast(drivingForecast) : drivingForecast,
  };
}

export function removeEndedAlerts(alertList: AlertList, now: Date): AlertList {
  return { ...alertList, alerts: alertList.alerts.filter((alert) => isAfter(alert.end, now)) };
}
