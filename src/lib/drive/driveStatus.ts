import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { formatAge } from '@/lib/formatting';
import { formatDistance, type UnitSystem } from '@/lib/units';

import { LOOK_AHEAD_DISTANCE_M } from './incidentsAhead';
import type { Drive } from './useDrive';

interface DriveStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** Explains why no incident is shown ahead. Only a current, complete answer counts as nothing reported. */
export function describeDriveStatus(
  { motion, hasSignal, incidents, warnings, isWeatherKnown }: Drive,
  units: UnitSystem,
  now: Date,
): DriveStatus {
  const { status, isComplete, isProviderDataStale, receivedAtMs } = incidents;
  const savedDetail = receivedAtMs > 0 ? `Reports updated ${formatAge(receivedAtMs, now)}` : 'No saved reports here';

  if (!motion || !hasSignal) {
    return { icon: 'crosshairs-question', tone: 'caution', title: 'Waiting for GPS', detail: 'Needs precise location' };
  }
  if (status === 'offline') {
    return { icon: 'cloud-off-outline', tone: 'caution', title: "You're offline", detail: savedDetail };
  }
  if (status === 'failed' || status === 'unavailable') {
    return { icon: 'alert-circle-outline', tone: 'poor', title: "Couldn't refresh", detail: savedDetail };
  }
  if (status !== 'current') {
    return { icon: 'radar', tone: 'neutral', title: 'Checking the road', detail: 'Loading reports' };
  }
  if (motion.headingDeg === null) {
    return { icon: 'steering', tone: 'accent', title: 'Ready to drive', detail: 'Warnings start as you move' };
  }
  if (!isComplete || isProviderDataStale) {
    return {
      icon: 'alert-outline',
      tone: 'caution',
      title: 'Watching the road',
      detail: 'Some reports may be missing',
    };
  }
  if (!isWeatherKnown) {
    return {
      icon: 'weather-cloudy-alert',
      tone: 'caution',
      title: 'Nothing reported',
      detail: 'Weather warnings may be missing',
    };
  }
  const detail = `In the next ${formatDistance(LOOK_AHEAD_DISTANCE_M, units)}`;
  // A green check beside a weather warning would read as "safe".
  if (warnings.length > 0) return { icon: 'road-variant', tone: 'neutral', title: 'Nothing reported', detail };
  return { icon: 'check-bold', tone: 'good', title: 'Nothing reported', detail };
}
