import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import type { IncidentSummary } from '@/lib/api/generated';
import type { UnitSystem } from '@/lib/units';

import { findIncidentsAhead, hasJustPassed, isAnnouncementDue, type IncidentAhead } from './incidentsAhead';
import type { Motion } from './motion';
import { formatSpokenDistance } from './spokenDistance';
import type { WeatherWarning } from './weatherWarnings';

/** A warning is repeated only after this long without it, so that a road along its edge does not keep raising it. */
const WARNING_COOLDOWN_MS = 5 * 60_000;

/** What a drive remembers in order not to repeat itself. It holds no positions and is never stored. */
interface DriveState {
  announcedIds: string[];
  passedIds: string[];
  /** When each weather warning last applied, by its key. */
  warningTimesMs: Record<string, number>;
}

export const INITIAL_DRIVE_STATE: DriveState = { announcedIds: [], passedIds: [], warningTimesMs: {} };

interface DriveInput {
  motion: Motion;
  incidents: IncidentSummary[];
  warnings: WeatherWarning[];
  units: UnitSystem;
}

interface DriveStep {
  state: DriveState;
  utterances: string[];
  passedIncidents: IncidentSummary[];
}

/** "Other" says nothing to a driver. */
export function getHazardLabel({ type }: Pick<IncidentSummary, 'type'>): string {
  return type === 'other' ? 'Hazard' : INCIDENT_TYPE_STYLES[type].label;
}

function describeIncidentAhead({ incident, distanceM }: IncidentAhead, units: UnitSystem): string {
  return `${getHazardLabel(incident)} ahead in ${formatSpokenDistance(distanceM, units)}.`;
}

/** Returns what to say at the vehicle's new `motion`, and which announced incidents it has just passed. */
export function advanceDrive(state: DriveState, { motion, incidents, warnings, units }: DriveInput): DriveStep {
  const dueIncidents = findIncidentsAhead(motion, incidents, state.announcedIds).filter(
    ({ incident, distanceM }) => !state.announcedIds.includes(incident.id) && isAnnouncementDue(motion, distanceM),
  );
  const passedIncidents = incidents.filter(
    (incident) =>
      state.announcedIds.includes(incident.id) &&
      !state.passedIds.includes(incident.id) &&
      hasJustPassed(motion, incident),
  );
  const newWarnings = warnings.filter(
    ({ key }) => motion.timestampMs - (state.warningTimesMs[key] ?? -Infinity) > WARNING_COOLDOWN_MS,
  );
  // Feeds repeat one work zone for each lane or direction.
  const incidentUtterances = new Set(dueIncidents.map((ahead) => describeIncidentAhead(ahead, units)));

  return {
    state: {
      announcedIds: [...state.announcedIds, ...dueIncidents.map(({ incident }) => incident.id)],
      passedIds: [...state.passedIds, ...passedIncidents.map(({ id }) => id)],
      warningTimesMs: {
        ...state.warningTimesMs,
        ...Object.fromEntries(warnings.map(({ key }) => [key, motion.timestampMs])),
      },
    },
    utterances: [...incidentUtterances, ...newWarnings.map(({ utterance }) => utterance)],
    passedIncidents,
  };
}
