import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { IncidentSummary } from '@/lib/api/generated';
import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { useNow } from '@/lib/hooks/useNow';
import type { ViewportIncidents } from '@/lib/queries/viewportIncidents';
import { useServices, type DevicePosition } from '@/lib/services';
import { useDriveSettingsStore } from '@/lib/stores/driveSettings';
import { useUnits } from '@/lib/stores/settings';

import { advanceDrive, INITIAL_DRIVE_STATE } from './driveState';
import { findIncidentsAhead, type IncidentAhead } from './incidentsAhead';
import { isMotionCurrent, updateMotion, type Motion } from './motion';
import { useDriveData } from './useDriveData';
import { findWeatherWarnings, type WeatherWarning } from './weatherWarnings';

const SIGNAL_CHECK_INTERVAL_MS = 2000;

export interface Drive {
  motion: Motion | null;
  /** False while `motion` is missing or too old to rely on. */
  hasSignal: boolean;
  incidents: ViewportIncidents;
  nextIncident: IncidentAhead | undefined;
  warnings: WeatherWarning[];
  /** False when missing or outdated weather data could be hiding a warning. */
  isWeatherKnown: boolean;
}

/** Follows the vehicle while the app is in the foreground, and speaks what is ahead. */
export function useDrive(onPassIncident: (incident: IncidentSummary) => void): Drive {
  const { location, speech } = useServices();
  const units = useUnits();
  const now = useNow(SIGNAL_CHECK_INTERVAL_MS);
  const isForeground = useIsForeground();
  const isSpeaking = useDriveSettingsStore((settings) => settings.isSpeechEnabled) && isForeground;
  const [progress, setProgress] = useState({ motion: null as Motion | null, state: INITIAL_DRIVE_STATE });
  // Two positions can arrive between renders, and the second has to see what the first announced.
  const progressRef = useRef(progress);
  const { incidents, weather, isWeatherKnown } = useDriveData(progress.motion);

  const handlePosition = useEffectEvent((position: DevicePosition) => {
    const motion = updateMotion(progressRef.current.motion, position);
    if (!motion) return;
    const warnings = findWeatherWarnings(motion, weather);
    const step = advanceDrive(progressRef.current.state, { motion, incidents: incidents.incidents, warnings, units });
    progressRef.current = { motion, state: step.state };
    setProgress(progressRef.current);
    if (isSpeaking) step.utterances.forEach((utterance) => speech.speak(utterance));
    step.passedIncidents.forEach(onPassIncident);
  });

  useEffect(() => {
    if (isForeground) return location.watchPosition('navigation', (position) => handlePosition(position));
  }, [location, isForeground]);

  useEffect(() => {
    if (isSpeaking) return () => speech.stop();
  }, [speech, isSpeaking]);

  const { motion, state } = progress;
  const hasSignal = motion !== null && isMotionCurrent(motion, now.getTime());
  return {
    motion,
    hasSignal,
    incidents,
    nextIncident: hasSignal ? findIncidentsAhead(motion, incidents.incidents, state.announcedIds).at(0) : undefined,
    warnings: motion ? findWeatherWarnings(motion, weather) : [],
    isWeatherKnown,
  };
}
