/** Puts the server's ratings and readings into words. The thresholds exist only on the server. */

import { HAZARD_STYLES } from '@/constants/hazards';
import type {
  DrivingForecast,
  Hazard,
  HourlyForecast,
  PrecipitationType,
  Rating,
  RatingFactor,
  WeatherSnapshot,
} from '@/lib/api/generated';
import { capitalizeFirstLetter, formatHour, joinDetails } from '@/lib/formatting';
import {
  formatCompassPoint,
  formatDistance,
  formatPrecipitation,
  formatSpeed,
  formatSpeedValue,
  formatTemperature,
  type UnitSystem,
} from '@/lib/units';

export const NO_FORECAST_TEXT = 'No current forecast';

const MAX_LISTED_HAZARD_COUNT = 2;
/** A shorter improvement is a gap between two spells of bad weather. */
const MIN_EASING_HOUR_COUNT = 3;
const RATINGS_BEST_FIRST: Rating[] = ['good', 'caution', 'poor'];

const PRECIPITATION_PHRASES: Record<PrecipitationType, string> = {
  rain: 'rain',
  freezing_rain: 'freezing rain',
  ice_pellets: 'ice pellets',
  snow: 'snow',
};

function getHazardPhrase(hazard: Hazard, precipitationType: PrecipitationType): string {
  const isPrecipitation = hazard === 'precipitation' || hazard === 'heavy_precipitation';
  return isPrecipitation && precipitationType !== 'rain'
    ? PRECIPITATION_PHRASES[precipitationType]
    : HAZARD_STYLES[hazard].phrase;
}

/** Names the most serious of `hazards`: "Snow and icy risk". */
export function describeHazards(hazards: Hazard[], precipitationType: PrecipitationType | null = null): string {
  const type = precipitationType ?? (hazards.includes('snow') ? 'snow' : 'rain');
  const phrases = new Set(hazards.map((hazard) => getHazardPhrase(hazard, type)));
  return capitalizeFirstLetter([...phrases].slice(0, MAX_LISTED_HAZARD_COUNT).join(' and '));
}

export function describeForecast({ rating, hazards, precipitationType }: DrivingForecast): string {
  if (rating === null) return NO_FORECAST_TEXT;
  return rating === 'good' ? 'No weather hazards' : describeHazards(hazards, precipitationType);
}

/** Says when the rating of the first of `hours` changes; null when it does not. */
export function describeTrend([firstHour, ...laterHours]: HourlyForecast[]): string | null {
  if (!firstHour?.rating) return null;
  const firstRank = RATINGS_BEST_FIRST.indexOf(firstHour.rating);
  const rankChanges = laterHours.map(({ rating }) => (rating ? RATINGS_BEST_FIRST.indexOf(rating) - firstRank : 0));

  for (const [index, { startsAt }] of laterHours.entries()) {
    if (rankChanges[index] > 0) return `Worsening from ${formatHour(startsAt)}`;
    const isEasing = rankChanges.slice(index, index + MIN_EASING_HOUR_COUNT).every((change) => change < 0);
    if (isEasing) return `Easing from ${formatHour(startsAt)}`;
  }
  return null;
}

function describePrecipitation(amountMm: number | null, type: PrecipitationType | null, units: UnitSystem): string {
  const name = type ? capitalizeFirstLetter(PRECIPITATION_PHRASES[type]) : 'Precipitation';
  // Precipitation that only a station observes has no amount.
  if (!amountMm) return `${name} falling now`;
  const isFrozen = type === 'snow' || type === 'ice_pellets';
  return `${name}, ${formatPrecipitation(amountMm, units)}${isFrozen ? ' as water' : ''}`;
}

export function describeFactor(factor: RatingFactor, forecast: DrivingForecast, units: UnitSystem): string {
  const { kind, rating, value } = factor;
  if (rating === null) return 'No current data';
  switch (kind) {
    case 'precipitation':
      return rating === 'good' ? 'None expected' : describePrecipitation(value, forecast.precipitationType, units);
    case 'temperature':
      return joinDetails(
        value !== null && `Low of ${formatTemperature(value, units)}`,
        forecast.hazards.includes('icy_risk') && 'Icy risk',
      );
    case 'visibility':
      return rating === 'good' ? `${formatDistance(value, units)} or more` : `Down to ${formatDistance(value, units)}`;
    case 'wind': {
      const gusts = forecast.maxGustMs ? `, gusts ${formatSpeedValue(forecast.maxGustMs, units)}` : '';
      return `Up to ${formatSpeed(value, units)}${gusts}`;
    }
  }
}

export function describeWind({ windMs, windDeg }: WeatherSnapshot, units: UnitSystem): string {
  if (windMs === 0) return 'Calm';
  const speed = formatSpeed(windMs, units);
  return windMs === null || windDeg === null ? speed : `${formatCompassPoint(windDeg)} ${speed}`;
}

export function describeVisibility({ visibilityM, isVisibilityAtLimit }: WeatherSnapshot, units: UnitSystem): string {
  const distance = formatDistance(visibilityM, units);
  return isVisibilityAtLimit ? distance.replace(' ', '+ ') : distance;
}
