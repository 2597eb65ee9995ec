import { formatCount } from '@/lib/formatting';
import { METERS_PER_FOOT, METERS_PER_MILE, type UnitSystem } from '@/lib/units';

const QUARTER_MILE_PHRASES = ['a quarter mile', 'half a mile', 'three quarters of a mile'];

function roundToStep(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

/** Words `distanceM` coarsely and without symbols, for speech: "450 meters", "half a mile". */
export function formatSpokenDistance(distanceM: number, units: UnitSystem): string {
  if (units === 'metric') {
    const meters = roundToStep(distanceM, distanceM < 500 ? 50 : 100);
    return meters < 1000 ? `${meters} meters` : formatCount(meters / 1000, 'kilometer');
  }
  const feet = roundToStep(distanceM / METERS_PER_FOOT, 100);
  if (feet <= 1000) return `${feet} feet`;
  const quarterCount = Math.round((4 * distanceM) / METERS_PER_MILE);
  return QUARTER_MILE_PHRASES.at(quarterCount - 1) ?? formatCount(quarterCount / 4, 'mile');
}
