import type { Alert, HourlyForecast, Rating, WeatherSnapshot } from '@/lib/api/generated';

export const MINUTE_MS = 60_000;

/** Returns a time on one day in the local time zone, so that formatted times are the same everywhere. */
export function createLocalTime(hour: number, minute = 0) {
  return new Date(2027, 0, 8, hour, minute).toISOString();
}

/** Returns one hour for each of `ratings`, from 8 AM. */
export function createHours(...ratings: (Rating | null)[]): HourlyForecast[] {
  return ratings.map((rating, index) => ({
    startsAt: createLocalTime(8 + index),
    dayPeriod: 'day',
    tempC: 15,
    condition: 'clear',
    rating,
  }));
}

/** Returns a snapshot fetched at 8 AM in which everything has `rating`. */
export function createSnapshot(rating: Rating): WeatherSnapshot {
  return {
    lat: 41.9,
    lng: -87.65,
    locationName: 'Chicago',
    regionName: 'Illinois',
    attribution: 'Test data',
    fetchedAt: createLocalTime(8),
    updatedAt: createLocalTime(8),
    stationId: null,
    dayPeriod: 'day',
    tempC: 15,
    feelsC: 15,
    visibilityM: 16_093,
    isVisibilityAtLimit: false,
    windMs: 8,
    gustMs: null,
    windDeg: 315,
    humidity: 50,
    condition: 'clear',
    precip3hMm: 0,
    minTemp3hC: 15,
    hourlyForecast: createHours(rating, rating, rating, rating),
    drivingForecast: {
      rating,
      factors: [{ kind: 'wind', rating, value: 8 }],
      hazards: rating === 'good' ? [] : ['strong_wind'],
      precipitationType: null,
      maxGustMs: null,
      modelRunAt: createLocalTime(6),
    },
  };
}

export function createAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: 'message-1',
    seriesId: 'series-1',
    event: 'Wind Advisory',
    severity: 'moderate',
    start: createLocalTime(7),
    end: createLocalTime(12),
    description: '',
    instruction: null,
    areaDescription: 'Cook',
    area: null,
    ...fields,
  };
}
