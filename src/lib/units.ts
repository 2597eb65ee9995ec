import { secondsInHour } from 'date-fns/constants';

export type UnitSystem = 'metric' | 'imperial';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
const MILLIMETERS_PER_INCH = 25.4;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Shown in place of a null reading. */
export const MISSING_VALUE = '–';

const ROAD_UNITS = {
  metric: { lengthM: 1000, distanceSymbol: 'km', speedSymbol: 'km/h' },
  imperial: { lengthM: METERS_PER_MILE, distanceSymbol: 'mi', speedSymbol: 'mph' },
} as const;

const numberFormat = new Intl.NumberFormat('en-US');

function formatNumber(value: number, maxFractionDigits = 0): string {
  const rounded = Number(value.toFixed(maxFractionDigits));
  // The comparison also matches -0, which would print with its sign.
  return numberFormat.format(rounded === 0 ? 0 : rounded);
}

export function formatTemperature(temperatureC: number | null, units: UnitSystem): string {
  if (temperatureC === null) return MISSING_VALUE;
  return `${formatNumber(units === 'metric' ? temperatureC : temperatureC * 1.8 + 32)}°`;
}

/** Formats `distanceM` as a number of kilometres or miles without the symbol: "7.9", "1,846". */
export function formatDistanceValue(distanceM: number, units: UnitSystem): string {
  const value = distanceM / ROAD_UNITS[units].lengthM;
  return formatNumber(value, value < 10 ? 1 : 0);
}

/** Formats `distanceM` as "450 m", "7.9 km", "300 ft" or "13 mi". */
export function formatDistance(distanceM: number | null, units: UnitSystem): string {
  if (distanceM === null) return MISSING_VALUE;
  const roundedMeters = Math.round(distanceM / 10) * 10;
  if (units === 'metric' && roundedMeters < 1000) return `${roundedMeters} m`;
  const roundedFeet = Math.round(distanceM / METERS_PER_FOOT / 10) * 10;
  if (units === 'imperial' && roundedFeet < 1000) return `${roundedFeet} ft`;
  return `${formatDistanceValue(distanceM, units)} ${ROAD_UNITS[units].distanceSymbol}`;
}

/** Formats `speedMps` as a number of km/h or mph without the symbol. */
export function formatSpeedValue(speedMps: number, units: UnitSystem): string {
  return formatNumber((speedMps * secondsInHour) / ROAD_UNITS[units].lengthM);
}

export function formatSpeed(speedMps: number | null, units: UnitSystem): string {
  if (speedMps === null) return MISSING_VALUE;
  return `${formatSpeedValue(speedMps, units)} ${ROAD_UNITS[units].speedSymbol}`;
}

/** Formats `amountMm` as "2.3 mm" or "0.09 in". A positive amount never reads as zero. */
export function formatPrecipitation(amountMm: number, units: UnitSystem): string {
  const value = units === 'metric' ? formatNumber(amountMm, 1) : formatNumber(amountMm / MILLIMETERS_PER_INCH, 2);
  if (value === '0' && amountMm > 0) return 'a trace';
  return `${value} ${units === 'metric' ? 'mm' : 'in'}`;
}

/** Returns the nearest of the eight compass points to `bearingDeg` (0 to 360). */
export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length]!;
}
